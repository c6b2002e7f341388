import { minutesInDay } from 'date-fns/constants';

import { formatClockMinute } from '../ukTime';
import { MINUTES_PER_WEEK, type OpeningState } from './openingState';
import { WEEKDAYS, type OpeningPeriod, type Weekday } from './pub';

const CLOSING_SOON_MINUTE_COUNT = 30;

export interface OpeningText {
  tone: 'success' | 'warning' | 'danger' | 'neutral';
  /** The emphasised first words. */
  headline: string;
  /** The rest of the line, with its leading separator. */
  detail: string;
}

interface DayHours {
  day: Weekday;
  text: string;
}

export function getWeekday(minuteOfWeek: number): Weekday {
  const dayIndex = Math.floor((minuteOfWeek % MINUTES_PER_WEEK) / minutesInDay);
  const day = WEEKDAYS[dayIndex];
  if (day === undefined) {
    throw new RangeError(`minuteOfWeek must be 0 or more, got ${minuteOfWeek}`);
  }
  return day;
}

function formatDayAndTime(minuteOfWeek: number): string {
  return `${getWeekday(minuteOfWeek)} ${formatClockMinute(minuteOfWeek)}`;
}

/** Returns null for unknown hours, which must never read as closed. */
export function describeOpeningState(state: OpeningState): OpeningText | null {
  switch (state.status) {
    case 'unknown':
      return null;
    case 'closedDown':
      return { tone: 'danger', headline: 'Closed down', detail: '' };
    case 'alwaysOpen':
      return { tone: 'success', headline: 'Open', detail: '' };
    case 'open': {
      const time =
        state.minutesUntilClosing < minutesInDay
          ? formatClockMinute(state.closingMinute)
          : formatDayAndTime(state.closingMinute);
      return state.minutesUntilClosing < CLOSING_SOON_MINUTE_COUNT
        ? { tone: 'warning', headline: 'Closes soon', detail: ` · ${time}` }
        : { tone: 'success', headline: 'Open', detail: ` until ${time}` };
    }
    case 'closed': {
      const detail =
        state.minutesUntilOpening < minutesInDay
          ? ` at ${formatClockMinute(state.openingMinute)}`
          : ` ${formatDayAndTime(state.openingMinute)}`;
      return { tone: 'neutral', headline: 'Opens', detail };
    }
  }
}

/** Splits a period of 24 hours or more at midnight, so that each day lists its part. */
function splitLongPeriod(period: OpeningPeriod): OpeningPeriod[] {
  const { startMinute, endMinute } = period;
  const nextMidnight =
    startMinute - (startMinute % minutesInDay) + minutesInDay;
  if (endMinute - startMinute < minutesInDay || endMinute === nextMidnight) {
    return [period];
  }
  return [
    { startMinute, endMinute: nextMidnight },
    ...splitLongPeriod({ startMinute: nextMidnight, endMinute }),
  ];
}

function formatPeriod({ startMinute, endMinute }: OpeningPeriod): string {
  return endMinute - startMinute === minutesInDay
    ? 'Open 24 hours'
    : `${formatClockMinute(startMinute)}–${formatClockMinute(endMinute)}`;
}

/** Monday to Sunday. A period past midnight is listed on the day it starts. */
export function listWeekHours(periods: readonly OpeningPeriod[]): DayHours[] {
  const dailyPeriods = periods.flatMap(splitLongPeriod);
  return WEEKDAYS.map(day => {
    const texts = dailyPeriods
      .filter(period => getWeekday(period.startMinute) === day)
      .map(formatPeriod);
    return { day, text: texts.length > 0 ? texts.join(', ') : 'Closed' };
  });
}
