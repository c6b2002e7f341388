import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { Coordinate } from '../domain/geo';
import {
  useSearchCacheQuery,
  useSearchServerQuery,
} from '../store/pubs/searchApi';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';

const DEBOUNCE_DELAY_MS = 200;

/** The server's results for `query`, or the cache's until the server has answered. */
export function usePubSearch(query: string, origin: Coordinate | null) {
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  // A position update must not repeat the search and reorder the results.
  const [initialOrigin] = useState(origin);
  const request = { query: debouncedQuery, origin: initialOrigin };
  const cache = useSearchCacheQuery(request);
  const server = useSearchServerQuery(isOnline ? request : skipToken);

  // Places are not cached, so the previous query's stay on screen during a request.
  const placeResults = server.isFetching ? server.data : server.currentData;

  return {
    places: placeResults?.places ?? [],
    pubs: server.currentData?.pubs ?? cache.data ?? [],
    isSearching:
      query !== debouncedQuery || server.isFetching || cache.isFetching,
    hasFailed: server.isError,
    retrySearch: server.refetch,
  };
}
