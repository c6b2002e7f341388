import { crawlSchema, DEFAULT_MINUTES_PER_STOP, type Crawl } from './crawl';
import { addStop, markUpdated } from './editing';

export interface CrawlDraft {
  name: string;
  date: string;
  startTime?: string | null;
  minutesPerStop?: number;
  pubIds: string[];
}

export function createCrawl(
  draft: CrawlDraft,
  createId: () => string,
  now: Date,
): Crawl {
  const emptyCrawl: Crawl = {
    id: createId(),
    name: draft.name,
    date: draft.date,
    startTime: draft.startTime ?? null,
    minutesPerStop: draft.minutesPerStop ?? DEFAULT_MINUTES_PER_STOP,
    stops: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    state: 'draft',
    currentIndex: 0,
    presentStopId: null,
    startedAt: null,
    lastActivityAt: null,
    finishedAt: null,
    role: 'owner',
    ownerId: null,
    shareCode: null,
    memberCount: 0,
    isDetached: false,
    sharesProgress: false,
    ownerStopId: null,
    ownerStopReachedAt: null,
    synced: true,
    progressSynced: true,
    deletedAt: null,
  };
  return draft.pubIds.reduce(
    (crawl, pubId) => addStop(crawl, { id: createId(), pubId }, now),
    crawlSchema.parse(emptyCrawl),
  );
}

/** Queues a shared crawl's deletion. For a member, that means leaving it. */
export function markCrawlDeleted(crawl: Crawl, now: Date): Crawl {
  return { ...markUpdated(crawl, now), deletedAt: now.toISOString() };
}

/** The plan alone, dated `today`. */
export function createDuplicateDraft(crawl: Crawl, today: string): CrawlDraft {
  const { name, startTime, minutesPerStop, stops } = crawl;
  return {
    name,
    date: today,
    startTime,
    minutesPerStop,
    pubIds: stops.map(stop => stop.pubId),
  };
}
