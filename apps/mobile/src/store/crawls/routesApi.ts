import type { AppError } from '../../api/errors';
import { getElement } from '../../domain/arrays';
import {
  listLegEndpoints,
  type Leg,
  type LegsByKey,
} from '../../domain/crawls/leg';
import type { DistanceMatrix } from '../../domain/crawls/localSearch';
import type { Coordinate } from '../../domain/geo';
import { getSurroundingArea } from '../../domain/pubs/nearby';
import { listLegs, saveLegs } from '../../storage/crawls/legRepository';
import { isAreaFetched } from '../../storage/pubs/areaCache';
import { baseApi, createQueryFn } from '../baseApi';
import { pubsApi } from '../pubs/pubsApi';

function listLegKeys(waypoints: Coordinate[]): string[] {
  return listLegEndpoints(waypoints).map(({ key }) => key);
}

/** Invalidating this, or any change to a crawl, repeats the requests that a weak signal failed. */
export const FAILED_DOWNLOAD_TAG = {
  type: 'Crawl',
  id: 'failedDownload',
} as const;

function provideRetryTags(_result: unknown, error: AppError | undefined) {
  return error ? [FAILED_DOWNLOAD_TAG] : [];
}

const routesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSavedLegs: build.query<LegsByKey, Coordinate[]>({
      queryFn: createQueryFn((waypoints, { database }) =>
        listLegs(database, listLegKeys(waypoints)),
      ),
      providesTags: ['Leg'],
    }),
    /** Saves any missing legs. Estimates are left missing, in case the server has a route later. */
    downloadLegs: build.query<void, Coordinate[]>({
      queryFn: createQueryFn(
        async (waypoints, { api, database, createTimestamp }, { dispatch }) => {
          const keys = listLegKeys(waypoints);
          const savedLegs = await listLegs(database, keys);
          if (keys.every(key => key in savedLegs)) {
            return;
          }
          const { legs } = await api.getRoute(waypoints);
          const routedLegs = keys
            .map((key, index) => ({ key, leg: getElement(legs, index) }))
            .filter(({ leg }) => !leg.isEstimate);
          await saveLegs(database, routedLegs, createTimestamp());
          dispatch(baseApi.util.invalidateTags(['Leg']));
        },
      ),
      providesTags: provideRetryTags,
    }),
    /** Caches the pubs around each waypoint, so that a stop can be replaced offline. */
    downloadSurroundings: build.query<void, Coordinate[]>({
      queryFn: createQueryFn(async (waypoints, { database }, { dispatch }) => {
        for (const waypoint of waypoints) {
          const area = getSurroundingArea(waypoint);
          // Requiring half the radius lets one download serve neighbouring stops.
          if (
            !(await isAreaFetched(database, {
              ...area,
              radiusM: area.radiusM / 2,
            }))
          ) {
            await dispatch(
              pubsApi.endpoints.fetchAreaPubs.initiate(
                { area, filters: [] },
                { subscribe: false },
              ),
            ).unwrap();
          }
        }
      }),
      providesTags: provideRetryTags,
    }),
    /** A route from the user's position, which is never written to storage. */
    getLiveLeg: build.query<Leg, { from: Coordinate; to: Coordinate }>({
      queryFn: createQueryFn(async ({ from, to }, { api }) => {
        const { legs } = await api.getRoute([from, to]);
        return getElement(legs, 0);
      }),
      providesTags: provideRetryTags,
    }),
    getWalkingMatrix: build.query<
      { distancesM: DistanceMatrix; isEstimate: boolean },
      Coordinate[]
    >({
      queryFn: createQueryFn((waypoints, { api }) =>
        api.getRouteMatrix(waypoints),
      ),
    }),
  }),
});

export const {
  useListSavedLegsQuery,
  useDownloadLegsQuery,
  useDownloadSurroundingsQuery,
  useGetLiveLegQuery,
  useLazyGetWalkingMatrixQuery,
} = routesApi;
