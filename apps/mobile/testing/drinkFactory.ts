import { randomUUID } from 'node:crypto';

import { buildDrinkEntry, type DrinkEntry } from '../src/domain/drinks/drink';

/** A pint of pale ale at 4.5%, which is 2.6 units. */
export function buildDrink(overrides: Partial<DrinkEntry> = {}): DrinkEntry {
  const loggedAt = overrides.loggedAt ?? '2027-01-16T19:52:00.000Z';
  return buildDrinkEntry({
    id: randomUUID(),
    type: 'pint',
    name: 'Pale ale',
    volumeMl: 568,
    abv: 4.5,
    rating: null,
    notes: null,
    pubId: null,
    crawlId: null,
    loggedAt,
    updatedAt: loggedAt,
    ...overrides,
  });
}
