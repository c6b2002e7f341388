import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { prepareDatabase } from '../storage/database';
import { NewerVersionError } from '../storage/newerVersionError';
import { settingsDocument } from '../storage/settings';
import { sessionChanged } from './sessionSlice';
import { saveSettings, settingsChanged } from './settingsSlice';
import type { AppThunk } from './types';

interface StartupState {
  status: 'loading' | 'ageGate' | 'ready' | 'storageFailed' | 'newerVersion';
}

const initialState: StartupState = { status: 'loading' };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    startupStatusChanged(state, action: PayloadAction<StartupState['status']>) {
      state.status = action.payload;
    },
  },
  selectors: { selectStartupStatus: state => state.status },
});

export const { startupStatusChanged } = startupSlice.actions;
export const { selectStartupStatus } = startupSlice.selectors;

/** Until the user has confirmed their age, this reads the settings and nothing else. */
export function startApp({ confirmsAge = false } = {}): AppThunk<
  Promise<void>
> {
  return async (dispatch, _getState, { database, documents, sessionStore }) => {
    try {
      if (confirmsAge) {
        await dispatch(saveSettings({ ageConfirmed: true }));
      }
      const settings = await documents.read(settingsDocument);
      dispatch(settingsChanged(settings));
      if (!settings.ageConfirmed) {
        dispatch(startupStatusChanged('ageGate'));
        return;
      }
      await prepareDatabase(database);
      dispatch(sessionChanged(await sessionStore.restoreSession()));
      dispatch(startupStatusChanged('ready'));
    } catch (error) {
      console.error('Local storage failed to open', error);
      dispatch(
        startupStatusChanged(
          error instanceof NewerVersionError ? 'newerVersion' : 'storageFailed',
        ),
      );
    }
  };
}
