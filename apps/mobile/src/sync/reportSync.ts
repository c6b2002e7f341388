import type { Api } from '../api/api';
import { catchRefusal, type AppError } from '../api/errors';
import type { Pub } from '../domain/pubs/pub';
import type { PubReport } from '../domain/pubs/reports';
import { getPub, saveRequestedPub } from '../storage/pubs/pubRepository';
import { addRejectedItem } from '../storage/sync/rejectedItems';
import {
  deleteReport,
  listUnsyncedReports,
  markReportSynced,
} from '../storage/sync/reportOutbox';
import type { SyncStep } from './syncContext';

function uploadReport(api: Api, report: PubReport): Promise<Pub> {
  const { pubId, subject, quizDay, isPresent } = report;
  if (subject === 'quiz' && quizDay !== null) {
    return api.reportQuiz(pubId, { day: quizDay });
  }
  if (subject !== 'quiz' && isPresent !== null) {
    return api.reportFeature(pubId, { feature: subject, isPresent });
  }
  throw new Error(`${subject} report for ${pubId} has no answer`);
}

function describeRejection({ errorCode }: AppError, pubName = 'a pub'): string {
  return errorCode === 'quiz_already_reported'
    ? `You've already reported the quiz at ${pubName} this week. Thanks!`
    : `Your report about ${pubName} couldn't be sent.`;
}

export const pushReport: SyncStep = async context => {
  const { api, database, createTimestamp, onDataChanged } = context;
  const report = (await listUnsyncedReports(database)).at(0);
  if (!report) {
    return { hasMore: false };
  }

  const result = await catchRefusal(uploadReport(api, report));
  if (result.refusal) {
    const pub = await getPub(database, report.pubId);
    await addRejectedItem(
      database,
      describeRejection(result.refusal, pub?.name),
    );
    await deleteReport(database, report);
    onDataChanged(['Report']);
  } else {
    await saveRequestedPub(
      database,
      report.pubId,
      result.body,
      createTimestamp(),
    );
    await markReportSynced(database, report);
    onDataChanged(['Report', 'Pub', 'PubList']);
  }
  return { hasMore: true };
};
