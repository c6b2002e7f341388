import {
  createListenerMiddleware,
  isAnyOf,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { SyncEngine } from '../sync/syncEngine';
import { baseApi, USER_DATA_TAGS } from './baseApi';
import type { RootState } from './rootReducer';
import type { AppDispatch } from './types';

const { getRunningQueriesThunk, invalidateTags, selectInvalidatedBy } =
  baseApi.util;

function isFulfilledMutation(action: UnknownAction): action is UnknownAction {
  return action.type === `${baseApi.reducerPath}/executeMutation/fulfilled`;
}

export function createWriteListeners(syncEngine: SyncEngine) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();

  listeners.startListening({
    matcher: isFulfilledMutation,
    effect: (_action, { dispatch }) => {
      dispatch(invalidateTags(['Sync']));
      syncEngine.requestSync('push');
    },
  });

  // An invalidation skips a running query, although it may have read its rows before the write.
  listeners.startListening({
    matcher: isAnyOf(isFulfilledMutation, invalidateTags),
    effect: async (action, { dispatch, getOriginalState, getState }) => {
      const tags = invalidateTags.match(action)
        ? action.payload
        : USER_DATA_TAGS;
      const { queries } = getOriginalState().api;
      const skippedQueries = dispatch(getRunningQueriesThunk()).filter(
        query => queries[query.queryCacheKey]?.status === 'pending',
      );
      await Promise.all(
        skippedQueries.map(async query => {
          await query;
          const isStale = selectInvalidatedBy(getState(), tags).some(
            entry => entry.queryCacheKey === query.queryCacheKey,
          );
          if (isStale) {
            query.refetch();
          }
        }),
      );
    },
  });

  return listeners.middleware;
}
