import {
  addUkDays,
  formatUkTime,
  getUkDate,
  getUkInstant,
  type Instant,
  type UkDate,
} from '../ukTime';
import { calculatePintTenths, formatUnitTenths } from './units';

export interface DrinkTotals {
  drinkCount: number;
  unitTenths: number;
  /** The volume of the drinks that count as pints. */
  pintVolumeMl: number;
}

export interface RatedTotals extends DrinkTotals {
  /** Null when no drink has a rating. */
  averageRating: number | null;
}

export interface DayTotals extends DrinkTotals {
  date: UkDate;
  maxAbv: number;
}

export type Metric = 'units' | 'pints';

const NIGHT_END_TIME = '06:00';

export const ZERO_TOTALS: DrinkTotals = {
  drinkCount: 0,
  unitTenths: 0,
  pintVolumeMl: 0,
};

export function sumTotals(totals: DrinkTotals[]): DrinkTotals {
  return totals.reduce(
    (sum, item) => ({
      drinkCount: sum.drinkCount + item.drinkCount,
      unitTenths: sum.unitTenths + item.unitTenths,
      pintVolumeMl: sum.pintVolumeMl + item.pintVolumeMl,
    }),
    ZERO_TOTALS,
  );
}

/**
 * Between midnight and 06:00, returns the timestamp from which the night's
 * drinks count. At other times returns null, because today's total covers them.
 */
export function getTonightStart(now: Instant): string | null {
  if (formatUkTime(now) >= NIGHT_END_TIME) {
    return null;
  }
  const yesterday = addUkDays(getUkDate(now), -1);
  return getUkInstant(yesterday, NIGHT_END_TIME).toISOString();
}

export function getMetricTenths(totals: DrinkTotals, metric: Metric): number {
  return metric === 'units'
    ? totals.unitTenths
    : calculatePintTenths(totals.pintVolumeMl);
}

/** Units keep their decimal ("2.0"); whole pints drop it ("2"). */
export function formatMetricValue(tenths: number, metric: Metric): string {
  return metric === 'units' ? formatUnitTenths(tenths) : String(tenths / 10);
}

export function getMetricNoun(tenths: number, metric: Metric): string {
  return metric === 'pints' && tenths === 10 ? 'pint' : metric;
}

/** "4.1 units", "1 pint" or "1.5 pints" */
export function formatTotals(totals: DrinkTotals, metric: Metric): string {
  const tenths = getMetricTenths(totals, metric);
  const value = formatMetricValue(tenths, metric);
  return `${value} ${getMetricNoun(tenths, metric)}`;
}
