import { catchRefusal } from '../api/errors';
import type { Crawl } from '../domain/crawls/crawl';
import {
  deleteCrawl,
  listCrawls,
  listUnsyncedCrawls,
  updateCrawl,
} from '../storage/crawls/crawlRepository';
import { addRejectedItem } from '../storage/sync/rejectedItems';
import {
  encodePlan,
  refreshCrawl,
  saveDetachedCrawl,
  saveSharedCrawl,
} from './sharedCrawls';
import type { SyncContext, SyncStep } from './syncContext';

async function pushDeletion(context: SyncContext, { id, role }: Crawl) {
  const { api, database, onDataChanged } = context;
  // A refusal means that the crawl or the membership is already gone.
  await catchRefusal(
    role === 'owner' ? api.deleteCrawl(id) : api.leaveCrawl(id),
  );
  await deleteCrawl(database, id);
  onDataChanged(['Crawl']);
}

async function pushPlan(context: SyncContext, crawl: Crawl) {
  const { api, database, createTimestamp } = context;
  const markSyncedUnlessEdited = (storedCrawl: Crawl) => ({
    ...storedCrawl,
    synced: storedCrawl.updatedAt === crawl.updatedAt,
  });
  const result = await catchRefusal(
    api.updateCrawl(crawl.id, encodePlan(crawl, createTimestamp())),
  );
  if (!result.refusal) {
    await saveSharedCrawl(context, result.body, markSyncedUnlessEdited);
  } else if (result.refusal.errorCode === 'crawl_not_found') {
    await addRejectedItem(
      database,
      `${crawl.name} is no longer shared. Your changes are still on this phone.`,
    );
    await saveDetachedCrawl(context, crawl.id, 'deleted');
  } else {
    await addRejectedItem(
      database,
      `Your changes to ${crawl.name} couldn't be shared.`,
    );
    await updateCrawl(database, crawl.id, markSyncedUnlessEdited);
    context.onDataChanged(['Crawl']);
  }
}

export const pushCrawl: SyncStep = async context => {
  const crawls = await listUnsyncedCrawls(context.database);
  const crawl = crawls.find(({ synced }) => !synced);
  if (!crawl) {
    return { hasMore: false };
  }
  if (crawl.deletedAt === null) {
    await pushPlan(context, crawl);
  } else {
    await pushDeletion(context, crawl);
  }
  return { hasMore: true };
};

export const pushOwnerStop: SyncStep = async context => {
  const { api, database, createTimestamp, onDataChanged } = context;
  const crawls = await listUnsyncedCrawls(database);
  // The server knows a stop only once the plan that holds it is uploaded.
  const crawl = crawls.find(({ synced }) => synced);
  if (!crawl) {
    return { hasMore: false };
  }
  // A refusal means that the crawl or the stop is gone, which the next pull shows.
  await catchRefusal(
    api.updateCrawlProgress(crawl.id, {
      ownerStopId: crawl.ownerStopId,
      updatedAt: crawl.ownerStopReachedAt,
      sentAt: createTimestamp(),
    }),
  );
  await updateCrawl(database, crawl.id, storedCrawl => ({
    ...storedCrawl,
    progressSynced: storedCrawl.ownerStopId === crawl.ownerStopId,
  }));
  onDataChanged(['Crawl']);
  return { hasMore: true };
};

export const pullCrawls: SyncStep = async (context, mode) => {
  if (mode === 'push') {
    return { hasMore: false };
  }
  const { crawls: sharedCrawls } = await context.api.listCrawls();
  for (const sharedCrawl of sharedCrawls) {
    await saveSharedCrawl(context, sharedCrawl);
  }
  const sharedIds = new Set(sharedCrawls.map(crawl => crawl.id));
  for (const crawl of await listCrawls(context.database)) {
    if (crawl.shareCode !== null && !sharedIds.has(crawl.id)) {
      // The crawl's own 404 says whether it was deleted or left.
      await refreshCrawl(context, crawl.id);
    }
  }
  return { hasMore: false };
};
