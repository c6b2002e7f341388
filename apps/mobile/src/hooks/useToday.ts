import { getUkDate, type UkDate } from '../domain/ukTime';
import { useNow } from './useNow';

/** The UK date, which changes at midnight while the screen is open. */
export function useToday(): UkDate {
  return getUkDate(useNow());
}
