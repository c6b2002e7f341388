import { listUnsyncedCrawls } from '../storage/crawls/crawlRepository';
import { countUnsyncedDrinks } from '../storage/sync/drinkOutbox';
import { listUnsyncedSaves } from '../storage/sync/markOutbox';
import { countRejectedRecords } from '../storage/sync/rejectedRecords';
import { listUnsyncedReports } from '../storage/sync/reportOutbox';
import type { SyncContext } from './syncContext';

export type UnsyncedCounts = Record<
  'marks' | 'drinks' | 'crawls' | 'reports' | 'rejected',
  number
>;

export async function countUnsyncedRecords({
  database,
  documents,
}: Pick<SyncContext, 'database' | 'documents'>): Promise<UnsyncedCounts> {
  return {
    marks: (await listUnsyncedSaves(documents)).length,
    drinks: await countUnsyncedDrinks(database),
    crawls: (await listUnsyncedCrawls(database)).length,
    reports: (await listUnsyncedReports(database)).length,
    rejected: await countRejectedRecords(database),
  };
}
