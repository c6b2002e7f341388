import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { RuleError } from '../ruleError';
import {
  findStop,
  getCurrentStop,
  hasEnoughStops,
  listArrivedStops,
  MIN_STOP_COUNT,
  type Crawl,
  type CrawlStop,
} from './crawl';
import { findGroupStop } from './sharing';
import { isPending, setStops } from './stops';

const IDLE_TIMEOUT_MS = hoursToMilliseconds(12);

function recordActivity(crawl: Crawl, now: Date): Crawl {
  if (crawl.state !== 'active') {
    throw new RuleError("This crawl isn't under way");
  }
  return { ...crawl, lastActivityAt: now.toISOString() };
}

/** Queues the last arrival for upload, only with the owner's consent. */
function updateOwnerStop(crawl: Crawl): Crawl {
  const stop = listArrivedStops(crawl).at(-1);
  const ownerStopId = stop?.id ?? null;
  if (!crawl.sharesProgress || ownerStopId === crawl.ownerStopId) {
    return crawl;
  }
  return {
    ...crawl,
    ownerStopId,
    ownerStopReachedAt: stop?.arrivedAt ?? null,
    progressSynced: false,
  };
}

function findNextPendingStop(crawl: Crawl): CrawlStop | undefined {
  return crawl.stops.slice(crawl.currentIndex + 1).find(isPending);
}

/** Gives the current stop its outcome and advances, or finishes after the last stop. */
function completeCurrentStop(
  crawl: Crawl,
  outcome: Pick<CrawlStop, 'status' | 'arrivedAt'>,
  now: Date,
): Crawl {
  const updatedCrawl = {
    ...recordActivity(crawl, now),
    stops: crawl.stops.map(stop =>
      stop.position === crawl.currentIndex ? { ...stop, ...outcome } : stop,
    ),
  };
  const nextStop = findNextPendingStop(crawl);
  return nextStop
    ? { ...updatedCrawl, currentIndex: nextStop.position }
    : endCrawl(updatedCrawl, now);
}

/** A member who joins late starts at the stop that the group has reached. */
export function startCrawl(
  crawl: Crawl,
  sharesProgress: boolean,
  now: Date,
): Crawl {
  if (crawl.state !== 'draft' && crawl.state !== 'shared') {
    throw new RuleError('This crawl has already started');
  }
  if (!hasEnoughStops(crawl)) {
    throw new RuleError(`Add at least ${MIN_STOP_COUNT} stops first`);
  }
  return {
    ...crawl,
    state: 'active',
    currentIndex: findGroupStop(crawl, now)?.position ?? 0,
    startedAt: now.toISOString(),
    lastActivityAt: now.toISOString(),
    sharesProgress: sharesProgress && canShareProgress(crawl),
  };
}

export function canShareProgress(crawl: Crawl): boolean {
  return crawl.role === 'owner' && crawl.shareCode !== null;
}

/** Withdrawing consent also queues the removal of the stop that members can see. */
export function setSharesProgress(
  crawl: Crawl,
  sharesProgress: boolean,
): Crawl {
  if (!canShareProgress(crawl)) {
    return crawl;
  }
  return sharesProgress
    ? updateOwnerStop({ ...crawl, sharesProgress })
    : {
        ...crawl,
        sharesProgress,
        ownerStopId: null,
        ownerStopReachedAt: null,
        progressSynced: false,
      };
}

/** Does nothing unless `stopId` is the current stop, so a repeated tap counts once. */
export function arriveAtStop(crawl: Crawl, stopId: string, now: Date): Crawl {
  if (!isTargetStop(crawl, stopId)) {
    return crawl;
  }
  const updatedCrawl = completeCurrentStop(
    crawl,
    { status: 'arrived', arrivedAt: now.toISOString() },
    now,
  );
  return updateOwnerStop({ ...updatedCrawl, presentStopId: stopId });
}

export function skipStop(crawl: Crawl, stopId: string, now: Date): Crawl {
  return isTargetStop(crawl, stopId)
    ? completeCurrentStop(crawl, { status: 'skipped', arrivedAt: null }, now)
    : crawl;
}

function isTargetStop(crawl: Crawl, stopId: string): boolean {
  const stop = getCurrentStop(crawl);
  return stop?.id === stopId && isPending(stop);
}

export function canAdvanceCrawl(crawl: Crawl): boolean {
  return (
    crawl.presentStopId !== null || findNextPendingStop(crawl) !== undefined
  );
}

/** Next: inside a pub it starts the walk; while walking it passes the current stop, which stays pending. */
export function advanceCrawl(crawl: Crawl, now: Date): Crawl {
  const activeCrawl = recordActivity(crawl, now);
  if (crawl.presentStopId !== null) {
    return { ...activeCrawl, presentStopId: null };
  }
  return {
    ...activeCrawl,
    currentIndex: findNextPendingStop(crawl)?.position ?? crawl.currentIndex,
  };
}

export function findCatchUpStop(
  crawl: Crawl,
  now: Date,
): CrawlStop | undefined {
  const groupStop = findGroupStop(crawl, now);
  return crawl.state === 'active' &&
    groupStop &&
    isPending(groupStop) &&
    groupStop.position > crawl.currentIndex
    ? groupStop
    : undefined;
}

/** Heads for any pending stop, ahead or behind. Stops in between stay pending. */
export function setCurrentStop(crawl: Crawl, stopId: string, now: Date): Crawl {
  const stop = findStop(crawl, stopId);
  return stop && isPending(stop)
    ? {
        ...recordActivity(crawl, now),
        currentIndex: stop.position,
        presentStopId: null,
      }
    : crawl;
}

export function endCrawl(crawl: Crawl, now: Date): Crawl {
  return {
    ...recordActivity(crawl, now),
    state: 'finished',
    finishedAt: now.toISOString(),
  };
}

/** Undo: takes the progress from `snapshot` and keeps any plan edit made since. */
export function restoreProgress(
  crawl: Crawl,
  snapshot: Crawl,
  now: Date,
): Crawl {
  const { state, currentIndex, presentStopId, finishedAt } = snapshot;
  const restoredCrawl = {
    ...crawl,
    state,
    currentIndex,
    presentStopId,
    finishedAt,
    stops: snapshot.stops,
  };
  const stops = crawl.stops.map(stop => findStop(snapshot, stop.id) ?? stop);
  return updateOwnerStop(
    setStops(recordActivity(restoredCrawl, now), stops, now),
  );
}

export function isIdle(crawl: Crawl, now: Date): boolean {
  return (
    crawl.state === 'active' &&
    crawl.lastActivityAt !== null &&
    now.getTime() - Date.parse(crawl.lastActivityAt) >= IDLE_TIMEOUT_MS
  );
}

/** An idle crawl is dated from its last activity, so the next day's drinks are not part of it. */
export function finishIdleCrawl(crawl: Crawl, now: Date): Crawl {
  return isIdle(crawl, now)
    ? { ...crawl, state: 'finished', finishedAt: crawl.lastActivityAt }
    : crawl;
}
