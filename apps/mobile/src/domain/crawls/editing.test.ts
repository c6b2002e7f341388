import {
  buildCrawl,
  buildPlannedStop,
  buildSharedCrawl,
  buildStopId,
  CRAWL_START as NOW,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { getElement } from '../arrays';
import { crawlNameSchema, getCurrentStop, type Crawl } from './crawl';
import {
  addStop,
  insertStop,
  removeStop,
  reorderStops,
  replaceStop,
  updateDetails,
} from './editing';

function listPubIds(crawl: Crawl): string[] {
  return crawl.stops.map(stop => stop.pubId);
}

describe('crawlNameSchema', () => {
  it.each([
    ['only spaces', '   ', false],
    ['60 characters', 'a'.repeat(60), true],
    ['60 emoji', '🍺'.repeat(60), true],
    ['61 characters', 'a'.repeat(61), false],
  ])('validates a name of %s', (_, name, expected) => {
    expect(crawlNameSchema.safeParse(name).success).toBe(expected);
  });
});

describe('updateDetails', () => {
  it('queues a shared crawl for upload', () => {
    expect(
      updateDetails(buildSharedCrawl(), { name: 'Quiz' }, NOW).synced,
    ).toBe(false);
  });

  it('does not queue a draft', () => {
    expect(updateDetails(buildCrawl(), { name: 'Quiz' }, NOW).synced).toBe(
      true,
    );
  });

  it('advances updatedAt when the clock is behind the previous edit', () => {
    const crawl = buildCrawl({ updatedAt: '2027-01-16T20:00:00.000Z' });

    expect(updateDetails(crawl, { name: 'Quiz' }, NOW).updatedAt).toBe(
      '2027-01-16T20:00:00.001Z',
    );
  });

  it.each([
    [
      'Only the organiser can change this crawl',
      buildSharedCrawl({ role: 'member' }),
    ],
    ['This crawl has finished', walkCrawl(buildCrawl(), 3)],
  ])('refuses with "%s"', (message, crawl) => {
    expect(() => updateDetails(crawl, { name: 'Quiz' }, NOW)).toThrow(message);
  });
});

describe('addStop', () => {
  it('appends a pending stop', () => {
    const crawl = addStop(buildCrawl(), buildPlannedStop(4), NOW);

    expect(crawl.stops.at(-1)).toMatchObject({
      pubId: 'node/4',
      position: 3,
      status: 'pending',
    });
  });

  it('refuses a pub that is already a stop', () => {
    const stop = { id: buildStopId(9), pubId: 'node/2' };

    expect(() => addStop(buildCrawl(), stop, NOW)).toThrow(
      'Already in this crawl',
    );
  });

  it('refuses a sixteenth stop', () => {
    const crawl = buildCrawl({ stopCount: 15 });

    expect(() => addStop(crawl, buildPlannedStop(16), NOW)).toThrow(
      'A crawl can have up to 15 stops',
    );
  });
});

describe('removeStop', () => {
  it('empties a draft', () => {
    expect(
      removeStop(buildCrawl({ stopCount: 1 }), buildStopId(1), NOW).stops,
    ).toEqual([]);
  });

  it('keeps two stops in a shared crawl', () => {
    const crawl = buildSharedCrawl({ stopCount: 2 });

    expect(() => removeStop(crawl, buildStopId(1), NOW)).toThrow(
      'This crawl needs at least 2 stops',
    );
  });

  it('heads for the following stop when the current one is removed', () => {
    const crawl = removeStop(walkCrawl(buildCrawl(), 1), buildStopId(2), NOW);

    expect(getCurrentStop(crawl)?.pubId).toBe('node/3');
  });

  it('keeps the only pending stop of an active crawl', () => {
    const crawl = walkCrawl(buildCrawl(), 2);

    expect(() => removeStop(crawl, buildStopId(3), NOW)).toThrow(
      "That's your last stop",
    );
  });

  it('is undone by inserting the stop again', () => {
    const crawl = walkCrawl(buildCrawl(), 1);

    const restoredCrawl = insertStop(
      removeStop(crawl, buildStopId(1), NOW),
      getElement(crawl.stops, 0),
      NOW,
    );

    expect(restoredCrawl).toMatchObject({
      stops: crawl.stops,
      currentIndex: 1,
    });
  });
});

describe('replaceStop', () => {
  it('refuses a stop that was removed meanwhile', () => {
    expect(() =>
      replaceStop(buildCrawl(), buildStopId(4), buildPlannedStop(9), NOW),
    ).toThrow('That stop is no longer in this crawl');
  });

  it('heads for the replacement of the current stop', () => {
    const crawl = replaceStop(
      walkCrawl(buildCrawl(), 1),
      buildStopId(2),
      buildPlannedStop(9),
      NOW,
    );

    expect(getCurrentStop(crawl)).toMatchObject({
      pubId: 'node/9',
      position: 1,
    });
  });

  it('works in a full crawl', () => {
    const crawl = replaceStop(
      buildCrawl({ stopCount: 15 }),
      buildStopId(1),
      buildPlannedStop(16),
      NOW,
    );

    expect(crawl.stops[0]?.pubId).toBe('node/16');
  });

  it('refuses a pub that is already a stop', () => {
    expect(() =>
      replaceStop(buildCrawl(), buildStopId(1), buildPlannedStop(3), NOW),
    ).toThrow('Already in this crawl');
  });
});

describe('reorderStops', () => {
  it('rewrites the positions', () => {
    const crawl = reorderStops(buildCrawl(), [3, 1, 2].map(buildStopId), NOW);

    expect(crawl.stops).toMatchObject([
      { pubId: 'node/3', position: 0 },
      { pubId: 'node/1', position: 1 },
      { pubId: 'node/2', position: 2 },
    ]);
  });

  it('keeps heading for the same stop', () => {
    const crawl = reorderStops(
      walkCrawl(buildCrawl(), 1),
      [1, 3, 2].map(buildStopId),
      NOW,
    );

    expect(getCurrentStop(crawl)?.pubId).toBe('node/2');
  });

  it('loses no stop to a stale list of ids', () => {
    const crawl = reorderStops(buildCrawl(), [9, 2, 1].map(buildStopId), NOW);

    expect(listPubIds(crawl)).toEqual(['node/2', 'node/1', 'node/3']);
  });
});
