import type { Api } from '../api/api';
import type { Services } from '../services/Services';
import type { Database } from '../storage/database';
import type { DocumentStore } from '../storage/documents';
import type { SessionStore } from '../storage/session';
import type { SyncEngine } from '../sync/syncEngine';

/** The thunk extra argument. */
export interface Dependencies {
  api: Api;
  database: Database;
  documents: DocumentStore;
  services: Services;
  sessionStore: SessionStore;
  syncEngine: SyncEngine;
  /** The current time, or 1 ms after `previousTimestamp` when that is later. */
  createTimestamp: (previousTimestamp?: string) => string;
}
