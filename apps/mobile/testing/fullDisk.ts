import type { Database } from '../src/storage/database';

/** Makes every insert into `table` fail, as it does when the disk is full. */
export async function simulateFullDisk(
  database: Database,
  table: string,
): Promise<void> {
  await database.run(
    `CREATE TRIGGER full_disk BEFORE INSERT ON ${table}
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
}
