import { and, eq } from 'drizzle-orm';

import type { PubReport } from '../../domain/pubs/reports';
import type { Database } from '../database';
import { reports } from './tables';

/** Replaces any earlier report on the same pub and subject. */
export async function saveReport(
  database: Database,
  report: PubReport,
): Promise<void> {
  await database
    .insert(reports)
    .values(report)
    .onConflictDoUpdate({
      target: [reports.pubId, reports.subject],
      set: report,
    });
}

export function listReports(
  database: Database,
  pubId: string,
  userId: string,
): Promise<PubReport[]> {
  return database
    .select()
    .from(reports)
    .where(and(eq(reports.pubId, pubId), eq(reports.userId, userId)));
}
