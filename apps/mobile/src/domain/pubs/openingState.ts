import { minutesInDay } from 'date-fns/constants';

import { DAYS_PER_WEEK, getUkMinuteOfWeek } from '../ukTime';
import type { OpeningPeriod, Pub } from './pub';

export const MINUTES_PER_WEEK = DAYS_PER_WEEK * minutesInDay;

/** `closingMinute` and `openingMinute` count from Monday 00:00 on the UK wall clock. */
export type OpeningState =
  | { status: 'unknown' }
  | { status: 'closedDown' }
  | { status: 'alwaysOpen' }
  | { status: 'open'; closingMinute: number; minutesUntilClosing: number }
  | { status: 'closed'; openingMinute: number; minutesUntilOpening: number };

function countMinutesBetween(fromMinute: number, toMinute: number): number {
  const difference = (toMinute - fromMinute) % MINUTES_PER_WEEK;
  return difference < 0 ? difference + MINUTES_PER_WEEK : difference;
}

function containsMinute(period: OpeningPeriod, minuteOfWeek: number): boolean {
  return (
    countMinutesBetween(period.startMinute, minuteOfWeek) <
    period.endMinute - period.startMinute
  );
}

export function isOpenAtMinute(
  periods: readonly OpeningPeriod[],
  minuteOfWeek: number,
): boolean {
  return periods.some(period => containsMinute(period, minuteOfWeek));
}

export function getOpeningState(
  pub: Pick<Pub, 'openingPeriods' | 'isClosed'>,
  instant: Date,
): OpeningState {
  if (pub.isClosed) {
    return { status: 'closedDown' };
  }
  const periods = pub.openingPeriods ?? [];
  const [firstPeriod] = periods;
  if (firstPeriod === undefined) {
    return { status: 'unknown' };
  }
  if (firstPeriod.endMinute - firstPeriod.startMinute >= MINUTES_PER_WEEK) {
    return { status: 'alwaysOpen' };
  }

  const minute = getUkMinuteOfWeek(instant);
  const currentPeriod = periods.find(period => containsMinute(period, minute));
  if (currentPeriod) {
    return {
      status: 'open',
      closingMinute: currentPeriod.endMinute % MINUTES_PER_WEEK,
      minutesUntilClosing: countMinutesBetween(minute, currentPeriod.endMinute),
    };
  }
  const nextPeriod =
    periods.find(period => period.startMinute > minute) ?? firstPeriod;
  return {
    status: 'closed',
    openingMinute: nextPeriod.startMinute,
    minutesUntilOpening: countMinutesBetween(minute, nextPeriod.startMinute),
  };
}
