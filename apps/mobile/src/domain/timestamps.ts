/**
 * The `updatedAt` of a write. It is later than that of the version which the write
 * replaces, even when that version came from a phone whose clock is ahead.
 */
export function getNextTimestamp(
  now: Date,
  previousTimestamp?: string,
): string {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
