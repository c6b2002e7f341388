import { v4 as createUuid } from 'uuid';

import { removeCrawl } from './crawlRoutes';
import { createRandomCode, defineRoute, FakeApiError } from './route';
import type { FakeUser } from './state';

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function createUser(email: string): FakeUser {
  return {
    id: createUuid(),
    email,
    isDeleted: false,
    marks: new Map(),
    drinks: new Map(),
    quizPubIds: new Set(),
  };
}

export const accountRoutes = [
  defineRoute('post', '/auth/code', ({ state, body }) => {
    // Without the digit 0, "000000" is always a wrong code.
    state.signInCodesByEmail.set(
      normalizeEmail(body.email),
      createRandomCode('123456789'),
    );
  }),
  defineRoute('post', '/auth/verify', ({ state, body }) => {
    const email = normalizeEmail(body.email);
    if (state.signInCodesByEmail.get(email) !== body.code) {
      throw new FakeApiError(400, 'invalid_code');
    }
    state.signInCodesByEmail.delete(email);
    const user = state.usersByEmail.get(email) ?? createUser(email);
    const token = createUuid();
    state.usersByEmail.set(email, user);
    state.usersByToken.set(token, user);
    return { token, userId: user.id };
  }),
  defineRoute('post', '/auth/sign-out', ({ state, token }) => {
    state.usersByToken.delete(token);
  }),
  defineRoute('delete', '/account', ({ state, token, getUser }) => {
    if (state.usersByToken.get(token)?.isDeleted) {
      return;
    }
    const user = getUser();
    state.usersByEmail.delete(user.email);
    user.isDeleted = true;
    for (const crawl of state.crawlsByCode.values()) {
      crawl.members.delete(user);
      if (crawl.owner === user) {
        removeCrawl(state, crawl);
      }
    }
  }),
];
