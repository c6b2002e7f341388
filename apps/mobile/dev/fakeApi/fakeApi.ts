import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { HttpService } from '../../src/services/http';
import type { SocketService } from '../../src/services/sockets';
import { accountRoutes } from './accountRoutes';
import { crawlRoutes } from './crawlRoutes';
import { createFakeSockets } from './fakeSockets';
import { pubRoutes } from './pubRoutes';
import { settleErrorResponse, settleResponse } from './responses';
import { FakeApiError } from './route';
import { SAMPLE_PUBS } from './sampleData';
import type { FakeState } from './state';
import { syncRoutes } from './syncRoutes';

/** The first match handles a request. */
const ROUTES = [...pubRoutes, ...accountRoutes, ...syncRoutes, ...crawlRoutes];

export interface FakeApi {
  state: FakeState;
  http: HttpService;
  sockets: SocketService;
}

function handleRequest(
  state: FakeState,
  config: InternalAxiosRequestConfig,
): unknown {
  const { method, url = '', params, data, headers } = config;
  const route = ROUTES.find(
    candidate => candidate.method === method && candidate.pattern.test(url),
  );
  if (!route) {
    throw new FakeApiError(404, 'not_found');
  }
  const token = String(headers.Authorization ?? '').replace('Bearer ', '');
  return route.handle({
    state,
    token,
    pathParameter: decodeURIComponent(route.pattern.exec(url)?.[1] ?? ''),
    query: params,
    body: data && JSON.parse(data),
    getUser() {
      const user = state.usersByToken.get(token);
      if (!user) {
        throw new FakeApiError(401, 'unauthorized');
      }
      if (user.isDeleted) {
        throw new FakeApiError(401, 'account_deleted');
      }
      return user;
    },
  });
}

/** An in-memory server for component tests. Several phones can share one. */
export function createFakeApi(
  initialState: Pick<FakeState, 'clock'> & Partial<FakeState>,
): FakeApi {
  const state: FakeState = {
    pubs: SAMPLE_PUBS,
    rankings: {
      trending: { pubs: [], scope: 'nearby' },
      gems: { pubs: [], scope: 'nearby' },
      popular: { pubs: [], scope: 'nearby' },
    },
    signInCodesByEmail: new Map(),
    usersByEmail: new Map(),
    usersByToken: new Map(),
    crawlsByCode: new Map(),
    recordQuota: Infinity,
    revision: 0,
    ...initialState,
  };

  const adapter: AxiosAdapter = async config => {
    try {
      const body = handleRequest(state, config);
      return body === undefined
        ? settleResponse(config, 204, '')
        : settleResponse(config, 200, JSON.stringify(body));
    } catch (error) {
      if (error instanceof FakeApiError) {
        return settleErrorResponse(config, error);
      }
      throw error;
    }
  };

  return {
    state,
    http: { apiUrl: 'https://ginnel.test', adapter },
    sockets: createFakeSockets(state),
  };
}
