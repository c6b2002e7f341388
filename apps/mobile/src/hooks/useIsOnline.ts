import { selectIsOnline } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

/** A weak signal counts as online, so a request can still time out. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
