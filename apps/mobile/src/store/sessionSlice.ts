import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, Credentials } from '../storage/session';
import type { AppThunk } from './types';

interface SessionState {
  account: Account | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

const initialState: SessionState = { account: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Account | null>) {
      state.account = action.payload;
      state.hasExpired = false;
    },
    sessionExpired(state) {
      state.hasExpired = true;
    },
  },
  selectors: {
    selectSession: state => state.account,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const { sessionChanged } = sessionSlice.actions;
export const { selectSession, selectHasSessionExpired } =
  sessionSlice.selectors;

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

export function expireSession(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(endSession());
    dispatch(sessionSlice.actions.sessionExpired());
  };
}
