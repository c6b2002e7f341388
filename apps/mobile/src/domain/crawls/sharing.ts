import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import {
  findStop,
  UNSHARED_FIELDS,
  type Crawl,
  type CrawlOf,
  type CrawlStop,
} from './crawl';
import { createCrawl } from './lifecycle';
import { createStop, setStops, type PlannedStop } from './stops';

/** Matches the server's expiry, for a phone that has had no signal since. */
const OWNER_STOP_LIFETIME_MS = hoursToMilliseconds(3);

/** The part of a crawl that the server holds. `stops` is in walking order. */
export type SharedPlan = Pick<
  Crawl,
  | 'id'
  | 'ownerId'
  | 'role'
  | 'name'
  | 'date'
  | 'startTime'
  | 'minutesPerStop'
  | 'shareCode'
  | 'shareUrl'
  | 'codeValidUntil'
  | 'memberCount'
  | 'createdAt'
  | 'updatedAt'
  | 'ownerStopId'
  | 'ownerStopReachedAt'
> & { stops: PlannedStop[] };

function applyPlan(crawl: Crawl, plan: SharedPlan, now: Date): Crawl {
  const { name, date, startTime, minutesPerStop, updatedAt } = plan;
  const stops = plan.stops.map((plannedStop, position) => {
    const localStop = findStop(crawl, plannedStop.id);
    return localStop
      ? { ...localStop, pubId: plannedStop.pubId }
      : createStop(plannedStop, position);
  });
  return setStops(
    { ...crawl, name, date, startTime, minutesPerStop, updatedAt },
    stops,
    now,
  );
}

/**
 * Merges a server response into the local crawl, keeping local progress. The local
 * plan stays when an edit is still queued, or when the crawl is a finished record.
 */
export function mergeSharedPlan(
  localCrawl: Crawl | null,
  plan: SharedPlan,
  now: Date,
): Crawl {
  const crawl = localCrawl ?? {
    ...createCrawl(
      { name: plan.name, date: plan.date, pubIds: [] },
      () => plan.id,
      now,
    ),
    createdAt: plan.createdAt,
  };
  const { ownerStopId, ownerStopReachedAt } = crawl.progressSynced
    ? plan
    : crawl;
  const sharedCrawl: Crawl = {
    ...crawl,
    state: crawl.state === 'draft' ? 'shared' : crawl.state,
    role: plan.role,
    ownerId: plan.ownerId,
    shareCode: plan.shareCode,
    shareUrl: plan.shareUrl,
    codeValidUntil: plan.codeValidUntil,
    memberCount: plan.memberCount,
    isDetached: false,
    ownerStopId,
    ownerStopReachedAt,
  };
  return crawl.synced && crawl.state !== 'finished'
    ? applyPlan(sharedCrawl, plan, now)
    : sharedCrawl;
}

/** Turns a crawl that no longer exists on the server into the user's own copy. */
export function detachCrawl(crawl: Crawl): Crawl {
  return {
    ...crawl,
    ...UNSHARED_FIELDS,
    state: crawl.state === 'shared' ? 'draft' : crawl.state,
    deletedAt: crawl.deletedAt,
  };
}

/** The stop that the owner has reached, as a member sees it. */
export function findGroupStop<Stop extends CrawlStop>(
  crawl: CrawlOf<Stop>,
  now: Date,
): Stop | undefined {
  const isCurrent =
    crawl.ownerStopReachedAt !== null &&
    now.getTime() - Date.parse(crawl.ownerStopReachedAt) <
      OWNER_STOP_LIFETIME_MS;
  return crawl.role === 'member' && isCurrent
    ? findStop(crawl, crawl.ownerStopId)
    : undefined;
}
