import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { syncCursors } from './tables';

/** A set of records that has its own cursor and its own switch in Settings. */
export type SyncCollection = (typeof syncCursors.$inferSelect)['collection'];

export async function getCursor(
  database: Database,
  collection: SyncCollection,
): Promise<string | null> {
  const row = await database
    .select()
    .from(syncCursors)
    .where(eq(syncCursors.collection, collection))
    .get();
  return row?.cursor ?? null;
}

/** A null `cursor` makes the next pull start from the beginning. */
export async function saveCursor(
  database: Database,
  collection: SyncCollection,
  cursor: string | null,
): Promise<void> {
  await database
    .insert(syncCursors)
    .values({ collection, cursor })
    .onConflictDoUpdate({ target: syncCursors.collection, set: { cursor } });
}
