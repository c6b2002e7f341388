import {
  buildCrawl,
  buildCrawlId,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { createPhoneWithDrinks } from '../../../testing/drinkPhone';
import type { Phone } from '../../../testing/phone';
import { addDrink, updateDrink } from '../../../testing/phoneActions';
import { buildCoordinate } from '../../../testing/pubFactory';
import { buildHistoryItems } from '../../domain/drinks/history';
import { WATER } from '../../domain/drinks/measures';
import type { LocationFix } from '../../services/location';
import { saveCrawl } from '../../storage/crawls/crawlRepository';
import { getCrawlTotals } from '../../storage/drinks/drinkStatistics';
import { drinksApi } from './drinksApi';

const NOW = new Date('2027-01-16T20:00:00.000Z');

function buildFix(
  distanceM: number,
  overrides?: Partial<LocationFix>,
): LocationFix {
  return {
    ...buildCoordinate(distanceM),
    accuracyM: 10,
    isApproximate: false,
    timestampMs: NOW.getTime(),
    ...overrides,
  };
}

function repeatWater({ dispatch }: Phone, fix: LocationFix | null) {
  return dispatch(
    drinksApi.endpoints.repeatDrink.initiate({ template: WATER, fix }),
  ).unwrap();
}

describe('listDrinkHistory', () => {
  const { initiate } = drinksApi.endpoints.listDrinkHistory;
  const sixtyDrinks = Array.from({ length: 60 }, () => ({}));

  it("loads one page with the whole day's total", async () => {
    const { dispatch } = await createPhoneWithDrinks(sixtyDrinks);

    const { pages } = await dispatch(initiate()).unwrap();

    expect(pages).toMatchObject([
      { drinks: { length: 50 }, days: [{ drinkCount: 60 }] },
    ]);
  });

  it('pages through drinks of the same instant under one header', async () => {
    const { dispatch } = await createPhoneWithDrinks(sixtyDrinks);
    await dispatch(initiate());

    const { pages } = await dispatch(
      initiate(undefined, { direction: 'forward' }),
    ).unwrap();

    const keys = buildHistoryItems(pages).map(item => item.key);
    expect(keys).toHaveLength(61);
    expect(new Set(keys).size).toBe(61);
  });
});

describe('the default pub', () => {
  it.each([
    ['74 m from a pub', buildFix(-74), 'node/1'],
    ['76 m from a pub', buildFix(-76), null],
    ['between two pubs', buildFix(60), 'node/2'],
    ['an approximate fix', buildFix(0, { isApproximate: true }), null],
    [
      'a stale fix',
      buildFix(0, { timestampMs: NOW.getTime() - 121_000 }),
      null,
    ],
    ['no fix', null, null],
  ])('follows the position: %s', async (_, fix, expectedPubId) => {
    const phone = await createPhoneWithDrinks([]);

    expect((await repeatWater(phone, fix)).pubId).toBe(expectedPubId);
  });

  it('is the last arrived stop during a crawl, wherever the fix is', async () => {
    const phone = await createPhoneWithDrinks([]);
    await saveCrawl(phone.database, walkCrawl(buildCrawl(), 2));

    expect(await repeatWater(phone, buildFix(0))).toMatchObject({
      pubId: 'node/2',
      crawlId: buildCrawlId(1),
    });
  });

  it('stays at the final stop after the crawl finishes', async () => {
    const phone = await createPhoneWithDrinks([]);
    await saveCrawl(phone.database, walkCrawl(buildCrawl(), 3));

    expect(await repeatWater(phone, null)).toMatchObject({
      pubId: 'node/3',
      crawlId: buildCrawlId(1),
    });
  });

  it('follows the user to another pub after the crawl finishes', async () => {
    const phone = await createPhoneWithDrinks([]);
    await saveCrawl(phone.database, walkCrawl(buildCrawl(), 3));

    expect(await repeatWater(phone, buildFix(0))).toMatchObject({
      pubId: 'node/1',
      crawlId: null,
    });
  });
});

describe("a crawl's drinks", () => {
  it('total 5.2 units for pints at 23:30 and 00:40', async () => {
    const phone = await createPhoneWithDrinks([]);
    await saveCrawl(phone.database, walkCrawl(buildCrawl(), 1));
    phone.services.clock.setNow('2027-01-17T00:45:00.000Z');

    await addDrink(phone, { loggedAt: '2027-01-16T23:30:00.000Z' });
    await addDrink(phone, { loggedAt: '2027-01-17T00:40:00.000Z' });

    expect(await getCrawlTotals(phone.database, buildCrawlId(1))).toMatchObject(
      { unitTenths: 52 },
    );
  });

  it('lose a drink that moves to before the start', async () => {
    const phone = await createPhoneWithDrinks([]);
    await saveCrawl(phone.database, walkCrawl(buildCrawl(), 1));
    const drink = await addDrink(phone);

    const movedDrink = await updateDrink(phone, drink, {
      loggedAt: '2027-01-16T13:00:00.000Z',
    });

    expect(movedDrink.crawlId).toBeNull();
  });
});
