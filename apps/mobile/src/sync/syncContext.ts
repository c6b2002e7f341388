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

/** The most rows in one upload. The server accepts 500, which is slow on a weak signal. */
export const UPLOAD_BATCH_SIZE = 200;
