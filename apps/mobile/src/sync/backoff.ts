const FIRST_DELAY_MS = 2000;

/** Doubles with each failure. The jitter spreads out the phones that one outage disconnected. */
export function calculateBackoffMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
