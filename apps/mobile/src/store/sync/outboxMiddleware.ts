import { createListenerMiddleware } from '@reduxjs/toolkit';

import type { SyncEngine } from '../../sync/syncEngine';
import { baseApi } from '../baseApi';

/** Uploads after every successful mutation, so that no feature has to request it. */
export function createOutboxMiddleware(syncEngine: SyncEngine) {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    type: `${baseApi.reducerPath}/executeMutation/fulfilled`,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Sync']));
      syncEngine.requestSync('push');
    },
  });
  return listeners.middleware;
}
