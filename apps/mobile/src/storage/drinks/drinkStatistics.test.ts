import { createPhoneWithDrinks } from '../../../testing/drinkPhone';
import { DRINK_TYPES } from '../../domain/drinks/drink';
import {
  countDrinkFreeDays,
  getPeriodRange,
  getWeekRange,
} from '../../domain/drinks/insights';
import {
  getLogStatistics,
  listDayTotals,
  listTopPubs,
} from './drinkStatistics';

const TODAY = '2027-01-16';

describe('listDayTotals', () => {
  it('sums the rounded units of each drink', async () => {
    const single = { type: 'spirit', volumeMl: 25, abv: 38 } as const;
    const { database } = await createPhoneWithDrinks([single, single]);

    expect(await listDayTotals(database, getWeekRange(TODAY))).toMatchObject([
      { unitTenths: 20 },
    ]);
  });

  it('counts only beer and cider as pints', async () => {
    const { database } = await createPhoneWithDrinks(
      DRINK_TYPES.map(type => ({ type, volumeMl: 100 })),
    );

    expect(await listDayTotals(database, getWeekRange(TODAY))).toMatchObject([
      { pintVolumeMl: 400 },
    ]);
  });

  it('splits days at UK midnight in summer time', async () => {
    const { database } = await createPhoneWithDrinks([
      { loggedAt: '2027-03-28T22:59:00.000Z' },
      { loggedAt: '2027-03-28T23:30:00.000Z' },
    ]);

    const days = await listDayTotals(database, getPeriodRange('2027-04-01', 0));

    expect(days.map(day => day.date)).toEqual(['2027-03-28', '2027-03-29']);
  });
});

describe('getLogStatistics', () => {
  it('returns null for an empty log', async () => {
    const { database } = await createPhoneWithDrinks([]);

    expect(await getLogStatistics(database, TODAY)).toBeNull();
  });

  it('counts completed days with nothing above 0.5% as drink-free', async () => {
    const { database } = await createPhoneWithDrinks([
      { loggedAt: '2027-01-13T20:00:00.000Z' },
      { loggedAt: '2027-01-13T21:00:00.000Z' },
      { loggedAt: '2027-01-14T20:00:00.000Z', abv: 0.5 },
      { loggedAt: '2027-01-16T19:00:00.000Z' },
    ]);

    const statistics = await getLogStatistics(database, TODAY);

    expect(statistics && countDrinkFreeDays(statistics, TODAY)).toBe(2);
  });

  it('averages only the drinks that have a rating', async () => {
    const { database } = await createPhoneWithDrinks([
      { rating: 5 },
      { rating: 4 },
      {},
    ]);

    expect(await getLogStatistics(database, TODAY)).toMatchObject({
      averageRating: 4.5,
    });
  });
});

describe('listTopPubs', () => {
  it('ranks by days visited, not by drinks', async () => {
    const { database } = await createPhoneWithDrinks([
      { pubId: 'node/1' },
      { pubId: 'node/1' },
      { pubId: 'node/1' },
      { pubId: 'node/2' },
      { pubId: 'node/2', loggedAt: '2027-01-09T20:00:00.000Z' },
    ]);

    expect(await listTopPubs(database, 5)).toEqual([
      { id: 'node/2', name: 'Pub 2', visitCount: 2 },
      { id: 'node/1', name: 'Pub 1', visitCount: 1 },
    ]);
  });
});
