import type { Database } from '../database';
import { rejectedItems } from './tables';

export type RejectedItem = typeof rejectedItems.$inferSelect;

/** `message` is shown to the user. */
export async function addRejectedItem(
  database: Database,
  message: string,
): Promise<void> {
  await database.insert(rejectedItems).values({ message });
}

/** Oldest first. */
export function listRejectedItems(database: Database): Promise<RejectedItem[]> {
  return database.select().from(rejectedItems).orderBy(rejectedItems.id);
}

export async function deleteRejectedItems(database: Database): Promise<void> {
  await database.delete(rejectedItems);
}
