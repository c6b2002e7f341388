import type { FeatureFilter } from '../../domain/pubs/filters';
import {
  MAX_LISTED_PUB_COUNT,
  type PubArea,
  type PubCounts,
} from '../../domain/pubs/nearby';
import type { Pub } from '../../domain/pubs/pub';
import {
  evictPubs,
  isAreaFetched,
  saveAreaPubs,
} from '../../storage/pubs/areaCache';
import { listMarkedPubIds } from '../../storage/pubs/marks';
import {
  getPub,
  listPubsInArea,
  savePubs,
  saveRequestedPub,
} from '../../storage/pubs/pubRepository';
import { baseApi, createQueryFn } from '../baseApi';

interface CachedArea {
  /** Nearest first. */
  pubs: Pub[];
  isFetched: boolean;
}

interface AreaRequest {
  area: PubArea;
  filters: FeatureFilter[];
}

/**
 * `get` endpoints read the cache and `fetch` endpoints fill it. A fetch is
 * stamped when it starts, so a late response cannot replace a newer one.
 */
export const pubsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPub: build.query<Pub | null, string>({
      queryFn: createQueryFn((pubId, { database }) => getPub(database, pubId)),
      providesTags: ['Pub'],
    }),

    fetchPub: build.query<Pub, string>({
      queryFn: createQueryFn(
        async (pubId, { api, database, createTimestamp }, { dispatch }) => {
          const requestedAt = createTimestamp();
          const pub = await api.getPub(pubId);
          await saveRequestedPub(database, pubId, pub, requestedAt);
          dispatch(baseApi.util.invalidateTags(['Pub']));
          return pub;
        },
      ),
      providesTags: ['PubList'],
    }),

    getAreaPubs: build.query<CachedArea, PubArea>({
      queryFn: createQueryFn(async (area, { database }) => ({
        isFetched: await isAreaFetched(database, area),
        pubs: await listPubsInArea(database, area),
      })),
      providesTags: ['Pub'],
    }),

    fetchAreaPubs: build.query<PubCounts, AreaRequest>({
      queryFn: createQueryFn(
        async ({ area, filters }, dependencies, { dispatch }) => {
          const { api, database, documents, createTimestamp } = dependencies;
          const requestedAt = createTimestamp();
          const page = await api.listPubs({
            lat: area.lat,
            lon: area.lon,
            radius: area.radiusM,
            includeBars: area.includeBars,
            filters,
            limit: MAX_LISTED_PUB_COUNT,
          });
          if (filters.length === 0) {
            await saveAreaPubs(database, area, page, requestedAt);
          } else {
            await savePubs(database, page.pubs, requestedAt);
          }
          await evictPubs(database, await listMarkedPubIds(documents));
          dispatch(baseApi.util.invalidateTags(['Pub']));
          return {
            totalCount: page.totalCount,
            unknownCount: page.unknownCount,
          };
        },
      ),
      providesTags: ['PubList'],
    }),
  }),
});

export const {
  useGetPubQuery,
  useFetchPubQuery,
  useGetAreaPubsQuery,
  useFetchAreaPubsQuery,
} = pubsApi;
