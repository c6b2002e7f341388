import type { Api } from '../api/api';
import type { Database } from '../storage/database';
import type { DocumentStore } from '../storage/documents';

type RecordType = 'Pub' | 'PubList' | 'Mark' | 'Report' | 'Crawl' | 'Drink';

export interface SyncContext {
  api: Api;
  database: Database;
  documents: DocumentStore;
  createTimestamp: () => string;
  isSignedIn: () => boolean;
  onDataChanged: (recordTypes: RecordType[]) => void;
}

/** `push` sends no request unless a record is queued. */
export type SyncMode = 'push' | 'pushAndPull';

/** Exchanges one bounded batch with the server. It is called again while `hasMore` is true. */
export type SyncStep = (
  context: SyncContext,
  mode: SyncMode,
) => Promise<{ hasMore: boolean }>;

/** The most changes that the server accepts in one request. */
export const UPLOAD_BATCH_SIZE = 200;

export function selectRejectedChanges<Change>(
  changes: Change[],
  page: { rejected: { index: number; errorCode: string }[] },
): { change: Change; errorCode: string }[] {
  return page.rejected.flatMap(({ index, errorCode }) => {
    const change = changes[index];
    return change ? { change, errorCode } : [];
  });
}
