import type { paths } from './generated/openapi';

export type ApiPath = keyof paths;
export type HttpMethod = 'get' | 'post' | 'put' | 'delete';

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

export type QueryParameters<Path extends ApiPath> = paths[Path]['get'] extends {
  parameters: { query?: infer Query };
}
  ? Query
  : never;

export type RequestBody<
  Method extends HttpMethod,
  Path extends ApiPath,
> = paths[Path][Method] extends { requestBody: JsonContent<infer Body> }
  ? Body
  : never;

/** `void` for a route that answers 204. */
export type ResponseBody<
  Method extends HttpMethod,
  Path extends ApiPath,
> = paths[Path][Method] extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

/** `never`, and so a compile error, unless the route's response is assignable to `Body`. */
export type MatchesResponse<
  Method extends HttpMethod,
  Path extends ApiPath,
  Body,
> = [Extract<ResponseBody<Method, Path>, Body>] extends [never]
  ? never
  : unknown;
