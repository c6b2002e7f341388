import type { components } from '../../src/api/generated/openapi';
import type { ResponseBody } from '../../src/api/routeTypes';
import type { Pub } from '../../src/domain/pubs/pub';
import type { Clock } from '../../src/services/clock';

export type Schemas = components['schemas'];

export interface StoredChange<Change> {
  change: Change;
  /** Increases with each write, and serves as the cursor. */
  revision: number;
}

export interface FakeUser {
  id: string;
  email: string;
  isDeleted: boolean;
  marks: Map<string, StoredChange<Schemas['MarkChange']>>;
  drinks: Map<string, StoredChange<Schemas['DrinkChange']>>;
  quizPubIds: Set<string>;
}

export interface FakeCrawl {
  plan: Schemas['CrawlPublishRequest'];
  shareCode: string;
  owner: FakeUser;
  /** Includes the owner. */
  members: Set<FakeUser>;
  formerMembers: Set<FakeUser>;
  ownerStopId: string | null;
  ownerStopUpdatedAt: string | null;
  eventListeners: Set<() => void>;
}

export interface FakeState {
  clock: Clock;
  pubs: Pub[];
  rankings: Record<
    'trending' | 'gems' | 'popular',
    ResponseBody<'get', '/trending'>
  >;
  signInCodesByEmail: Map<string, string>;
  usersByEmail: Map<string, FakeUser>;
  usersByToken: Map<string, FakeUser>;
  crawlsByCode: Map<string, FakeCrawl>;
  /** The most records that an account can sync in each collection. */
  recordQuota: number;
  revision: number;
}
