import { useAppSelector } from '../store/hooks';
import { selectSession } from '../store/sessionSlice';

export function useSession() {
  const session = useAppSelector(selectSession);
  return { session, isSignedIn: session !== null };
}
