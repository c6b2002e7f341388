import { skipToken } from '@reduxjs/toolkit/query';

import { classifyError } from '../api/errors';
import { useToast } from '../components/ToastProvider';
import type { PubReport } from '../domain/pubs/reports';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import {
  submitReport,
  useListReportsQuery,
  type ReportAnswer,
} from '../store/pubs/reportsApi';
import { useIsOnline } from './useIsOnline';
import { useRequireSignIn } from './useRequireSignIn';
import { useSession } from './useSession';

/** The signed-in user's reports on a pub. */
export function useOwnReports(pubId: string): PubReport[] {
  const { session } = useSession();
  const { currentData } = useListReportsQuery(
    session ? { pubId, userId: session.userId } : skipToken,
  );
  return currentData ?? [];
}

/** The returned function signs the user in if necessary, then queues the answer. */
export function useSendReport() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();

  async function queueAnswer(answer: ReportAnswer) {
    try {
      await dispatch(submitReport(answer));
      haptics.playFeedback('success');
      showToast({
        message: isOnline
          ? 'Thanks, that helps everyone'
          : "Thanks. We'll send it when you're back online.",
      });
    } catch (error) {
      const { kind, message } = classifyError(error);
      showToast(
        kind === 'rule'
          ? { message }
          : { message: "Couldn't save your answer. Try again.", isError: true },
      );
    }
  }

  return (answer: ReportAnswer) =>
    requireSignIn('report', () => queueAnswer(answer));
}
