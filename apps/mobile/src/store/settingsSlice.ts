import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { settingsDocument } from '../storage/settings';
import type { AppThunk } from './types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
  selectors: { selectSettings: settings => settings },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

/** Rejects, and changes nothing, when the write fails. */
export function saveSettings(
  changes: Partial<Settings>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { documents }) => {
    await documents.update(settingsDocument, settings => ({
      ...settings,
      ...changes,
    }));
    dispatch(settingsChanged(changes));
  };
}
