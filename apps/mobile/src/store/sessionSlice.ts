import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '../api/errors';
import type { Account, Credentials } from '../storage/session';
import type { AppThunk } from './types';

type SignOutCause = 'tokenRefused' | 'accountDeleted';

interface SessionState {
  account: Account | null;
  /** Null unless the server, not the user, ended the last session. */
  signOutCause: SignOutCause | null;
}

const initialState: SessionState = { account: null, signOutCause: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Account | null>) {
      state.account = action.payload;
      state.signOutCause = null;
    },
    sessionExpired(state, action: PayloadAction<SignOutCause>) {
      state.signOutCause = action.payload;
    },
  },
  selectors: {
    selectSession: state => state.account,
    selectSignOutCause: state => state.signOutCause,
  },
});

const { sessionExpired } = sessionSlice.actions;
export const { sessionChanged } = sessionSlice.actions;
export const { selectSession, selectSignOutCause } = sessionSlice.selectors;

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

/** Handles a 401. */
export function expireSession(error: AppError): AppThunk<Promise<void>> {
  return async dispatch => {
    // A refused token that stays in the keychain is refused again at the next launch.
    await Promise.allSettled([dispatch(endSession())]);
    const isDeleted = error.errorCode === 'account_deleted';
    dispatch(sessionExpired(isDeleted ? 'accountDeleted' : 'tokenRefused'));
  };
}
