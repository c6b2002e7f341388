import type { Dispatch } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../../domain/settings';
import { clearDatabase } from '../../storage/database';
import { settingsDocument } from '../../storage/settings';
import { baseApi } from '../baseApi';
import { localDataCleared } from '../rootReducer';
import { endSession } from '../sessionSlice';
import { startupStatusChanged } from '../startupSlice';
import type { AppThunk } from '../types';

const ONBOARDED_SETTINGS = {
  ...DEFAULT_SETTINGS,
  ageConfirmed: true,
  locationExplained: true,
};

/**
 * Empties the keychain, the exported files, SQLite, AsyncStorage and the Redux slices.
 * The app returns to the age gate unless `skipsOnboarding` is set.
 */
export function clearLocalData({ skipsOnboarding = false } = {}): AppThunk<
  Promise<void>
> {
  return async (dispatch, _getState, dependencies) => {
    const { api, database, documents, services, syncEngine } = dependencies;
    // A keychain failure must not keep the data: `restoreSession` removes a token that has no account.
    await Promise.allSettled([dispatch(endSession())]);
    // A late response would store the searched area or a route in the emptied database.
    api.abortRequests();
    await syncEngine.runExclusive(async () => {
      await services.files.deleteExportFiles();
      await clearDatabase(database);
      // Last, because it records the account that any remaining data belongs to.
      await documents.clear();
    });
    if (skipsOnboarding) {
      await documents.update(settingsDocument, () => ONBOARDED_SETTINGS);
      dispatch(localDataCleared(ONBOARDED_SETTINGS));
    } else {
      dispatch(startupStatusChanged('ageGate'));
      dispatch(localDataCleared(DEFAULT_SETTINGS));
    }
  };
}

/**
 * The `onQueryStarted` of a mutation that clears local data. `resetApiState` aborts
 * running mutations, so it waits until this one has succeeded.
 */
export async function resetQueryCacheOnSuccess(
  _argument: void,
  lifecycle: { dispatch: Dispatch; queryFulfilled: Promise<unknown> },
): Promise<void> {
  const [{ status }] = await Promise.allSettled([lifecycle.queryFulfilled]);
  if (status === 'fulfilled') {
    lifecycle.dispatch(baseApi.util.resetApiState());
  }
}
