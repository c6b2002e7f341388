/**
 * Returns a source of strictly increasing ISO timestamps. Sync detects an edit
 * by a changed `updatedAt`, so two writes in one millisecond must differ.
 */
export function createTimestampSource(getNow: () => Date): () => string {
  let previousNowMs = 0;
  let timestampMs = 0;
  return () => {
    const nowMs = getNow().getTime();
    // The server corrects by the current clock offset, so follow a clock that was set back.
    const wasClockSetBack = nowMs < previousNowMs;
    timestampMs = wasClockSetBack ? nowMs : Math.max(nowMs, timestampMs + 1);
    previousNowMs = nowMs;
    return new Date(timestampMs).toISOString();
  };
}
