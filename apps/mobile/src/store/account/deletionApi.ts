import { baseApi, createQueryFn } from '../baseApi';
import { clearLocalData, resetQueryCacheOnSuccess } from './localData';
import { revokeToken } from './signInApi';

export const deletionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Local data is kept unless the server confirms the deletion. */
    deleteAccount: build.mutation<void, void>({
      queryFn: createQueryFn(async (_, { api }, { dispatch }) => {
        await api.deleteAccount();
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
