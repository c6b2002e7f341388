import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import {
  buildCrawl,
  buildPlannedStop,
  buildSharedCrawl,
  buildStopId,
  CRAWL_START,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { RuleError } from '../ruleError';
import { crawlSchema, findStop, getCurrentStop, type Crawl } from './crawl';
import { applyCrawlAction, type CrawlAction } from './crawlAction';

/** Builds an action for the present crawl, given the crawl as it was one action earlier. */
type ActionFactory = (crawl: Crawl, previousCrawl: Crawl) => CrawlAction;

interface Transition {
  before: Crawl;
  action: CrawlAction;
  after: Crawl;
}

const STATE_ORDER = ['draft', 'shared', 'active', 'finished'];
const EDIT_TYPES = ['addStop', 'removeStop', 'replaceStop', 'reorderStops'];

const pubNumbers = fc.integer({ min: 1, max: 18 });

const fixedActions = fc.oneof(
  pubNumbers.map((pubNumber): CrawlAction => ({
    type: 'addStop',
    stop: buildPlannedStop(pubNumber),
  })),
  pubNumbers.map((pubNumber): CrawlAction => ({
    type: 'removeStop',
    stopId: buildStopId(pubNumber),
  })),
  pubNumbers.map((pubNumber): CrawlAction => ({
    type: 'setCurrentStop',
    stopId: buildStopId(pubNumber),
  })),
  fc
    .tuple(pubNumbers, pubNumbers)
    .map(([oldNumber, newNumber]): CrawlAction => ({
      type: 'replaceStop',
      stopId: buildStopId(oldNumber),
      stop: buildPlannedStop(newNumber),
    })),
  fc.array(pubNumbers).map((numbers): CrawlAction => ({
    type: 'reorderStops',
    stopIds: numbers.map(buildStopId),
  })),
  fc.constantFrom<CrawlAction>(
    { type: 'start', sharesProgress: false },
    { type: 'advance' },
    { type: 'end' },
  ),
);

const actionFactories = fc.oneof(
  fixedActions.map(
    (action): ActionFactory =>
      () =>
        action,
  ),
  fc.constantFrom<ActionFactory>(
    crawl => ({ type: 'arrive', stopId: getCurrentStop(crawl)?.id ?? '' }),
    crawl => ({ type: 'skip', stopId: getCurrentStop(crawl)?.id ?? '' }),
    (_, snapshot) => ({ type: 'restoreProgress', snapshot }),
  ),
);

const initialCrawls = fc
  .integer({ min: 2, max: 15 })
  .chain(stopCount =>
    fc.constantFrom(
      buildCrawl({ stopCount }),
      buildSharedCrawl({ stopCount }),
      walkCrawl(buildSharedCrawl({ stopCount })),
    ),
  );

function applyUnlessRefused(
  crawl: Crawl,
  action: CrawlAction,
  now: Date,
): Crawl {
  try {
    return applyCrawlAction(crawl, action, now);
  } catch (error) {
    if (error instanceof RuleError) {
      return crawl;
    }
    throw error;
  }
}

function checkEveryTransition(
  checkTransition: (transition: Transition) => void,
): void {
  const property = fc.property(
    initialCrawls,
    fc.array(actionFactories, { minLength: 20 }),
    (initialCrawl, factories) => {
      let before = initialCrawl;
      let after = initialCrawl;
      factories.forEach((createAction, index) => {
        const action = createAction(after, before);
        before = after;
        after = applyUnlessRefused(
          before,
          action,
          addMinutes(CRAWL_START, index + 1),
        );
        checkTransition({ before, action, after });
      });
    },
  );
  fc.assert(property, { seed: 20270116 });
}

describe('any sequence of actions', () => {
  it('keeps the positions contiguous', () => {
    checkEveryTransition(({ after: { stops } }) => {
      expect(stops.map(stop => stop.position)).toEqual([...stops.keys()]);
    });
  });

  it('never repeats a pub', () => {
    checkEveryTransition(({ after: { stops } }) => {
      expect(new Set(stops.map(stop => stop.pubId)).size).toBe(stops.length);
    });
  });

  it('keeps the crawl valid under its schema', () => {
    checkEveryTransition(({ after }) => {
      expect(crawlSchema.safeParse(after).error).toBeUndefined();
    });
  });

  it('keeps an active crawl heading for a pending stop', () => {
    checkEveryTransition(({ after }) => {
      expect(
        after.state !== 'active' || getCurrentStop(after)?.status === 'pending',
      ).toBe(true);
    });
  });

  it('moves the state backwards only by undo', () => {
    checkEveryTransition(({ before, action, after }) => {
      const isBackwards =
        STATE_ORDER.indexOf(after.state) < STATE_ORDER.indexOf(before.state);

      expect(isBackwards && action.type !== 'restoreProgress').toBe(false);
    });
  });

  it('keeps the current stop through any edit that does not remove it', () => {
    checkEveryTransition(({ before, action, after }) => {
      const survivingStop = findStop(after, getCurrentStop(before)?.id ?? null);
      const isEditWhileActive =
        before.state === 'active' && EDIT_TYPES.includes(action.type);

      expect(
        isEditWhileActive &&
          survivingStop !== undefined &&
          survivingStop !== getCurrentStop(after),
      ).toBe(false);
    });
  });

  it("never exposes the owner's stop without consent", () => {
    checkEveryTransition(({ after }) => {
      expect(after.ownerStopId).toBeNull();
    });
  });
});
