import type { Api } from '../api/api';
import type { Services } from '../services/Services';
import type { Database } from '../storage/database';
import type { DocumentStore } from '../storage/documents';
import type { SessionStore } from '../storage/session';
import type { SyncEngine } from '../sync/syncEngine';

export type StoreServices = Pick<
  Services,
  | 'appLifecycle'
  | 'clock'
  | 'connectivity'
  | 'files'
  | 'http'
  | 'keychain'
  | 'keyValueStore'
  | 'location'
  | 'share'
  | 'sockets'
  | 'sqlite'
>;

/** The thunk extra argument. */
export interface Dependencies {
  api: Api;
  database: Database;
  documents: DocumentStore;
  services: StoreServices;
  sessionStore: SessionStore;
  syncEngine: SyncEngine;
  /** The current time, or 1 ms after `previousTimestamp` when that is later. */
  createTimestamp: (previousTimestamp?: string) => string;
}
