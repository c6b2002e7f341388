import { randomUUID } from 'node:crypto';

import {
  buildCrawl,
  buildSharedCrawl,
  CRAWL_START as NOW,
  walkCrawl,
} from '../../../testing/crawlFactory';
import type { Crawl } from './crawl';
import {
  createCrawl,
  createDuplicateDraft,
  markCrawlDeleted,
  sortCrawls,
} from './lifecycle';

function duplicateCrawl(crawl: Crawl): Crawl {
  return createCrawl(
    createDuplicateDraft(crawl, '2027-02-01'),
    randomUUID,
    NOW,
  );
}

describe('createCrawl', () => {
  it('refuses a repeated pub', () => {
    const draft = {
      name: 'Quiz',
      date: '2027-01-16',
      pubIds: ['node/1', 'node/1'],
    };

    expect(() => createCrawl(draft, randomUUID, NOW)).toThrow(
      'Already in this crawl',
    );
  });
});

describe('a duplicate', () => {
  const original = walkCrawl(
    buildSharedCrawl({ role: 'member', stopCount: 2 }),
    2,
  );

  it('is an unshared draft dated today', () => {
    expect(duplicateCrawl(original)).toMatchObject({
      state: 'draft',
      role: 'owner',
      shareCode: null,
      memberCount: 0,
      date: '2027-02-01',
    });
  });

  it('has the same pubs, all pending', () => {
    expect(duplicateCrawl(original).stops).toMatchObject([
      { pubId: 'node/1', status: 'pending', arrivedAt: null },
      { pubId: 'node/2', status: 'pending', arrivedAt: null },
    ]);
  });

  it('shares no id with the original', () => {
    const ids = [original, duplicateCrawl(original)].flatMap(crawl => [
      crawl.id,
      ...crawl.stops.map(stop => stop.id),
    ]);

    expect(new Set(ids).size).toBe(ids.length);
  });
});

describe('markCrawlDeleted', () => {
  it('queues the deletion of a shared crawl', () => {
    expect(markCrawlDeleted(buildSharedCrawl(), NOW)).toMatchObject({
      deletedAt: NOW.toISOString(),
      synced: false,
    });
  });
});

describe('sortCrawls', () => {
  it('lists the active crawl, then upcoming ones soonest first, then past ones latest first', () => {
    const expected = [
      buildCrawl({ state: 'active', date: '2027-03-01' }),
      buildCrawl({ date: '2027-01-16' }),
      buildSharedCrawl({ date: '2027-01-20' }),
      buildCrawl({ date: '2027-01-02' }),
      buildCrawl({ state: 'finished', date: '2027-01-10' }),
      buildCrawl({ state: 'finished', date: '2027-01-03' }),
    ];

    expect(sortCrawls([...expected].reverse(), '2027-01-16')).toEqual(expected);
  });
});
