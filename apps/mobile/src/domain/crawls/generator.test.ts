import { CRAWL_START } from '../../../testing/crawlFactory';
import {
  buildCoordinate,
  buildDailyPeriods,
  buildPub,
  buildPubs,
  LEEDS,
} from '../../../testing/pubFactory';
import { getElement } from '../arrays';
import type { Pub } from '../pubs/pub';
import { generateCrawl, type CrawlRequest } from './generator';

function generatePubIds(
  pubs: Pub[],
  overrides: Partial<CrawlRequest> = {},
): string[] {
  const request: CrawlRequest = {
    origin: LEEDS,
    firstPub: null,
    stopCount: 3,
    firstArrival: CRAWL_START,
    minutesPerStop: 60,
    savedPubIds: new Set(),
    rejectedPlans: [],
    ...overrides,
  };
  return generateCrawl(pubs, request).map(pub => pub.id);
}

describe('generateCrawl', () => {
  it('chooses the shortest walks from the start', () => {
    expect(generatePubIds(buildPubs(8).reverse())).toEqual([
      'node/1',
      'node/2',
      'node/3',
    ]);
  });

  it('passes over the nearest pub when it lies away from the others', () => {
    const pubs = [
      buildPub({ id: 'way/1', ...buildCoordinate(-250) }),
      ...buildPubs(6).slice(3),
    ];

    expect(generatePubIds(pubs)).toEqual(['node/4', 'node/5', 'node/6']);
  });

  it('starts at the chosen pub', () => {
    const pubs = buildPubs(8);
    const firstPub = getElement(pubs, 7);

    expect(generatePubIds(pubs, { firstPub, origin: firstPub })).toEqual([
      'node/8',
      'node/7',
      'node/6',
    ]);
  });

  it('walks a little further for a saved pub', () => {
    expect(
      generatePubIds(buildPubs(8), { savedPubIds: new Set(['node/5']) }),
    ).toContain('node/5');
  });

  it('leaves out a pub that shuts during its visit', () => {
    const pubs = buildPubs(4);
    getElement(pubs, 2).openingPeriods = buildDailyPeriods(12, 22);

    expect(generatePubIds(pubs)).toEqual(['node/1', 'node/2', 'node/4']);
  });

  it('finds open pubs beyond many shut ones', () => {
    const pubs = buildPubs(103, 10).map((pub, index) => ({
      ...pub,
      openingPeriods: buildDailyPeriods(12, index < 100 ? 15 : 24),
    }));

    expect(generatePubIds(pubs)).toEqual(['node/101', 'node/102', 'node/103']);
  });

  it('shuffles to other pubs even when they are much further', () => {
    const pubs = buildPubs(4, 900);

    expect(
      generatePubIds(pubs, { rejectedPlans: [generatePubIds(pubs)] }),
    ).toContain('node/4');
  });

  it.each([0, 1, 2])('returns all %d pubs when there are too few', pubCount => {
    expect(generatePubIds(buildPubs(pubCount))).toHaveLength(pubCount);
  });
});
