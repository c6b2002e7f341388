import { v4 as createUuid } from 'uuid';

import type { Crawl, CrawlWithPubs } from '../../domain/crawls/crawl';
import {
  applyCrawlAction,
  type CrawlAction,
} from '../../domain/crawls/crawlAction';
import {
  createCrawl,
  markCrawlDeleted,
  type CrawlDraft,
} from '../../domain/crawls/lifecycle';
import { RuleError } from '../../domain/ruleError';
import { attachPubs } from '../../storage/crawls/crawlPubs';
import {
  deleteCrawl,
  findActiveCrawl,
  findCrawl,
  listCrawls,
  saveCrawl,
  updateCrawl,
} from '../../storage/crawls/crawlRepository';
import type { Database } from '../../storage/database';
import { baseApi, createQueryFn } from '../baseApi';

interface CrawlChange {
  crawlId: string;
  action: CrawlAction;
}

async function attachPubsUnlessDeleted(
  database: Database,
  crawl: Crawl | null,
): Promise<CrawlWithPubs | null> {
  const crawls = await attachPubs(
    database,
    crawl?.deletedAt === null ? [crawl] : [],
  );
  return crawls.at(0) ?? null;
}

function changeCrawl(
  database: Database,
  { crawlId, action }: CrawlChange,
  now: Date,
): Promise<Crawl> {
  return database.transaction(async transaction => {
    const activeCrawl = await findActiveCrawl(transaction);
    const changedCrawl = await updateCrawl(transaction, crawlId, crawl =>
      applyCrawlAction(crawl, action, now),
    );
    if (changedCrawl?.deletedAt !== null) {
      throw new RuleError('This crawl has been deleted');
    }
    if (
      changedCrawl.state === 'active' &&
      activeCrawl &&
      activeCrawl.id !== crawlId
    ) {
      throw new RuleError(`End ${activeCrawl.name} first`);
    }
    return changedCrawl;
  });
}

/** A shared crawl stays as a tombstone until the server has been told. */
function removeCrawl(
  database: Database,
  crawlId: string,
  now: Date,
): Promise<Crawl | null> {
  return database.transaction(async transaction => {
    const crawl = await findCrawl(transaction, crawlId);
    if (crawl?.shareCode) {
      await saveCrawl(transaction, markCrawlDeleted(crawl, now));
    } else {
      await deleteCrawl(transaction, crawlId);
    }
    return crawl;
  });
}

/** Every pub that a write names must already be stored. */
export const crawlsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCrawls: build.query<CrawlWithPubs[], void>({
      queryFn: createQueryFn(async (_, { database }) =>
        attachPubs(database, await listCrawls(database)),
      ),
      providesTags: ['Crawl', 'Pub'],
    }),
    getCrawl: build.query<CrawlWithPubs | null, string>({
      queryFn: createQueryFn(async (crawlId, { database }) =>
        attachPubsUnlessDeleted(database, await findCrawl(database, crawlId)),
      ),
      providesTags: ['Crawl', 'Pub'],
    }),
    getActiveCrawl: build.query<CrawlWithPubs | null, void>({
      queryFn: createQueryFn(async (_, { database }) =>
        attachPubsUnlessDeleted(database, await findActiveCrawl(database)),
      ),
      providesTags: ['Crawl'],
    }),
    createCrawl: build.mutation<Crawl, CrawlDraft>({
      queryFn: createQueryFn(async (draft, { database, services }) => {
        const crawl = createCrawl(draft, createUuid, services.clock.getNow());
        await saveCrawl(database, crawl);
        return crawl;
      }),
      invalidatesTags: ['Crawl'],
    }),
    changeCrawl: build.mutation<Crawl, CrawlChange>({
      queryFn: createQueryFn((change, { database, services }) =>
        changeCrawl(database, change, services.clock.getNow()),
      ),
      invalidatesTags: ['Crawl'],
    }),
    /** Resolves to the crawl as it was, for `restoreCrawl`. */
    removeCrawl: build.mutation<Crawl | null, string>({
      queryFn: createQueryFn((crawlId, { database, services }) =>
        removeCrawl(database, crawlId, services.clock.getNow()),
      ),
      invalidatesTags: ['Crawl'],
    }),
    restoreCrawl: build.mutation<void, Crawl>({
      queryFn: createQueryFn((crawl, { database }) =>
        saveCrawl(database, crawl),
      ),
      invalidatesTags: ['Crawl'],
    }),
  }),
});

export const {
  useListCrawlsQuery,
  useGetCrawlQuery,
  useGetActiveCrawlQuery,
  useCreateCrawlMutation,
  useChangeCrawlMutation,
  useRemoveCrawlMutation,
  useRestoreCrawlMutation,
} = crawlsApi;
