import type { CrawlPreview } from '../../api/schemas';
import type { Crawl } from '../../domain/crawls/crawl';
import { watchCrawlEvents } from '../../sync/crawlSocket';
import { joinCrawl, refreshCrawl, shareCrawl } from '../../sync/sharedCrawls';
import { baseApi, createQueryFn, getDependencies } from '../baseApi';

const refreshCrawlQueryFn = createQueryFn((crawlId: string, { syncEngine }) =>
  syncEngine.runExclusive(context => refreshCrawl(context, crawlId)),
);

export const sharingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    shareCrawl: build.mutation<Crawl, string>({
      queryFn: createQueryFn((crawlId, { syncEngine }) =>
        syncEngine.runExclusive(context => shareCrawl(context, crawlId)),
      ),
    }),
    previewCrawl: build.query<CrawlPreview, string>({
      queryFn: createQueryFn((shareCode, { api }) =>
        api.previewCrawl(shareCode),
      ),
      keepUnusedDataFor: 0,
    }),
    joinCrawl: build.mutation<Crawl, string>({
      queryFn: createQueryFn((shareCode, { syncEngine }) =>
        syncEngine.runExclusive(context => joinCrawl(context, shareCode)),
      ),
    }),
    refreshCrawl: build.mutation<void, string>({
      queryFn: refreshCrawlQueryFn,
    }),
    /** Keeps the stored crawl up to date. All subscribers share one socket. */
    watchCrawl: build.query<void, string>({
      queryFn: refreshCrawlQueryFn,
      keepUnusedDataFor: 0,
      providesTags: (_result, _error, id) => [{ type: 'LiveCrawl', id }],
      async onCacheEntryAdded(crawlId, lifecycle) {
        const { services, sessionStore } = getDependencies(lifecycle);
        if (sessionStore.token === null) {
          return;
        }
        const stopWatching = watchCrawlEvents(services, {
          crawlId,
          token: sessionStore.token,
          // All the invalidations that arrive during a request cause one further request.
          onStale: () => {
            lifecycle.dispatch(
              baseApi.util.invalidateTags([{ type: 'LiveCrawl', id: crawlId }]),
            );
          },
        });
        await lifecycle.cacheEntryRemoved;
        stopWatching();
      },
    }),
  }),
});

export const {
  useShareCrawlMutation,
  usePreviewCrawlQuery,
  useJoinCrawlMutation,
  useRefreshCrawlMutation,
  useWatchCrawlQuery,
} = sharingApi;
