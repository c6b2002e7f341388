import {
  buildCrawl,
  buildPlannedStop,
  buildSharedCrawl,
  buildStopId,
  CRAWL_START as NOW,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { getCurrentStop } from './crawl';
import { detachCrawl, mergeSharedPlan, type SharedPlan } from './sharing';

const MEMBER_CRAWL = buildSharedCrawl({ role: 'member' });

function buildPlan(
  pubNumbers: number[],
  overrides: Partial<SharedPlan> = {},
): SharedPlan {
  return {
    ...MEMBER_CRAWL,
    stops: pubNumbers.map(buildPlannedStop),
    ...overrides,
  };
}

describe('mergeSharedPlan', () => {
  it('creates the local copy of a joined crawl', () => {
    expect(mergeSharedPlan(null, buildPlan([1, 2, 3]), NOW)).toEqual(
      MEMBER_CRAWL,
    );
  });

  it('turns a published draft into a shared crawl', () => {
    const crawl = mergeSharedPlan(
      buildCrawl(),
      buildPlan([1, 2, 3], { role: 'owner' }),
      NOW,
    );

    expect(crawl).toMatchObject({ state: 'shared', shareCode: 'H4WQ9D' });
  });

  it("keeps a member's statuses through the owner's reorder", () => {
    const crawl = mergeSharedPlan(
      walkCrawl(MEMBER_CRAWL, 1),
      buildPlan([2, 1, 3]),
      NOW,
    );

    expect(crawl.stops.map(stop => stop.status)).toEqual([
      'pending',
      'arrived',
      'pending',
    ]);
  });

  it('keeps a member heading for the same stop', () => {
    const crawl = mergeSharedPlan(
      walkCrawl(MEMBER_CRAWL, 1),
      buildPlan([1, 4, 3, 2]),
      NOW,
    );

    expect(getCurrentStop(crawl)?.pubId).toBe('node/2');
  });

  it("finishes when the owner removes a member's last pending stop", () => {
    expect(
      mergeSharedPlan(walkCrawl(MEMBER_CRAWL, 2), buildPlan([1, 2]), NOW).state,
    ).toBe('finished');
  });

  it('keeps an edit that is still queued', () => {
    const localCrawl = buildSharedCrawl({ name: 'Renamed', synced: false });

    expect(
      mergeSharedPlan(localCrawl, buildPlan([1, 2], { role: 'owner' }), NOW),
    ).toEqual(localCrawl);
  });

  it("keeps the owner's stop while its upload is queued", () => {
    const localCrawl = walkCrawl(buildSharedCrawl({ sharesProgress: true }), 1);

    const crawl = mergeSharedPlan(
      localCrawl,
      buildPlan([1, 2, 3], { role: 'owner' }),
      NOW,
    );

    expect(crawl.ownerStopId).toBe(buildStopId(1));
  });

  it('leaves the stops of a finished crawl as they were walked', () => {
    const localCrawl = walkCrawl(MEMBER_CRAWL, 3);

    expect(mergeSharedPlan(localCrawl, buildPlan([4, 5]), NOW).stops).toEqual(
      localCrawl.stops,
    );
  });
});

describe('detachCrawl', () => {
  it('gives a member an editable draft', () => {
    expect(detachCrawl(MEMBER_CRAWL)).toMatchObject({
      state: 'draft',
      role: 'owner',
      shareCode: null,
    });
  });

  it('lets an active crawl continue', () => {
    expect(detachCrawl(walkCrawl(MEMBER_CRAWL, 1))).toMatchObject({
      state: 'active',
      currentIndex: 1,
    });
  });
});
