import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { HttpService } from '../../src/services/http';
import { settleErrorResponse, settleResponse } from './responses';
import { FakeApiError } from './route';

export type Failure =
  | 'droppedRequest'
  /** The server handles the request, but the app gets a network error. */
  | 'droppedResponse'
  | 'timeout'
  | 'captivePortal'
  | 'malformedBody'
  | 'serverError'
  | FakeApiError;

interface RecordedRequest {
  /** The method and the path, such as `POST /drinks/sync`. */
  route: string;
  query: unknown;
  body: unknown;
}

async function failRequest(
  failure: Failure,
  config: InternalAxiosRequestConfig,
  adapter: AxiosAdapter,
) {
  switch (failure) {
    case 'droppedRequest':
      throw new AxiosError('request dropped', AxiosError.ERR_NETWORK);
    case 'droppedResponse':
      await Promise.allSettled([adapter(config)]);
      throw new AxiosError('response dropped', AxiosError.ERR_NETWORK);
    case 'timeout':
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
    case 'captivePortal':
      return settleResponse(config, 200, '<h1>Free Wi-Fi</h1>', {
        'content-type': 'text/html',
      });
    case 'malformedBody':
      return settleResponse(config, 200, '{"pubs":[{"id":');
    case 'serverError':
      return settleErrorResponse(
        config,
        new FakeApiError(503, 'service_unavailable'),
      );
    default:
      return settleErrorResponse(config, failure);
  }
}

/** Wraps one phone's HTTP service to record its requests and inject faults. */
export class FaultyHttp implements HttpService {
  readonly apiUrl: string;
  readonly requests: RecordedRequest[] = [];
  private fault: { failure: Failure; routePattern: RegExp } | null = null;
  private interceptor: {
    run: () => Promise<unknown>;
    routePattern: RegExp;
  } | null = null;

  constructor(private readonly http: HttpService) {
    this.apiUrl = http.apiUrl;
  }

  /** Fails every request whose route matches, until `clearFailure` is called. */
  setFailure(failure: Failure, routePattern = /./): void {
    this.fault = { failure, routePattern };
  }

  clearFailure(): void {
    this.fault = null;
  }

  /** Holds back the next matching response until `run` has finished. */
  delayNextResponse(routePattern: RegExp, run: () => Promise<unknown>): void {
    this.interceptor = { run, routePattern };
  }

  readonly adapter: AxiosAdapter = async config => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body: unknown = config.data && JSON.parse(config.data);
    this.requests.push({ route, query: config.params, body });
    if (this.fault?.routePattern.test(route)) {
      return failRequest(this.fault.failure, config, this.http.adapter);
    }
    const response = await this.http.adapter(config);
    if (this.interceptor?.routePattern.test(route)) {
      const { run } = this.interceptor;
      this.interceptor = null;
      await run();
    }
    return response;
  };
}
