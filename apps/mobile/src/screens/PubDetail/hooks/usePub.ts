import { skipToken } from '@reduxjs/toolkit/query';

import { classifyError } from '../../../api/errors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFetchPubQuery, useGetPubQuery } from '../../../store/pubs/pubsApi';

/** Reads the cached pub at once and refreshes it from the server. */
export function usePub(pubId: string) {
  const isOnline = useIsOnline();
  const cache = useGetPubQuery(pubId);
  const server = useFetchPubQuery(isOnline ? pubId : skipToken);

  return {
    pub: cache.currentData ?? server.currentData ?? null,
    isLoading: cache.isFetching || server.isFetching,
    isNotFound:
      server.isError && classifyError(server.error).kind === 'notFound',
    refetchPub: server.refetch,
  };
}
