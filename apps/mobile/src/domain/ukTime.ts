import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInDay,
} from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A Date, an ISO 8601 timestamp with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

/** A UK calendar date as `yyyy-MM-dd`. String order is date order. */
export type UkDate = string;

export const UK_TIME_ZONE = 'Europe/London';
export const DAYS_PER_WEEK = 7;

const HOURS_PER_WEEK = 168;
const offsetMsByEpochHour = new Map<number, number>();

function lookUpOffsetMs(epochHour: number): number {
  let offsetMs = offsetMsByEpochHour.get(epochHour);
  if (offsetMs === undefined) {
    // getTimezoneOffset and toZonedTime depend on the device's time zone near
    // a clock change; the offset token does not.
    const instant = epochHour * millisecondsInHour;
    const offsetHours = Number(formatInTimeZone(instant, UK_TIME_ZONE, 'x'));
    offsetMs = offsetHours * millisecondsInHour;
    offsetMsByEpochHour.set(epochHour, offsetMs);
  }
  return offsetMs;
}

/** Intl is slow on Hermes, so a week without a clock change shares one offset. */
function getUkOffsetMs(epochMs: number): number {
  const epochHour = Math.floor(epochMs / millisecondsInHour);
  const firstHour = Math.floor(epochHour / HOURS_PER_WEEK) * HOURS_PER_WEEK;
  const firstOffsetMs = lookUpOffsetMs(firstHour);
  return firstOffsetMs === lookUpOffsetMs(firstHour + HOURS_PER_WEEK)
    ? firstOffsetMs
    : lookUpOffsetMs(epochHour);
}

/** Returns a Date whose UTC fields hold the UK wall-clock time of `instant`. */
function convertToWallClock(instant: Instant): Date {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + getUkOffsetMs(epochMs));
}

function getMondayBasedDayIndex(wallClock: Date): number {
  return (wallClock.getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function getUkDate(instant: Instant): UkDate {
  return convertToWallClock(instant).toISOString().slice(0, 10);
}

/**
 * Returns the instant at which UK clocks show `time` (`HH:mm`) on `date`.
 * A time skipped in spring moves an hour forward; a time repeated in autumn
 * resolves to its first occurrence.
 */
export function getUkInstant(date: UkDate, time = '00:00'): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00.000Z`);
  const offsetMs = getUkOffsetMs(wallClockMs - millisecondsInHour);
  return new Date(wallClockMs - offsetMs);
}

/** Returns UK wall-clock minutes since Monday 00:00, from 0 to 10079. */
export function getUkMinuteOfWeek(instant: Instant): number {
  const wallClock = convertToWallClock(instant);
  return (
    getMondayBasedDayIndex(wallClock) * minutesInDay +
    wallClock.getUTCHours() * 60 +
    wallClock.getUTCMinutes()
  );
}

export function addUkDays(date: UkDate, dayCount: number): UkDate {
  const epochMs = Date.parse(date) + dayCount * millisecondsInDay;
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: UkDate, endDate: UkDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: UkDate): UkDate {
  return addUkDays(date, -getMondayBasedDayIndex(new Date(date)));
}

/** "20:14" */
export function formatUkTime(instant: Instant): string {
  return convertToWallClock(instant).toISOString().slice(11, 16);
}

/** Formats minutes since any midnight: 120 and 1560 are both "02:00". */
export function formatClockMinute(minute: number): string {
  return new Date(minute * millisecondsInMinute).toISOString().slice(11, 16);
}

const DATE_PATTERNS = {
  /** Wednesday 13 January */
  long: 'EEEE d MMMM',
  /** Wed 13 Jan */
  medium: 'EEE d MMM',
  /** 13 Jan */
  short: 'd MMM',
  /** 13 January */
  dayMonth: 'd MMMM',
  /** Wednesday */
  weekday: 'EEEE',
  /** 13 */
  day: 'd',
};

type DateStyle = keyof typeof DATE_PATTERNS;

/** Appends the year when `today` is given and lies in another year. */
export function formatUkDate(
  date: UkDate,
  style: DateStyle,
  today: UkDate = date,
): string {
  const year = date.slice(0, 4);
  const text = format(parseISO(date), DATE_PATTERNS[style]);
  return today.startsWith(year) ? text : `${text} ${year}`;
}

/** "Today", "Yesterday", "Tomorrow", or the date in `style`. */
export function formatRelativeDate(
  date: UkDate,
  style: DateStyle,
  today: UkDate,
): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return formatUkDate(date, style, today);
  }
}

/** "Today, 20:14" or "Wed 13 Jan, 21:05" */
export function formatUkDateTime(instant: Instant, today: UkDate): string {
  const dateText = formatRelativeDate(getUkDate(instant), 'medium', today);
  return `${dateText}, ${formatUkTime(instant)}`;
}

/** "11 to 17 January" or "28 December to 3 January" */
export function formatWeekRange(weekStart: UkDate, today: UkDate): string {
  const weekEnd = addUkDays(weekStart, DAYS_PER_WEEK - 1);
  const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  const startText = formatUkDate(weekStart, isOneMonth ? 'day' : 'dayMonth');
  return `${startText} to ${formatUkDate(weekEnd, 'dayMonth', today)}`;
}
