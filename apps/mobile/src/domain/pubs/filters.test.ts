import { buildDailyPeriods, buildPub } from '../../../testing/pubFactory';
import {
  filterPubs,
  substituteOutdoorSeating,
  type PubFilter,
} from './filters';

const NOW = new Date('2027-01-09T20:00Z');

describe('substituteOutdoorSeating', () => {
  it.each<[PubFilter[], PubFilter[] | null]>([
    [
      ['dogFriendly', 'food'],
      ['food', 'outdoorSeating'],
    ],
    [
      ['dogFriendly', 'beerGarden'],
      ['dogFriendly', 'outdoorSeating'],
    ],
    [['outdoorSeating', 'beerGarden'], ['outdoorSeating']],
    [['quiz'], null],
  ])('turns %j into %j', (filters, expected) => {
    expect(substituteOutdoorSeating(filters)).toEqual(expected);
  });
});

describe('filterPubs', () => {
  it('keeps every pub when no filter is on', () => {
    const pubs = [buildPub()];

    expect(filterPubs(pubs, [], NOW)).toEqual({ pubs, unknownCount: 0 });
  });

  it('combines filters with AND', () => {
    const both = buildPub({ beerGarden: true, dogFriendly: true });
    const gardenOnly = buildPub({ beerGarden: true, dogFriendly: false });

    const result = filterPubs(
      [both, gardenOnly],
      ['beerGarden', 'dogFriendly'],
      NOW,
    );

    expect(result.pubs).toEqual([both]);
  });

  it('counts a pub with no value as unknown', () => {
    expect(filterPubs([buildPub()], ['dogFriendly'], NOW)).toEqual({
      pubs: [],
      unknownCount: 1,
    });
  });

  it('does not count a pub that fails another filter as unknown', () => {
    const pub = buildPub({ beerGarden: false });

    const result = filterPubs([pub], ['dogFriendly', 'beerGarden'], NOW);

    expect(result.unknownCount).toBe(0);
  });

  it.each([
    [1, 0],
    [2, 1],
  ])('with %d quiz reports keeps %d pubs', (quizReports, expectedCount) => {
    const result = filterPubs([buildPub({ quizReports })], ['quiz'], NOW);

    expect(result.pubs).toHaveLength(expectedCount);
  });

  it('separates open, closed and unknown hours', () => {
    const open = buildPub({ openingPeriods: buildDailyPeriods(12, 23) });
    const closed = buildPub({ openingPeriods: buildDailyPeriods(12, 15) });

    expect(filterPubs([open, closed, buildPub()], ['openNow'], NOW)).toEqual({
      pubs: [open],
      unknownCount: 1,
    });
  });
});
