import { RuleError } from '../ruleError';
import { getNextTimestamp } from '../timestamps';
import {
  crawlSchema,
  findStop,
  hasPub,
  isEditable,
  MAX_STOP_COUNT,
  MIN_STOP_COUNT,
  type Crawl,
  type CrawlStop,
} from './crawl';
import { createStop, isPending, setStops, type PlannedStop } from './stops';

export type CrawlDetails = Pick<
  Crawl,
  'name' | 'date' | 'startTime' | 'minutesPerStop'
>;

/** Stamps a write and queues a shared crawl for upload. */
export function markUpdated(crawl: Crawl, now: Date): Crawl {
  return {
    ...crawl,
    updatedAt: getNextTimestamp(now, crawl.updatedAt),
    synced: crawl.shareCode === null,
  };
}

function beginEdit(crawl: Crawl, now: Date): Crawl {
  if (!isEditable(crawl)) {
    throw new RuleError(
      crawl.state === 'finished'
        ? 'This crawl has finished'
        : 'Only the organiser can change this crawl',
    );
  }
  return markUpdated(crawl, now);
}

function assertPubIsNew(crawl: Crawl, pubId: string): void {
  if (hasPub(crawl, pubId)) {
    throw new RuleError('Already in this crawl');
  }
}

export function updateDetails(
  crawl: Crawl,
  details: Partial<CrawlDetails>,
  now: Date,
): Crawl {
  return crawlSchema.parse({ ...beginEdit(crawl, now), ...details });
}

/** Inserts `stop` at its own position with its own status, as undoing a removal needs. */
export function insertStop(crawl: Crawl, stop: CrawlStop, now: Date): Crawl {
  assertPubIsNew(crawl, stop.pubId);
  if (crawl.stops.length >= MAX_STOP_COUNT) {
    throw new RuleError(`A crawl can have up to ${MAX_STOP_COUNT} stops`);
  }
  const stops = [
    ...crawl.stops.slice(0, stop.position),
    stop,
    ...crawl.stops.slice(stop.position),
  ];
  return setStops(beginEdit(crawl, now), stops, now);
}

export function addStop(crawl: Crawl, stop: PlannedStop, now: Date): Crawl {
  return insertStop(crawl, createStop(stop, crawl.stops.length), now);
}

export function removeStop(crawl: Crawl, stopId: string, now: Date): Crawl {
  const stops = crawl.stops.filter(stop => stop.id !== stopId);
  if (crawl.state !== 'draft' && stops.length < MIN_STOP_COUNT) {
    throw new RuleError(`This crawl needs at least ${MIN_STOP_COUNT} stops`);
  }
  if (crawl.state === 'active' && !stops.some(isPending)) {
    throw new RuleError("That's your last stop. Swap it or end the crawl");
  }
  return setStops(beginEdit(crawl, now), stops, now);
}

/** The replacement has its own id, so that no member's status carries over to another pub. */
export function replaceStop(
  crawl: Crawl,
  stopId: string,
  replacement: PlannedStop,
  now: Date,
): Crawl {
  assertPubIsNew(crawl, replacement.pubId);
  if (!findStop(crawl, stopId)) {
    throw new RuleError('That stop is no longer in this crawl');
  }
  const stops = crawl.stops.map(stop =>
    stop.id === stopId ? createStop(replacement, stop.position) : stop,
  );
  return setStops(beginEdit(crawl, now), stops, now);
}

/**
 * `stopIds` can be stale when it comes from an undo: unknown ids are ignored, and
 * unlisted stops keep their order at the end.
 */
export function reorderStops(
  crawl: Crawl,
  stopIds: string[],
  now: Date,
): Crawl {
  const listedStops = stopIds.flatMap(stopId => findStop(crawl, stopId) ?? []);
  const stops = Array.from(new Set([...listedStops, ...crawl.stops]));
  return setStops(beginEdit(crawl, now), stops, now);
}
