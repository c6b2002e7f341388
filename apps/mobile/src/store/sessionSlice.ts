import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, Credentials } from '../storage/session';
import type { AppThunk } from './types';

interface SessionState {
  account: Account | null;
}

const initialState: SessionState = { account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Account | null>) {
      state.account = action.payload;
    },
  },
  selectors: { selectSession: state => state.account },
});

export const { sessionChanged } = sessionSlice.actions;
export const { selectSession } = sessionSlice.selectors;

export function startSession(
  credentials: Credentials,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessionStore, syncEngine }) => {
    await sessionStore.saveCredentials(credentials);
    dispatch(sessionChanged(credentials.account));
    syncEngine.requestSync('pushAndPull');
  };
}

/** Signs out on this phone only. Local data is kept. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessionStore }) => {
    dispatch(sessionChanged(null));
    await sessionStore.removeToken();
  };
}
