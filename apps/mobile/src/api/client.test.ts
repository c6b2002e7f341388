import axios from 'axios';

import { createFakeApi } from '../../dev/fakeApi/fakeApi';
import { FaultyHttp } from '../../dev/fakeApi/faultyHttp';
import { settleResponse } from '../../dev/fakeApi/responses';
import { FakeApiError } from '../../dev/fakeApi/route';
import { createStandInClock } from '../../dev/standIns/deviceState';
import { LEEDS } from '../../testing/pubFactory';
import { createApi, type Api } from './api';
import { classifyError } from './errors';

function createTestApi() {
  const fakeApi = createFakeApi({ clock: createStandInClock() });
  const adapter = jest.spyOn(fakeApi.http, 'adapter');
  const http = new FaultyHttp(fakeApi.http);
  const getToken = jest.fn<string | null, []>(() => 'token-1');
  const onUnauthorized = jest.fn();
  const api = createApi({ http, getToken, onUnauthorized });
  return { api, adapter, http, getToken, onUnauthorized };
}

describe('requests', () => {
  it.each([
    ['token-1', 'Bearer token-1'],
    [null, undefined],
  ])(
    'with the token %s have the Authorization header %s',
    async (token, expected) => {
      const { api, adapter, getToken } = createTestApi();
      getToken.mockReturnValue(token);

      await api.getPub('node/1');

      expect(adapter.mock.lastCall?.[0].headers.Authorization).toBe(expected);
    },
  );

  it('time out after 6 seconds', async () => {
    const { api, adapter } = createTestApi();

    await api.getPub('node/1');

    expect(adapter.mock.lastCall?.[0].timeout).toBe(6000);
  });

  it.each<[string, (api: Api) => Promise<unknown>]>([
    ['/pubs/node/1', api => api.getPub('node/1')],
    ['/crawls/A%3FB%23C', api => api.previewCrawl('A?B#C')],
    ['/search?q=Fox+%26+100%25', api => api.search({ q: 'Fox & 100%' })],
    [
      '/pubs?lat=53&lon=-1&filters=quiz&filters=food',
      api => api.listPubs({ lat: 53, lon: -1, filters: ['quiz', 'food'] }),
    ],
  ])('encode %s', async (expectedPath, sendRequest) => {
    const { api, adapter, http } = createTestApi();

    await Promise.allSettled([sendRequest(api)]);

    expect(axios.getUri(adapter.mock.lastCall?.[0])).toBe(
      http.apiUrl + expectedPath,
    );
  });
});

describe('failures', () => {
  it.each([
    ['droppedRequest', 'network'],
    ['timeout', 'network'],
    ['captivePortal', 'network'],
    ['malformedBody', 'server'],
    ['serverError', 'server'],
    [new FakeApiError(401, 'unauthorized'), 'unauthorized'],
    [new FakeApiError(404, 'not_found'), 'notFound'],
    [new FakeApiError(422, 'validation_failed'), 'rejected'],
    [new FakeApiError(429, 'rate_limited'), 'rateLimited'],
  ] as const)('%s has the kind %s', async (failure, kind) => {
    const { api, http } = createTestApi();
    http.setFailure(failure);

    const error = await api.listPubs(LEEDS).catch(classifyError);

    expect(error).toMatchObject({ kind });
  });

  it('carry the error code and Retry-After', async () => {
    const { api, http } = createTestApi();
    http.setFailure(new FakeApiError(429, 'rate_limited'));

    const error = await api.listPubs(LEEDS).catch(classifyError);

    expect(error).toMatchObject({
      errorCode: 'rate_limited',
      retryAfterS: 120,
    });
  });

  it('include valid JSON of the wrong shape', async () => {
    const { api, adapter } = createTestApi();
    adapter.mockImplementation(async config =>
      settleResponse(config, 200, '{"pubs":[{"id":7}]}'),
    );

    const error = await api.listPubs(LEEDS).catch(classifyError);

    expect(error).toMatchObject({ kind: 'server' });
  });

  it.each([401, 403, 404])(
    "treat a captive portal's %i page as no connection",
    async status => {
      const { api, adapter } = createTestApi();
      adapter.mockImplementation(async config =>
        settleResponse(config, status, '<h1>Log in</h1>', {
          'content-type': 'text/html',
        }),
      );

      const error = await api.listCrawls().catch(classifyError);

      expect(error).toMatchObject({ kind: 'network' });
    },
  );
});

describe('onUnauthorized', () => {
  it('is called when the current token is refused', async () => {
    const { api, onUnauthorized } = createTestApi();

    await Promise.allSettled([api.listCrawls()]);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('is not called for a token that has since been replaced', async () => {
    const { api, getToken, onUnauthorized } = createTestApi();

    const request = api.listCrawls();
    getToken.mockReturnValue('token-2');
    await Promise.allSettled([request]);

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
