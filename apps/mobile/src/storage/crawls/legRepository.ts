import { desc, inArray, notInArray } from 'drizzle-orm';

import type { Leg, LegsByKey } from '../../domain/crawls/leg';
import { buildUpsertSet } from '../batches';
import type { Database } from '../database';
import { legs } from './tables';

/** About 2 MB, and enough for over a hundred full crawls. */
const MAX_LEG_COUNT = 2000;

export async function listLegs(
  database: Database,
  keys: string[],
): Promise<LegsByKey> {
  const rows = await database
    .select()
    .from(legs)
    .where(inArray(legs.key, keys));
  return Object.fromEntries(rows.map(({ key, leg }) => [key, leg]));
}

/** Saves `entries` and evicts the oldest legs beyond the limit. */
export async function saveLegs(
  database: Database,
  entries: { key: string; leg: Leg }[],
  savedAt: string,
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  await database
    .insert(legs)
    .values(entries.map(entry => ({ ...entry, savedAt })))
    .onConflictDoUpdate({ target: legs.key, set: buildUpsertSet(legs) });
  const newestKeys = database
    .select({ key: legs.key })
    .from(legs)
    .orderBy(desc(legs.savedAt))
    .limit(MAX_LEG_COUNT);
  await database.delete(legs).where(notInArray(legs.key, newestKeys));
}
