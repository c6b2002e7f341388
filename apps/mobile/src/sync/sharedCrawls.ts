import { v5 as createNameBasedUuid } from 'uuid';

import { classifyError } from '../api/errors';
import type { SharedCrawl } from '../api/schemas';
import {
  hasEnoughStops,
  MIN_STOP_COUNT,
  type Crawl,
} from '../domain/crawls/crawl';
import { markUpdated } from '../domain/crawls/editing';
import {
  detachCrawl,
  mergeSharedPlan,
  type SharedPlan,
} from '../domain/crawls/sharing';
import { RuleError } from '../domain/ruleError';
import {
  changeCrawlId,
  findCrawl,
  saveCrawl,
  updateCrawl,
} from '../storage/crawls/crawlRepository';
import { savePubs } from '../storage/pubs/pubRepository';
import { accountDocument } from '../storage/session';
import type { SyncContext } from './syncContext';

/** Stop statuses and arrival times are left out: they stay on the phone. */
export function encodePlan(crawl: Crawl, sentAt: string) {
  const { name, date, startTime, minutesPerStop, updatedAt } = crawl;
  const stops = crawl.stops.map(({ id, pubId, position }) => ({
    id,
    pubId,
    position,
  }));
  return { name, date, startTime, minutesPerStop, stops, updatedAt, sentAt };
}

function decodePlan(crawl: SharedCrawl, userId: string | null): SharedPlan {
  return {
    ...crawl,
    stops: crawl.stops.map(({ id, pubId }) => ({ id, pubId })),
    role: crawl.isOwner ? 'owner' : 'member',
    ownerId: crawl.isOwner ? userId : null,
    createdAt: crawl.updatedAt,
    ownerStopReachedAt: crawl.ownerStopUpdatedAt,
  };
}

/** Queues edits that the owner made before this phone learned that sharing had succeeded. */
function queueLaterEdits(crawl: Crawl, plan: SharedPlan): Crawl {
  const hasLaterEdits =
    plan.role === 'owner' &&
    crawl.shareCode === null &&
    crawl.updatedAt > plan.updatedAt;
  return hasLaterEdits ? { ...crawl, synced: false } : crawl;
}

/** Merges the server's crawl into the local one, after applying `prepareCrawl` to that. */
export async function saveSharedCrawl(
  { database, documents, createTimestamp, onDataChanged }: SyncContext,
  sharedCrawl: SharedCrawl,
  prepareCrawl = (crawl: Crawl) => crawl,
): Promise<Crawl> {
  const account = await documents.read(accountDocument);
  const plan = decodePlan(sharedCrawl, account?.userId ?? null);
  const pubs = sharedCrawl.stops.map(stop => stop.pub);
  const timestamp = createTimestamp();
  const savedCrawl = await database.transaction(async transaction => {
    const localCrawl = await findCrawl(transaction, plan.id);
    const crawl = mergeSharedPlan(
      localCrawl && queueLaterEdits(prepareCrawl(localCrawl), plan),
      plan,
      new Date(timestamp),
    );
    await savePubs(transaction, pubs, timestamp);
    await saveCrawl(transaction, crawl);
    return crawl;
  });
  onDataChanged(['Pub', 'Crawl']);
  return savedCrawl;
}

/** Keeps a crawl that is no longer shared with the user as their own copy. */
export async function saveDetachedCrawl(
  { database, onDataChanged }: SyncContext,
  crawlId: string,
  cause: 'deleted' | 'left',
): Promise<void> {
  await updateCrawl(database, crawlId, crawl => {
    // Only the organiser's deletion needs a notice: anything else was the user's own action.
    const isDetached = cause === 'deleted' && crawl.role === 'member';
    return crawl.deletedAt === null
      ? { ...detachCrawl(crawl), isDetached }
      : crawl;
  });
  onDataChanged(['Crawl']);
}

/** A detached or imported copy has an id that belongs to another account, so it gets a new one. */
async function publishCrawl(
  { api, database, documents, createTimestamp }: SyncContext,
  crawl: Crawl,
): Promise<SharedCrawl> {
  const publishWithId = (id: string) =>
    api.publishCrawl({ ...encodePlan(crawl, createTimestamp()), id });
  try {
    return await publishWithId(crawl.id);
  } catch (error) {
    const account = await documents.read(accountDocument);
    if (!account || classifyError(error).errorCode !== 'not_crawl_owner') {
      throw error;
    }
    // Deterministic, so that a retry after a dropped response publishes the same crawl.
    const newId = createNameBasedUuid(account.userId, crawl.id);
    const sharedCrawl = await publishWithId(newId);
    // After a dropped response, a pull may already have stored the published crawl.
    if ((await findCrawl(database, newId)) === null) {
      await changeCrawlId(database, crawl.id, newId);
    }
    return sharedCrawl;
  }
}

/** The result's id can differ from `crawlId`. A crawl that already has a code sends no request. */
export async function shareCrawl(
  context: SyncContext,
  crawlId: string,
): Promise<Crawl> {
  const timestamp = context.createTimestamp();
  // A new `updatedAt` lets the crawl outlive the tombstone of an earlier share.
  const crawl = await updateCrawl(context.database, crawlId, storedCrawl =>
    storedCrawl.shareCode === null
      ? markUpdated(storedCrawl, new Date(timestamp))
      : storedCrawl,
  );
  if (crawl === null) {
    throw new Error(`crawl ${crawlId} is not stored`);
  }
  if (crawl.shareCode !== null) {
    return crawl;
  }
  if (!hasEnoughStops(crawl)) {
    throw new RuleError(`Add at least ${MIN_STOP_COUNT} stops to share`);
  }
  return saveSharedCrawl(context, await publishCrawl(context, crawl));
}

export async function joinCrawl(
  context: SyncContext,
  shareCode: string,
): Promise<Crawl> {
  const cancelQueuedDeparture = (crawl: Crawl) =>
    crawl.deletedAt === null
      ? crawl
      : { ...crawl, deletedAt: null, synced: true };
  const sharedCrawl = await context.api.joinCrawl(shareCode);
  return saveSharedCrawl(context, sharedCrawl, cancelQueuedDeparture);
}

export async function refreshCrawl(
  context: SyncContext,
  crawlId: string,
): Promise<void> {
  const crawl = await findCrawl(context.database, crawlId);
  if (!crawl?.shareCode) {
    return;
  }
  try {
    await saveSharedCrawl(context, await context.api.getCrawl(crawlId));
  } catch (error) {
    const { errorCode } = classifyError(error);
    if (errorCode === 'crawl_not_found') {
      await saveDetachedCrawl(context, crawlId, 'deleted');
    } else if (errorCode === 'not_crawl_member') {
      await saveDetachedCrawl(context, crawlId, 'left');
    } else {
      throw error;
    }
  }
}
