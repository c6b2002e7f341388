import { getCurrentStop, type Crawl, type CrawlStop } from './crawl';

export type PlannedStop = Pick<CrawlStop, 'id' | 'pubId'>;

export function createStop(
  { id, pubId }: PlannedStop,
  position: number,
): CrawlStop {
  return { id, pubId, position, status: 'pending', arrivedAt: null };
}

export function isPending(stop: CrawlStop): boolean {
  return stop.status === 'pending';
}

/**
 * Finds the stop to head for in a changed list: the same stop by id, else the
 * first pending stop that was not already behind the user, else the last pending one.
 */
function findTargetStop(
  crawl: Crawl,
  stops: CrawlStop[],
): CrawlStop | undefined {
  const currentStopId = getCurrentStop(crawl)?.id;
  const passedStopIds = crawl.stops
    .slice(0, crawl.currentIndex)
    .map(stop => stop.id);
  const pendingStops = stops.filter(isPending);
  return (
    pendingStops.find(stop => stop.id === currentStopId) ??
    pendingStops.find(stop => !passedStopIds.includes(stop.id)) ??
    pendingStops.at(-1)
  );
}

/**
 * Replaces the stop list, rewrites positions and carries progress over by stop id.
 * An active crawl that is left with no pending stop finishes.
 */
export function setStops(
  crawl: Crawl,
  orderedStops: CrawlStop[],
  now: Date,
): Crawl {
  const stops = orderedStops.map((stop, position) => ({ ...stop, position }));
  const presentStopId =
    stops.find(stop => stop.id === crawl.presentStopId)?.id ?? null;
  const updatedCrawl = { ...crawl, stops, presentStopId, currentIndex: 0 };
  if (crawl.state !== 'active') {
    return updatedCrawl;
  }
  const targetStop = findTargetStop(crawl, stops);
  return targetStop
    ? { ...updatedCrawl, currentIndex: targetStop.position }
    : { ...updatedCrawl, state: 'finished', finishedAt: now.toISOString() };
}
