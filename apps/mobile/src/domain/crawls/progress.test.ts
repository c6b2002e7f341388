import { addHours } from 'date-fns/addHours';

import {
  buildCrawl,
  buildPlannedStop,
  buildSharedCrawl,
  buildStopId,
  CRAWL_START as NOW,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { addStop } from './editing';
import {
  advanceCrawl,
  arriveAtStop,
  endCrawl,
  findCatchUpStop,
  finishIdleCrawl,
  restoreProgress,
  setCurrentStop,
  setSharesProgress,
  skipStop,
  startCrawl,
} from './progress';

const GROUP_AT_THIRD_STOP = {
  ownerStopId: buildStopId(3),
  ownerStopReachedAt: NOW.toISOString(),
};

describe('startCrawl', () => {
  it.each([buildCrawl(), buildSharedCrawl()])(
    'starts a $state crawl at its first stop',
    crawl => {
      expect(startCrawl(crawl, false, NOW)).toMatchObject({
        state: 'active',
        currentIndex: 0,
      });
    },
  );

  it('needs two stops', () => {
    expect(() => startCrawl(buildCrawl({ stopCount: 1 }), false, NOW)).toThrow(
      'Add at least 2 stops first',
    );
  });

  it('does not restart a finished crawl', () => {
    expect(() => startCrawl(walkCrawl(buildCrawl(), 3), false, NOW)).toThrow(
      'already started',
    );
  });

  it("starts a late joiner at the group's stop", () => {
    const crawl = buildSharedCrawl({ role: 'member', ...GROUP_AT_THIRD_STOP });

    expect(startCrawl(crawl, false, NOW).currentIndex).toBe(2);
  });

  it("ignores the group's stop after 3 hours", () => {
    const crawl = buildSharedCrawl({ role: 'member', ...GROUP_AT_THIRD_STOP });

    expect(startCrawl(crawl, false, addHours(NOW, 3)).currentIndex).toBe(0);
  });
});

describe('arriveAtStop', () => {
  it('records the arrival', () => {
    expect(walkCrawl(buildCrawl(), 1).stops[0]).toMatchObject({
      status: 'arrived',
      arrivedAt: NOW.toISOString(),
    });
  });

  it('advances while the user stays in the pub', () => {
    expect(walkCrawl(buildCrawl(), 1)).toMatchObject({
      currentIndex: 1,
      presentStopId: buildStopId(1),
    });
  });

  it('counts a repeated tap once', () => {
    const crawl = walkCrawl(buildCrawl(), 1);

    expect(arriveAtStop(crawl, buildStopId(1), NOW)).toEqual(crawl);
  });

  it('finishes at the last stop', () => {
    expect(walkCrawl(buildCrawl(), 3)).toMatchObject({
      state: 'finished',
      finishedAt: NOW.toISOString(),
    });
  });

  it('queues nothing for upload without consent', () => {
    expect(walkCrawl(buildSharedCrawl(), 1)).toMatchObject({
      ownerStopId: null,
      progressSynced: true,
      synced: true,
    });
  });

  it("queues the owner's stop with consent", () => {
    const crawl = walkCrawl(buildSharedCrawl({ sharesProgress: true }), 1);

    expect(crawl).toMatchObject({
      ownerStopId: buildStopId(1),
      progressSynced: false,
    });
  });

  it("never queues a member's stop", () => {
    const crawl = walkCrawl(
      buildSharedCrawl({ role: 'member', sharesProgress: true }),
      1,
    );

    expect(crawl).toMatchObject({ ownerStopId: null, progressSynced: true });
  });
});

describe('skipStop', () => {
  it('marks the stop and advances', () => {
    const crawl = skipStop(
      walkCrawl(buildCrawl({ stopCount: 2 })),
      buildStopId(1),
      NOW,
    );

    expect(crawl).toMatchObject({
      currentIndex: 1,
      stops: [{ status: 'skipped' }, { status: 'pending' }],
    });
  });

  it('finishes at the last stop', () => {
    expect(
      skipStop(walkCrawl(buildCrawl(), 2), buildStopId(3), NOW).state,
    ).toBe('finished');
  });
});

describe('advanceCrawl', () => {
  it('leaves the pub without bypassing a stop', () => {
    expect(advanceCrawl(walkCrawl(buildCrawl(), 1), NOW)).toMatchObject({
      currentIndex: 1,
      presentStopId: null,
    });
  });

  it('while walking, passes the stop and leaves it pending', () => {
    const crawl = advanceCrawl(walkCrawl(buildCrawl({ stopCount: 2 })), NOW);

    expect(crawl).toMatchObject({
      currentIndex: 1,
      stops: [{ status: 'pending' }, { status: 'pending' }],
    });
  });

  it('does not pass the last stop', () => {
    const walkingCrawl = advanceCrawl(walkCrawl(buildCrawl(), 2), NOW);

    expect(advanceCrawl(walkingCrawl, NOW)).toMatchObject({
      state: 'active',
      currentIndex: 2,
    });
  });
});

describe('findCatchUpStop', () => {
  const memberCrawl = buildSharedCrawl({ role: 'member', stopCount: 5 });

  it('finds the stop of a group that is ahead', () => {
    const crawl = { ...walkCrawl(memberCrawl), ...GROUP_AT_THIRD_STOP };

    expect(findCatchUpStop(crawl, NOW)?.id).toBe(buildStopId(3));
  });

  it('ignores a group that is behind', () => {
    const crawl = { ...walkCrawl(memberCrawl, 4), ...GROUP_AT_THIRD_STOP };

    expect(findCatchUpStop(crawl, NOW)).toBeUndefined();
  });
});

describe('setCurrentStop', () => {
  it('leaves the present pub for a later stop', () => {
    expect(
      setCurrentStop(walkCrawl(buildCrawl(), 1), buildStopId(3), NOW),
    ).toMatchObject({ currentIndex: 2, presentStopId: null });
  });

  it('returns to a stop that was passed', () => {
    const crawl = advanceCrawl(walkCrawl(buildCrawl()), NOW);

    expect(setCurrentStop(crawl, buildStopId(1), NOW).currentIndex).toBe(0);
  });

  it('ignores a stop that was reached', () => {
    const crawl = walkCrawl(buildCrawl(), 1);

    expect(setCurrentStop(crawl, buildStopId(1), NOW)).toEqual(crawl);
  });
});

describe('endCrawl', () => {
  it('is local for a member', () => {
    const crawl = endCrawl(
      walkCrawl(buildSharedCrawl({ role: 'member' })),
      NOW,
    );

    expect(crawl).toMatchObject({
      state: 'finished',
      synced: true,
      progressSynced: true,
    });
  });
});

describe('setSharesProgress', () => {
  it('queues the removal of the stop when consent is withdrawn', () => {
    const crawl = {
      ...walkCrawl(buildSharedCrawl({ sharesProgress: true }), 1),
      progressSynced: true,
    };

    expect(setSharesProgress(crawl, false)).toMatchObject({
      ownerStopId: null,
      progressSynced: false,
    });
  });
});

describe('restoreProgress', () => {
  it('reopens a crawl that the last arrival finished', () => {
    const snapshot = walkCrawl(buildCrawl(), 2);

    expect(restoreProgress(walkCrawl(buildCrawl(), 3), snapshot, NOW)).toEqual(
      snapshot,
    );
  });

  it('keeps a stop that was added since', () => {
    const crawl = addStop(walkCrawl(buildCrawl(), 1), buildPlannedStop(4), NOW);

    expect(
      restoreProgress(crawl, walkCrawl(buildCrawl()), NOW).stops,
    ).toHaveLength(4);
  });

  it('takes back the stop that members see', () => {
    const plan = buildSharedCrawl({ sharesProgress: true });

    expect(
      restoreProgress(walkCrawl(plan, 2), walkCrawl(plan, 1), NOW).ownerStopId,
    ).toBe(buildStopId(1));
  });
});

describe('finishIdleCrawl', () => {
  it.each([
    [11.9, 'active'],
    [12, 'finished'],
  ])('after %d idle hours leaves the crawl %s', (hourCount, expected) => {
    expect(
      finishIdleCrawl(walkCrawl(buildCrawl()), addHours(NOW, hourCount)).state,
    ).toBe(expected);
  });

  it('dates the finish from the last activity', () => {
    expect(
      finishIdleCrawl(walkCrawl(buildCrawl()), addHours(NOW, 20)).finishedAt,
    ).toBe(NOW.toISOString());
  });
});
