import {
  addUkDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  type UkDate,
} from '../ukTime';
import {
  sumTotals,
  ZERO_TOTALS,
  type DayTotals,
  type DrinkTotals,
} from './totals';
import { ALCOHOL_FREE_MAX_ABV, isOverLimit } from './units';

const WEEKS_PER_PERIOD = 12;

/** Both dates are included. */
export interface DateRange {
  startDate: UkDate;
  endDate: UkDate;
}

export interface WeekTotals extends DrinkTotals {
  weekStart: UkDate;
}

/** Aggregates over a log that has at least one entry. */
export interface LogStatistics {
  firstDate: UkDate;
  unitTenths: number;
  /** Days before today that have a drink above 0.5%. */
  pastDrinkingDayCount: number;
  averageRating: number | null;
}

export interface TopPub {
  id: string;
  name: string;
  visitCount: number;
}

export function getWeekRange(date: UkDate): DateRange {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addUkDays(startDate, DAYS_PER_WEEK - 1) };
}

/** `periodIndex` 0 ends with the current week; 1 is the 12 weeks before. */
export function getPeriodRange(today: UkDate, periodIndex: number): DateRange {
  const dayCount = WEEKS_PER_PERIOD * DAYS_PER_WEEK;
  const weekEnd = getWeekRange(today).endDate;
  const endDate = addUkDays(weekEnd, -periodIndex * dayCount);
  return { startDate: addUkDays(endDate, 1 - dayCount), endDate };
}

/** Returns every day of `range`, with zeros where `loggedDays` has none. */
export function fillDays(
  loggedDays: DayTotals[],
  { startDate, endDate }: DateRange,
): DayTotals[] {
  const daysByDate = new Map(loggedDays.map(day => [day.date, day]));
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => {
    const date = addUkDays(startDate, index);
    return daysByDate.get(date) ?? { ...ZERO_TOTALS, date, maxAbv: 0 };
  });
}

/** `days` must be consecutive and start on a Monday. */
export function groupDaysByWeek(days: DayTotals[]): WeekTotals[] {
  return days
    .filter((_, index) => index % DAYS_PER_WEEK === 0)
    .map((monday, weekIndex) => {
      const startIndex = weekIndex * DAYS_PER_WEEK;
      const weekDays = days.slice(startIndex, startIndex + DAYS_PER_WEEK);
      return { weekStart: monday.date, ...sumTotals(weekDays) };
    });
}

export function countWeeksOver(
  weeks: WeekTotals[],
  limitUnits: number,
): number {
  return weeks.filter(week => isOverLimit(week.unitTenths, limitUnits)).length;
}

/** `firstDate` is the date of the first entry, or null for an empty log. */
export function isDrinkFreeDay(
  day: DayTotals,
  firstDate: UkDate | null,
  today: UkDate,
): boolean {
  const isTracked = firstDate !== null && day.date >= firstDate;
  return isTracked && day.date < today && day.maxAbv <= ALCOHOL_FREE_MAX_ABV;
}

export function countDrinkFreeDays(
  { firstDate, pastDrinkingDayCount }: LogStatistics,
  today: UkDate,
): number {
  const completedDayCount = Math.max(0, countDaysBetween(firstDate, today));
  return completedDayCount - pastDrinkingDayCount;
}

/** A range shorter than a week counts as one week, so it is not extrapolated. */
export function calculateWeeklyAverage(
  total: number,
  { startDate, endDate }: DateRange,
): number {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Math.round(total / Math.max(1, dayCount / DAYS_PER_WEEK));
}
