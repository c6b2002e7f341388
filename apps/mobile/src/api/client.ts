import axios from 'axios';
import type { z } from 'zod';

import type { HttpService } from '../services/http';
import { classifyError, MalformedResponseError, type AppError } from './errors';
import type {
  ApiPath,
  HttpMethod,
  MatchesResponse,
  QueryParameters,
  RequestBody,
} from './routeTypes';

/** Short, because a weak signal looks online. */
const REQUEST_TIMEOUT_MS = 6000;

export interface ClientOptions {
  http: HttpService;
  getToken: () => string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized: (error: AppError) => Promise<void>;
}

interface RequestOptions<
  Method extends HttpMethod,
  Path extends ApiPath,
  Body,
> {
  schema: z.ZodType<Body> & MatchesResponse<Method, Path, Body>;
  /** Replaces the placeholder in the path. */
  pathParameter?: string;
  params?: QueryParameters<Path>;
  data?: RequestBody<Method, Path>;
  timeout?: number;
  /** False exempts the request from `abortRequests`. */
  isAbortable?: boolean;
  /** Replaces the session's token. */
  token?: string | null;
}

/** Slashes are kept, because a pub id such as `node/123` spans two path segments. */
function buildUrl(path: ApiPath, pathParameter: string): string {
  const segments = pathParameter.split('/').map(encodeURIComponent);
  return path.replace(/{\w+}/, segments.join('/'));
}

export function createClient({
  http,
  getToken,
  onUnauthorized,
}: ClientOptions) {
  const client = axios.create({
    baseURL: http.apiUrl,
    adapter: http.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Sends a list as `filters=a&filters=b`, without brackets.
    paramsSerializer: { indexes: null },
  });
  let abortController = new AbortController();

  /** Makes every request in flight reject. */
  function abortRequests() {
    abortController.abort();
    abortController = new AbortController();
  }

  async function sendRequest<
    Method extends HttpMethod,
    Path extends ApiPath,
    Body,
  >(
    method: Method,
    path: Path,
    {
      schema,
      pathParameter = '',
      token = getToken(),
      isAbortable = true,
      ...config
    }: RequestOptions<Method, Path, Body>,
  ): Promise<Body> {
    try {
      const response = await client.request<unknown>({
        ...config,
        method,
        url: buildUrl(path, pathParameter),
        signal: isAbortable ? abortController.signal : undefined,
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
      const appError = classifyError(error);
      if (isCurrentToken && appError.kind === 'unauthorized') {
        await onUnauthorized(appError);
      }
      throw error;
    }
  }

  return { sendRequest, abortRequests };
}

export type SendRequest = ReturnType<typeof createClient>['sendRequest'];
