import { getUkDate, type UkDate } from '../ukTime';
import type { DrinkWithPubName } from './drink';
import type { DayTotals } from './totals';

export interface HistoryPage {
  /** Newest first. */
  drinks: DrinkWithPubName[];
  /** Whole-day totals, which include drinks on other pages. */
  days: DayTotals[];
}

export type HistoryItem =
  | { kind: 'day'; key: string; day: DayTotals }
  | { kind: 'drink'; key: string; drink: DrinkWithPubName };

/** Flattens pages into list items, with a header before each day's drinks. */
export function buildHistoryItems(pages: HistoryPage[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousDate: UkDate | null = null;
  for (const { drinks, days } of pages) {
    const daysByDate = new Map(days.map(day => [day.date, day]));
    for (const drink of drinks) {
      const day = daysByDate.get(getUkDate(drink.loggedAt));
      if (day && day.date !== previousDate) {
        items.push({ kind: 'day', key: day.date, day });
        previousDate = day.date;
      }
      items.push({ kind: 'drink', key: drink.id, drink });
    }
  }
  return items;
}
