import { deletionRequestDocument } from '../../storage/deletionRequest';
import { baseApi, createQueryFn } from '../baseApi';
import type { Dependencies } from '../dependencies';
import { clearLocalData, resetQueryCacheOnSuccess } from './localData';
import { revokeToken } from './signInApi';

/** Records the request first, in case the response is lost or the app is closed. */
async function requestAccountDeletion({
  api,
  documents,
  syncEngine,
  createTimestamp,
}: Dependencies) {
  // Proves that the token is still valid, so that a later 401 implies the deletion.
  await api.listCrawls();
  // A full disk must not prevent the deletion.
  await Promise.allSettled([
    documents.update(deletionRequestDocument, () => createTimestamp()),
  ]);
  try {
    await api.deleteAccount();
  } catch (error) {
    // The sync gets a 401 if the server did delete the account.
    syncEngine.requestSync('pushAndPull');
    throw error;
  }
}

export const deletionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Local data is kept unless the server confirms the deletion. */
    deleteAccount: build.mutation<void, void>({
      queryFn: createQueryFn(async (_, dependencies, { dispatch }) => {
        await requestAccountDeletion(dependencies);
        await dispatch(clearLocalData());
      }),
      onQueryStarted: resetQueryCacheOnSuccess,
    }),
    clearLocalData: build.mutation<void, void>({
      queryFn: createQueryFn(async (_, { api, sessionStore }, { dispatch }) => {
        revokeToken(api, sessionStore.token);
        await dispatch(clearLocalData());
      }),
      onQueryStarted: resetQueryCacheOnSuccess,
    }),
  }),
});

export const { useDeleteAccountMutation, useClearLocalDataMutation } =
  deletionApi;
