import {
  countDaysBetween,
  formatUkDate,
  getUkDate,
  type UkDate,
} from '../ukTime';
import {
  crawlSchema,
  DEFAULT_MINUTES_PER_STOP,
  UNSHARED_FIELDS,
  type Crawl,
} from './crawl';
import { addStop, markUpdated } from './editing';

export interface CrawlDraft {
  name: string;
  date: UkDate;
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
    ...UNSHARED_FIELDS,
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

/** Removing a shared crawl affects other people, and another crawl can start in an active one's absence. */
export function isRemovalUndoable(crawl: Crawl): boolean {
  return crawl.shareCode === null && crawl.state !== 'active';
}

/** The plan alone, dated `today`. */
export function createDuplicateDraft(crawl: Crawl, today: UkDate): CrawlDraft {
  const { name, startTime, minutesPerStop, stops } = crawl;
  return {
    name,
    date: today,
    startTime,
    minutesPerStop,
    pubIds: stops.map(stop => stop.pubId),
  };
}

export function isUpcoming(crawl: Crawl, today: UkDate): boolean {
  return (
    crawl.state === 'active' ||
    (crawl.state !== 'finished' && crawl.date >= today)
  );
}

function getSortRank(crawl: Crawl, today: UkDate): number {
  if (isUpcoming(crawl, today)) {
    return crawl.state === 'active' ? 0 : 1;
  }
  return crawl.state === 'finished' ? 3 : 2;
}

/** Active, upcoming, missed, then finished; within each, the date nearest to `today` first. */
export function sortCrawls<Item extends Crawl>(
  crawls: readonly Item[],
  today: UkDate,
): Item[] {
  const countDaysAway = (crawl: Crawl) =>
    Math.abs(countDaysBetween(today, getDisplayDate(crawl)));
  return [...crawls].sort(
    (first, second) =>
      getSortRank(first, today) - getSortRank(second, today) ||
      countDaysAway(first) - countDaysAway(second) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** The day on which the crawl was walked, or else the planned day. */
export function getDisplayDate(crawl: Crawl): UkDate {
  return crawl.startedAt === null ? crawl.date : getUkDate(crawl.startedAt);
}

export function getDefaultCrawlName(date: UkDate): string {
  return `${formatUkDate(date, 'weekday')} crawl`;
}
