import type { DrinkEntry } from '../src/domain/drinks/drink';
import { saveDrinks } from '../src/storage/drinks/drinkRepository';
import { buildDrink } from './drinkFactory';
import { createPhone, type Phone } from './phone';
import { buildPubs } from './pubFactory';

/** A phone whose log holds `drinks`, with "Pub 1" to "Pub 3" cached 100 m apart. */
export async function createPhoneWithDrinks(
  drinks: Partial<DrinkEntry>[],
  options: Parameters<typeof createPhone>[0] = {},
): Promise<Phone> {
  const pubs = buildPubs(3);
  const phone = await createPhone({ pubs, cachedPubs: pubs, ...options });
  await saveDrinks(phone.database, drinks.map(buildDrink), { synced: false });
  return phone;
}
