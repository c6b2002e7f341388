import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../services/subscription';
import { baseApi } from './baseApi';
import type { AppThunk } from './types';

export const deviceSlice = createSlice({
  name: 'device',
  // Assumed online until the first report, so that a launch shows no offline label.
  initialState: { isOnline: true, isInForeground: true },
  reducers: {
    onlineStateChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundStateChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsInForeground: state => state.isInForeground,
  },
});

const { onlineStateChanged, foregroundStateChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsInForeground } = deviceSlice.selectors;

/** Tracks connectivity and the foreground state, and syncs when either returns. */
export function watchDeviceState(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services, syncEngine }) => {
    const stopWatchingOnlineState = services.connectivity.watchOnlineState(
      isOnline => {
        const hasReconnected = isOnline && !selectIsOnline(getState());
        dispatch(onlineStateChanged(isOnline));
        if (hasReconnected) {
          dispatch(baseApi.util.invalidateTags(['PubList']));
        }
        syncEngine.setEnabled(isOnline);
      },
    );
    const stopWatchingForegroundState =
      services.appLifecycle.watchForegroundState(isInForeground => {
        dispatch(foregroundStateChanged(isInForeground));
        if (isInForeground) {
          syncEngine.requestSync('pushAndPull');
        }
      });
    return () => {
      stopWatchingOnlineState();
      stopWatchingForegroundState();
      syncEngine.setEnabled(false);
    };
  };
}
