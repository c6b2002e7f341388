import type { SendRequest } from './client';
import type { RequestBody } from './routeTypes';
import {
  drinkSyncPageSchema,
  emptyBodySchema,
  markSyncPageSchema,
  signInSchema,
} from './schemas';

/** For routes that wait for a mail server or carry hundreds of records. */
const SLOW_REQUEST_TIMEOUT_MS = 15_000;

export function createAccountRoutes(sendRequest: SendRequest) {
  return {
    requestCode: (data: RequestBody<'post', '/auth/code'>) =>
      sendRequest('post', '/auth/code', {
        data,
        timeout: SLOW_REQUEST_TIMEOUT_MS,
        schema: emptyBodySchema,
      }),
    verifyCode: (data: RequestBody<'post', '/auth/verify'>) =>
      sendRequest('post', '/auth/verify', { data, schema: signInSchema }),
    signOut: (token: string) =>
      sendRequest('post', '/auth/sign-out', {
        token,
        isAbortable: false,
        schema: emptyBodySchema,
      }),
    deleteAccount: () =>
      sendRequest('delete', '/account', { schema: emptyBodySchema }),
    syncMarks: (data: RequestBody<'post', '/marks/sync'>) =>
      sendRequest('post', '/marks/sync', {
        data,
        timeout: SLOW_REQUEST_TIMEOUT_MS,
        schema: markSyncPageSchema,
      }),
    syncDrinks: (data: RequestBody<'post', '/drinks/sync'>) =>
      sendRequest('post', '/drinks/sync', {
        data,
        timeout: SLOW_REQUEST_TIMEOUT_MS,
        schema: drinkSyncPageSchema,
      }),
    deleteServerCopy: (collection: 'marks' | 'drinks') =>
      sendRequest('delete', `/${collection}`, { schema: emptyBodySchema }),
  };
}
