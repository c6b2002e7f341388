import {
  buildCrawl,
  buildPlannedStop,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { hasConsistentStops } from './crawl';
import { createStop } from './stops';

describe('hasConsistentStops', () => {
  const firstStop = createStop(buildPlannedStop(1), 0);
  const secondStop = createStop(buildPlannedStop(2), 1);

  it.each([
    buildCrawl({ stopCount: 0 }),
    walkCrawl(buildCrawl(), 1),
    walkCrawl(buildCrawl(), 3),
  ])('accepts a crawl in state $state', crawl => {
    expect(hasConsistentStops(crawl)).toBe(true);
  });

  it.each([
    ['a gap in the positions', buildCrawl({ stops: [secondStop] })],
    [
      'a repeated stop id',
      buildCrawl({ stops: [firstStop, { ...secondStop, id: firstStop.id }] }),
    ],
    [
      'a repeated pub',
      buildCrawl({
        stops: [firstStop, { ...secondStop, pubId: firstStop.pubId }],
      }),
    ],
    [
      'a current stop past the end',
      buildCrawl({ state: 'active', currentIndex: 3 }),
    ],
    [
      "a finished crawl's index past the end",
      buildCrawl({ state: 'finished', currentIndex: 3 }),
    ],
  ])('rejects %s', (_, crawl) => {
    expect(hasConsistentStops(crawl)).toBe(false);
  });
});
