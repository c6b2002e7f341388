import { baseApi, createQueryFn } from '../baseApi';
import { clearLocalData, resetQueryCacheOnSuccess } from './localData';
import { revokeToken } from './signInApi';

export const deletionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Local data is kept unless the server confirms the deletion. */
    deleteAccount: build.mutation<void, void>({
      queryFn: createQueryFn(async (_, { api, syncEngine }, { dispatch }) => {
        try {
          await api.deleteAccount();
        } catch (error) {
          // If only the response was lost, the sync receives `account_deleted`.
          syncEngine.requestSync('pushAndPull');
          throw error;
        }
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
