import type { Crawl } from '../src/domain/crawls/crawl';
import { createCrawl } from '../src/domain/crawls/lifecycle';
import { arriveAtStop, startCrawl } from '../src/domain/crawls/progress';
import { createStop } from '../src/domain/crawls/stops';

/** A Saturday evening in winter, when UK time equals UTC. */
export const CRAWL_START = new Date('2027-01-16T19:30:00.000Z');

function buildUuid(group: number, serialNumber: number): string {
  return `0000000${group}-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

export function buildCrawlId(crawlNumber: number): string {
  return buildUuid(1, crawlNumber);
}

/** The id of the stop at the pub `node/<pubNumber>`. */
export function buildStopId(pubNumber: number): string {
  return buildUuid(2, pubNumber);
}

export function buildPlannedStop(pubNumber: number) {
  return { id: buildStopId(pubNumber), pubId: `node/${pubNumber}` };
}

type CrawlOverrides = Partial<Crawl> & { stopCount?: number };

/** A draft whose stops are the pubs of `buildPubs(stopCount)`. */
export function buildCrawl({
  stopCount = 3,
  ...overrides
}: CrawlOverrides = {}): Crawl {
  const draft = { name: 'Birthday crawl', date: '2027-01-16', pubIds: [] };
  return {
    ...createCrawl(
      draft,
      () => buildCrawlId(1),
      new Date('2027-01-02T12:00:00.000Z'),
    ),
    stops: Array.from({ length: stopCount }, (_, index) =>
      createStop(buildPlannedStop(index + 1), index),
    ),
    ...overrides,
  };
}

export function buildSharedCrawl(overrides: CrawlOverrides = {}): Crawl {
  return buildCrawl({
    state: 'shared',
    shareCode: 'H4WQ9D',
    shareUrl: 'https://ginnel.example/join/H4WQ9D',
    codeValidUntil: '2027-01-23',
    memberCount: 8,
    ...overrides,
  });
}

/** Starts `crawl` at `now` and arrives at its first `arrivalCount` stops. */
export function walkCrawl(
  crawl: Crawl,
  arrivalCount = 0,
  now = CRAWL_START,
): Crawl {
  return crawl.stops
    .slice(0, arrivalCount)
    .reduce(
      (activeCrawl, stop) => arriveAtStop(activeCrawl, stop.id, now),
      startCrawl(crawl, crawl.sharesProgress, now),
    );
}
