import {
  findRecentQuizReport,
  type PubReport,
} from '../../domain/pubs/reports';
import { RuleError } from '../../domain/ruleError';
import { listReports, saveReport } from '../../storage/pubs/reportRepository';
import { baseApi, createQueryFn } from '../baseApi';
import { selectSession } from '../sessionSlice';
import type { AppThunk } from '../types';

type NewReport = Omit<PubReport, 'updatedAt' | 'synced'>;
export type ReportAnswer = Omit<NewReport, 'userId'>;

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listReports: build.query<PubReport[], { pubId: string; userId: string }>({
      queryFn: createQueryFn(({ pubId, userId }, { database }) =>
        listReports(database, pubId, userId),
      ),
      providesTags: ['Report'],
    }),

    queueReport: build.mutation<void, NewReport>({
      queryFn: createQueryFn(
        (report, { database, services, createTimestamp }) =>
          database.transaction(async transaction => {
            const { pubId, userId, subject } = report;
            const reports = await listReports(transaction, pubId, userId);
            const now = services.clock.getNow();
            if (subject === 'quiz' && findRecentQuizReport(reports, now)) {
              throw new RuleError(
                "You've already reported this quiz in the last week. Thanks!",
              );
            }
            const previous = reports.find(other => other.subject === subject);
            await saveReport(transaction, {
              ...report,
              updatedAt: createTimestamp(previous?.updatedAt),
              synced: false,
            });
          }),
      ),
      invalidatesTags: ['Report'],
    }),
  }),
});

export const { useListReportsQuery } = reportsApi;

/** Reads the account at dispatch, because the user may sign in between answering and submitting. */
export function submitReport(answer: ReportAnswer): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (session === null) {
      throw new RuleError('Sign in to send your answer');
    }
    const report = { ...answer, userId: session.userId };
    await dispatch(reportsApi.endpoints.queueReport.initiate(report)).unwrap();
  };
}
