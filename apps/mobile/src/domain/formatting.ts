export const DISTANCE_UNITS = ['km', 'miles'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const METRES_PER_MILE = 1609.344;
const METRES_PER_YARD = 0.9144;
const MAX_YARD_COUNT = 440;

/** 1976 becomes "1,976". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 pub", "1,976 pubs". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

function formatLongDistance(value: number): string {
  return value < 10
    ? String(Math.round(value * 10) / 10)
    : formatInteger(Math.round(value));
}

/** "120 m", "1.5 km" and "34 km", or "130 yd", "0.9 mi" and "21 mi". */
export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  if (unit === 'miles') {
    const yardCount = roundToTen(distanceM / METRES_PER_YARD);
    return yardCount <= MAX_YARD_COUNT
      ? `${yardCount} yd`
      : `${formatLongDistance(distanceM / METRES_PER_MILE)} mi`;
  }
  const metreCount = roundToTen(distanceM);
  return metreCount < 1000
    ? `${metreCount} m`
    : `${formatLongDistance(distanceM / 1000)} km`;
}

/** The minimum is 1. */
export function roundToMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60));
}

/** "2 min", "1 h", "1 h 5 min". */
export function formatDuration(durationS: number): string {
  const totalMinuteCount = roundToMinutes(durationS);
  const hourCount = Math.floor(totalMinuteCount / 60);
  const minuteCount = totalMinuteCount % 60;
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  return minuteCount === 0
    ? `${hourCount} h`
    : `${hourCount} h ${minuteCount} min`;
}
