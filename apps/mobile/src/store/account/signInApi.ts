import type { Api } from '../../api/api';
import { classifyError } from '../../api/errors';
import { accountDocument } from '../../storage/session';
import { baseApi, createQueryFn } from '../baseApi';
import { endSession, startSession } from '../sessionSlice';
import { clearLocalData, resetQueryCacheOnSuccess } from './localData';

type SignInResult =
  { status: 'signedIn' } | { status: 'otherAccount'; previousEmail: string };

/** Does not wait for the server, so that signing out works offline. */
export function revokeToken(api: Api, token: string | null | undefined): void {
  if (token) {
    api.signOut(token).catch((error: unknown) => {
      console.info('Token discarded but not revoked', classifyError(error));
    });
  }
}

export const signInApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, string>({
      queryFn: createQueryFn((email, { api }) => api.requestCode({ email })),
    }),
    verifyCode: build.mutation<SignInResult, { email: string; code: string }>({
      queryFn: createQueryFn(
        async (
          body,
          { api, documents, sessionStore },
          { dispatch },
        ): Promise<SignInResult> => {
          const { token, userId } = await api.verifyCode(body);
          const email = body.email.trim().toLowerCase();
          const credentials = { token, account: { userId, email } };
          const dataOwner = await documents.read(accountDocument);
          if (dataOwner !== null && dataOwner.userId !== userId) {
            sessionStore.pendingCredentials = credentials;
            return { status: 'otherAccount', previousEmail: dataOwner.email };
          }
          await dispatch(startSession(credentials));
          return { status: 'signedIn' };
        },
      ),
    }),
    /** Removes the previous account's data and completes the pending sign-in. */
    switchAccount: build.mutation<void, void>({
      queryFn: createQueryFn(async (_, { sessionStore }, { dispatch }) => {
        const credentials = sessionStore.pendingCredentials;
        if (credentials === null) {
          throw new Error('switchAccount requires a pending sign-in');
        }
        await dispatch(clearLocalData({ skipsOnboarding: true }));
        await dispatch(startSession(credentials));
      }),
      onQueryStarted: resetQueryCacheOnSuccess,
    }),
    cancelSignIn: build.mutation<void, void>({
      queryFn: createQueryFn((_, { api, sessionStore }) => {
        revokeToken(api, sessionStore.pendingCredentials?.token);
        sessionStore.pendingCredentials = null;
      }),
    }),
    signOut: build.mutation<void, void>({
      queryFn: createQueryFn(async (_, { api, sessionStore }, { dispatch }) => {
        revokeToken(api, sessionStore.token);
        await dispatch(endSession());
      }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSwitchAccountMutation,
  useCancelSignInMutation,
  useSignOutMutation,
} = signInApi;
