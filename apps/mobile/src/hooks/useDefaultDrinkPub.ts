import type { DefaultPub } from '../store/drinks/defaultPub';
import { useGetDefaultDrinkPubQuery } from '../store/drinks/drinksApi';
import { useAppSelector } from '../store/hooks';
import { selectFix } from '../store/pubs/positionSlice';

/** Follows new fixes, but keeps its pub when the fix merely ages while a form is open. */
export function useDefaultDrinkPub(): DefaultPub | null {
  const fix = useAppSelector(selectFix);
  const { data } = useGetDefaultDrinkPubQuery(fix);
  return data ?? null;
}
