import { inArray } from 'drizzle-orm';

import type { Database } from '../database';
import { rejectedRecords } from './tables';

export async function addRejectedRecord(
  database: Database,
  id: string,
): Promise<void> {
  await database.insert(rejectedRecords).values({ id }).onConflictDoNothing();
}

export async function deleteRejectedRecords(
  database: Database,
  ids: string[],
): Promise<void> {
  await database
    .delete(rejectedRecords)
    .where(inArray(rejectedRecords.id, ids));
}

export function countRejectedRecords(database: Database): Promise<number> {
  return database.$count(rejectedRecords);
}
