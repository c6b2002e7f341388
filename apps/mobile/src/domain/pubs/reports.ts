import { millisecondsInWeek } from 'date-fns/constants';

import type { Weekday } from './pub';

export const REPORTABLE_FEATURES = ['dogFriendly', 'beerGarden'] as const;
export type ReportableFeature = (typeof REPORTABLE_FEATURES)[number];

/** A user's latest answer about one subject at one pub. */
export interface PubReport {
  pubId: string;
  subject: 'quiz' | ReportableFeature;
  /** Set when `subject` is `quiz`. */
  quizDay: Weekday | null;
  /** Set when `subject` is a feature. */
  isPresent: boolean | null;
  userId: string;
  updatedAt: string;
  synced: boolean;
}

/** The quiz report that uses up this week's allowance of one, if there is one. */
export function findRecentQuizReport(
  reports: readonly PubReport[],
  now: Date,
): PubReport | undefined {
  return reports.find(
    report =>
      report.subject === 'quiz' &&
      now.getTime() - Date.parse(report.updatedAt) < millisecondsInWeek,
  );
}
