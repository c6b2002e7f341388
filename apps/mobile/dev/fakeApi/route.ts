import type {
  ApiPath,
  HttpMethod,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from '../../src/api/routeTypes';
import type { FakeState, FakeUser, Schemas } from './state';

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: Schemas['ErrorCode'],
  ) {
    super(`${status} ${errorCode}`);
  }
}

export interface RouteContext<Query = unknown, Body = unknown> {
  state: FakeState;
  pathParameter: string;
  query: Query;
  body: Body;
  /** Empty when the request has none. */
  token: string;
  /** Throws a 401 when the request has no valid token. */
  getUser: () => FakeUser;
}

export interface FakeRoute {
  method: HttpMethod;
  /** Its only group, if any, is the path parameter. */
  pattern: RegExp;
  handle(context: RouteContext): unknown;
}

/** Types `handle` from the generated API types. */
export function defineRoute<Method extends HttpMethod, Path extends ApiPath>(
  method: Method,
  path: Path,
  handle: (
    context: RouteContext<QueryParameters<Path>, RequestBody<Method, Path>>,
  ) => NoInfer<ResponseBody<Method, Path>>,
): FakeRoute {
  const pattern = new RegExp(`^${path.replace(/{\w+}/, '(.+)')}$`);
  return { method, pattern, handle };
}

export function createRandomCode(alphabet: string): string {
  return Array.from(
    { length: 6 },
    () => alphabet[Math.floor(Math.random() * alphabet.length)],
  ).join('');
}
