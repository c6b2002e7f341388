import { and, eq } from 'drizzle-orm';

import type { Database } from '../database';
import { tombstones } from './tables';

export type Tombstone = typeof tombstones.$inferSelect;
type EntityType = Tombstone['entityType'];

/** Queues a local deletion for upload. */
export async function saveTombstone(
  database: Database,
  tombstone: Omit<Tombstone, 'synced'>,
): Promise<void> {
  await database
    .insert(tombstones)
    .values({ ...tombstone, synced: false })
    .onConflictDoUpdate({
      target: [tombstones.entityType, tombstones.id],
      set: { updatedAt: tombstone.updatedAt, synced: false },
    });
}

export async function deleteTombstone(
  database: Database,
  entityType: EntityType,
  id: string,
): Promise<void> {
  await database
    .delete(tombstones)
    .where(and(eq(tombstones.entityType, entityType), eq(tombstones.id, id)));
}

export function listTombstones(
  database: Database,
  entityType: EntityType,
): Promise<Tombstone[]> {
  return database
    .select()
    .from(tombstones)
    .where(eq(tombstones.entityType, entityType));
}

export function findTombstone(
  database: Database,
  entityType: EntityType,
  id: string,
): Promise<Tombstone | undefined> {
  return database
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.entityType, entityType), eq(tombstones.id, id)))
    .get();
}
