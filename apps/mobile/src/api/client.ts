import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import type { HttpService } from '../services/http';
import { classifyError, MalformedResponseError } from './errors';

/** Short, because a weak signal looks online. */
const REQUEST_TIMEOUT_MS = 6000;

export interface ClientOptions {
  http: HttpService;
  getToken: () => string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized: () => Promise<void>;
}

interface RequestOptions<Body> extends AxiosRequestConfig {
  schema: z.ZodType<Body>;
  /** Replaces the session's token. */
  token?: string | null;
}

/** Returns a function that sends a request and resolves to its validated body. */
export function createClient({
  http,
  getToken,
  onUnauthorized,
}: ClientOptions) {
  const client = axios.create({
    baseURL: http.apiUrl,
    adapter: http.adapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  return async function sendRequest<Body>({
    schema,
    token = getToken(),
    ...config
  }: RequestOptions<Body>): Promise<Body> {
    try {
      const response = await client.request<unknown>({
        ...config,
        headers: token === null ? {} : { Authorization: `Bearer ${token}` },
      });
      const body = schema.safeParse(response.data);
      if (!body.success) {
        throw new MalformedResponseError(response, body.error);
      }
      return body.data;
    } catch (error) {
      // A late 401 for an earlier token must not end a newer session.
      const isCurrentToken = token !== null && token === getToken();
      if (isCurrentToken && classifyError(error).kind === 'unauthorized') {
        await onUnauthorized();
      }
      throw error;
    }
  };
}
