import type { DrinkEntry } from '../../src/domain/drinks/drink';
import { addUkDays } from '../../src/domain/ukTime';
import { buildDrink } from '../../testing/drinkFactory';
import { buildPub } from '../../testing/pubFactory';
import sample from '../../testing/samples/export-v1.json';

export const HISTORY_NOW = '2027-01-16T20:14:00Z';

const PUB_NAMES = ['The Crown', 'The Hope & Anchor', 'The Royal Oak'];
const FIRST_THURSDAY = '2026-10-15';
const WEEKLY_PINT_COUNTS = [2, 4, 3, 5, 2, 6, 4, 3, 4, 5, 7, 6, 1];

const CURRENT_WEEK: Partial<DrinkEntry>[] = [
  {
    rating: 4,
    pubId: 'node/3',
    loggedAt: '2027-01-16T19:52:00.000Z',
    notes: 'Citrus, dry finish',
  },
  {
    type: 'half',
    name: 'Stout',
    volumeMl: 284,
    abv: 5.2,
    rating: 5,
    pubId: 'node/2',
    loggedAt: '2027-01-16T18:40:00.000Z',
  },
  {
    type: 'wine',
    name: 'Rioja Gran Reserva from the top shelf behind the bar',
    volumeMl: 175,
    abv: 13.5,
    rating: 3,
    pubId: 'node/1',
    loggedAt: '2027-01-13T21:05:00.000Z',
    notes: 'Plenty of oak and vanilla. Better once it had warmed up a little.',
  },
  {
    type: 'spirit',
    name: 'Gin and tonic',
    volumeMl: 50,
    abv: 40,
    pubId: 'node/1',
    loggedAt: '2027-01-13T20:10:00.000Z',
  },
];

/** The text of an export file with 14 weeks of drinks up to `HISTORY_NOW`. */
export function buildHistoryFile(): string {
  const earlierWeeks = WEEKLY_PINT_COUNTS.flatMap((pintCount, weekIndex) =>
    Array.from({ length: pintCount }, (_, index) => {
      const dayIndex = Math.floor(index / 2) % PUB_NAMES.length;
      const date = addUkDays(FIRST_THURSDAY, weekIndex * 7 + dayIndex);
      return {
        rating: 4,
        pubId: `node/${dayIndex + 1}`,
        loggedAt: `${date}T20:00:00.000Z`,
      };
    }),
  );
  return JSON.stringify({
    ...sample,
    preferences: {},
    crawls: [],
    drinks: [...earlierWeeks, ...CURRENT_WEEK].map(buildDrink),
    pubs: PUB_NAMES.map((name, index) =>
      buildPub({ id: `node/${index + 1}`, name }),
    ),
  });
}
