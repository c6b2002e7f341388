import { and, eq } from 'drizzle-orm';

import type { PubReport } from '../../domain/pubs/reports';
import type { Database } from '../database';
import { reports } from '../pubs/tables';

/** Matches nothing once the user has replaced `report`. */
function matchReportVersion({ pubId, subject, updatedAt }: PubReport) {
  return and(
    eq(reports.pubId, pubId),
    eq(reports.subject, subject),
    eq(reports.updatedAt, updatedAt),
  );
}

/** Oldest first. */
export function listUnsyncedReports(database: Database): Promise<PubReport[]> {
  return database
    .select()
    .from(reports)
    .where(eq(reports.synced, false))
    .orderBy(reports.updatedAt);
}

export async function markReportSynced(
  database: Database,
  report: PubReport,
): Promise<void> {
  await database
    .update(reports)
    .set({ synced: true })
    .where(matchReportVersion(report));
}

export async function deleteReport(
  database: Database,
  report: PubReport,
): Promise<void> {
  await database.delete(reports).where(matchReportVersion(report));
}
