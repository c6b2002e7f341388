import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Settings } from '../domain/settings';
import { baseApi } from './baseApi';
import { deviceSlice } from './deviceSlice';
import { discoverSlice } from './pubs/discoverSlice';
import { positionSlice } from './pubs/positionSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { startupSlice } from './startupSlice';
import { syncSlice } from './sync/syncSlice';

const combinedReducer = combineSlices(
  baseApi,
  deviceSlice,
  discoverSlice,
  positionSlice,
  sessionSlice,
  settingsSlice,
  startupSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Resets every slice that can hold the user's data. The payload is the new settings. */
export const localDataCleared = createAction<Settings>('localDataCleared');

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && localDataCleared.match(action)) {
    // RTK Query resets its own state, with `resetApiState`.
    const { api, device, startup } = state;
    return combinedReducer(
      { api, device, startup, settings: action.payload },
      action,
    );
  }
  return combinedReducer(state, action);
}
