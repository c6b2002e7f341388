import { addHours } from 'date-fns/addHours';

import {
  buildCrawl,
  buildCrawlId,
  buildStopId,
  CRAWL_START,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { findDrinkContext, resolveDrinkCrawlId } from './drinkContext';
import { arriveAtStop } from './progress';

describe('findDrinkContext', () => {
  it('ignores a crawl that has not started', () => {
    expect(findDrinkContext([buildCrawl()], CRAWL_START)).toBeNull();
  });

  it.each([
    [0, null],
    [2, 'node/2'],
  ])('after %d arrivals defaults to the pub %s', (arrivalCount, expected) => {
    expect(
      findDrinkContext([walkCrawl(buildCrawl(), arrivalCount)], CRAWL_START)
        ?.pubId,
    ).toBe(expected);
  });

  it('puts a backdated drink in the pub of that time', () => {
    const crawl = arriveAtStop(
      walkCrawl(buildCrawl(), 1),
      buildStopId(2),
      addHours(CRAWL_START, 1),
    );

    expect(findDrinkContext([crawl], addHours(CRAWL_START, 0.5))?.pubId).toBe(
      'node/1',
    );
  });

  it('prefers a new crawl to one that has just finished', () => {
    const laterTime = addHours(CRAWL_START, 1);
    const crawls = [
      walkCrawl(buildCrawl(), 3),
      walkCrawl(buildCrawl({ id: buildCrawlId(2) }), 0, laterTime),
    ];

    expect(findDrinkContext(crawls, laterTime)?.crawlId).toBe(buildCrawlId(2));
  });
});

describe('a drink after the finish', () => {
  const crawl = walkCrawl(buildCrawl(), 3);

  it.each([
    ['counts at the final pub for 3 hours', 3, 'node/3', crawl.id],
    ['does not count later', 3.1, 'node/3', null],
    ['does not count at another pub', 1, 'node/9', null],
  ])('%s', (_, hourCount, pubId, expected) => {
    const context = findDrinkContext([crawl], addHours(CRAWL_START, hourCount));

    expect(resolveDrinkCrawlId(context, pubId)).toBe(expected);
  });
});
