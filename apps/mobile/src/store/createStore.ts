import { configureStore } from '@reduxjs/toolkit';

import { createApi } from '../api/api';
import { getNextTimestamp } from '../domain/timestamps';
import { createDatabase } from '../storage/database';
import { createDocumentStore } from '../storage/documents';
import { SessionStore } from '../storage/session';
import { SyncEngine } from '../sync/syncEngine';
import { baseApi } from './baseApi';
import type { Dependencies, StoreServices } from './dependencies';
import { rootReducer } from './rootReducer';
import { expireSession } from './sessionSlice';
import { createOutboxMiddleware } from './sync/outboxMiddleware';
import { syncActivityChanged } from './sync/syncSlice';
import type { AppDispatch } from './types';

function createDependencies(
  services: StoreServices,
  getDispatch: () => AppDispatch,
): Dependencies {
  const database = createDatabase(services.sqlite);
  const documents = createDocumentStore(services.keyValueStore);
  const sessionStore = new SessionStore(services.keychain, documents);
  const createTimestamp = (previousTimestamp?: string) =>
    getNextTimestamp(services.clock.getNow(), previousTimestamp);
  const api = createApi({
    http: services.http,
    getToken: () => sessionStore.token,
    onUnauthorized: error => getDispatch()(expireSession(error)),
  });
  const syncEngine = new SyncEngine(
    {
      api,
      database,
      documents,
      createTimestamp,
      isSignedIn: () => sessionStore.token !== null,
      onDataChanged: recordTypes =>
        getDispatch()(baseApi.util.invalidateTags([...recordTypes, 'Sync'])),
    },
    activity => getDispatch()(syncActivityChanged(activity)),
  );
  return {
    api,
    database,
    documents,
    services,
    sessionStore,
    syncEngine,
    createTimestamp,
  };
}

/** Touches neither storage nor the network. `startApp` does that. */
export function createStore(services: StoreServices) {
  const dependencies = createDependencies(
    services,
    (): AppDispatch => store.dispatch,
  );
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks would walk every cached pub on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createOutboxMiddleware(dependencies.syncEngine))
        .concat(baseApi.middleware),
    // The default waits for an animation frame, which adds a frame to every local read.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
