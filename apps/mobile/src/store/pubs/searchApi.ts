import type { Coordinate } from '../../domain/geo';
import type { Place, Pub } from '../../domain/pubs/pub';
import {
  prependRecentSearch,
  type RecentSearch,
} from '../../domain/pubs/search';
import { savePubs, searchCachedPubs } from '../../storage/pubs/pubRepository';
import { recentSearchesDocument } from '../../storage/pubs/recentSearches';
import { baseApi, createQueryFn } from '../baseApi';

interface SearchRequest {
  query: string;
  origin: Coordinate | null;
}

interface SearchResults {
  places: Place[];
  pubs: Pub[];
}

const searchApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchServer: build.query<SearchResults, SearchRequest>({
      queryFn: createQueryFn(
        async ({ query, origin }, { api, database, createTimestamp }) => {
          const requestedAt = createTimestamp();
          const results = await api.search({
            q: query,
            lat: origin?.lat,
            lon: origin?.lon,
          });
          await savePubs(database, results.pubs, requestedAt);
          return results;
        },
      ),
      providesTags: ['PubList'],
    }),

    searchCache: build.query<Pub[], SearchRequest>({
      queryFn: createQueryFn(({ query, origin }, { database }) =>
        searchCachedPubs(database, query, origin),
      ),
      providesTags: ['Pub'],
      keepUnusedDataFor: 0,
    }),

    listRecentSearches: build.query<RecentSearch[], void>({
      queryFn: createQueryFn((_, { documents }) =>
        documents.read(recentSearchesDocument),
      ),
      providesTags: ['RecentSearch'],
    }),

    addRecentSearch: build.mutation<RecentSearch[], RecentSearch>({
      queryFn: createQueryFn((search, { documents }) =>
        documents.update(recentSearchesDocument, searches =>
          prependRecentSearch(searches, search),
        ),
      ),
      invalidatesTags: ['RecentSearch'],
    }),

    clearRecentSearches: build.mutation<RecentSearch[], void>({
      queryFn: createQueryFn((_, { documents }) =>
        documents.update(recentSearchesDocument, () => []),
      ),
      invalidatesTags: ['RecentSearch'],
    }),
  }),
});

export const {
  useSearchServerQuery,
  useSearchCacheQuery,
  useListRecentSearchesQuery,
  useAddRecentSearchMutation,
  useClearRecentSearchesMutation,
} = searchApi;
