import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { getFeatureFilters, type PubFilter } from '../domain/pubs/filters';
import {
  buildNearbyList,
  MAX_LISTED_PUB_COUNT,
  type NearbyList,
  type PubArea,
} from '../domain/pubs/nearby';
import {
  useFetchAreaPubsQuery,
  useGetAreaPubsQuery,
} from '../store/pubs/pubsApi';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';

const NO_FILTERS: PubFilter[] = [];

export interface NearbyPubs extends NearbyList {
  /** `unavailable` means that nothing is cached and nothing could be fetched. */
  status: 'loading' | 'ready' | 'unavailable';
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
}

/** Filters run on the cache. The server filters only an area too large to cache whole. */
function useAreaFetch(area: PubArea | null, filters: readonly PubFilter[]) {
  const featureFilters = getFeatureFilters(filters);
  const unfiltered = useFetchAreaPubsQuery(
    area ? { area, filters: [] } : skipToken,
  );
  const isCapped =
    (unfiltered.currentData?.totalCount ?? 0) > MAX_LISTED_PUB_COUNT;
  const filtered = useFetchAreaPubsQuery(
    area && isCapped ? { area, filters: featureFilters } : skipToken,
  );
  return {
    serverCounts: filtered.currentData ?? null,
    isRefreshing: unfiltered.isFetching || filtered.isFetching,
    hasRefreshFailed: unfiltered.isError || filtered.isError,
  };
}

/** Lists the cached pubs in `area` at once, nearest first, and refreshes them from the server. */
export function useNearbyPubs(
  area: PubArea | null,
  filters: readonly PubFilter[] = NO_FILTERS,
): NearbyPubs {
  const now = useNow();
  const isOnline = useIsOnline();
  const cache = useGetAreaPubsQuery(area ?? skipToken);
  const cachedArea = cache.currentData;
  const { serverCounts, isRefreshing, hasRefreshFailed } = useAreaFetch(
    isOnline ? area : null,
    filters,
  );

  const list = useMemo(
    () => buildNearbyList(cachedArea?.pubs ?? [], filters, serverCounts, now),
    [cachedArea, filters, serverCounts, now],
  );

  function getStatus(): NearbyPubs['status'] {
    if (list.pubs.length > 0 || cachedArea?.isFetched) {
      return 'ready';
    }
    if (isRefreshing || cache.isFetching) {
      return 'loading';
    }
    return cachedArea?.pubs.length ? 'ready' : 'unavailable';
  }

  return { ...list, status: getStatus(), isRefreshing, hasRefreshFailed };
}
