import {
  buildDailyPeriods,
  buildPub,
  buildPubs,
} from '../../../testing/pubFactory';
import { buildNearbyList, getWiderRadiusM } from './nearby';

const NOW = new Date('2027-01-09T20:00Z');

describe('buildNearbyList', () => {
  it('lists the nearest 500 and counts the rest', () => {
    const pubs = buildPubs(501, 1);

    expect(buildNearbyList(pubs, [], null, NOW)).toEqual({
      pubs: pubs.slice(0, 500),
      totalCount: 501,
      unknownCount: 0,
    });
  });

  it("prefers the server's counts to those of a partial cache", () => {
    const serverCounts = { totalCount: 1976, unknownCount: 900 };

    const list = buildNearbyList([buildPub()], ['food'], serverCounts, NOW);

    expect(list).toMatchObject(serverCounts);
  });

  it('adds unknown hours to unknown features', () => {
    const open = buildPub({
      food: true,
      openingPeriods: buildDailyPeriods(12, 23),
    });
    const pubs = [open, buildPub({ food: true }), buildPub()];

    const list = buildNearbyList(pubs, ['food', 'openNow'], null, NOW);

    expect(list).toMatchObject({ pubs: [open], unknownCount: 2 });
  });
});

describe('getWiderRadiusM', () => {
  it.each([
    [1500, 3000],
    [20_000, null],
  ])('widens %d to %p', (radiusM, expected) => {
    expect(getWiderRadiusM(radiusM)).toBe(expected);
  });
});
