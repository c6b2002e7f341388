import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncActivity } from '../../sync/syncEngine';

const initialState: SyncActivity = { isSyncing: false, error: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncActivityChanged: (_activity, action: PayloadAction<SyncActivity>) =>
      action.payload,
  },
  selectors: { selectSyncActivity: activity => activity },
});

export const { syncActivityChanged } = syncSlice.actions;
export const { selectSyncActivity } = syncSlice.selectors;
