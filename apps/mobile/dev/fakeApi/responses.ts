import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FakeApiError } from './route';

/** Throws for an error status, as axios' own adapters do. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: string,
  headers: Record<string, string> = {},
): AxiosResponse {
  const response = { config, status, statusText: '', data, headers };
  if (status >= 400) {
    throw new AxiosError(`status ${status}`, undefined, config, null, response);
  }
  return response;
}

export function settleErrorResponse(
  config: InternalAxiosRequestConfig,
  { status, errorCode, message }: FakeApiError,
): AxiosResponse {
  const body = JSON.stringify({ errorCode, message });
  return settleResponse(
    config,
    status,
    body,
    status === 429 ? { 'retry-after': '120' } : {},
  );
}
