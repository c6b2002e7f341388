import type { Coordinate } from '../domain/geo';
import { pubSchema } from '../domain/pubs/pub';
import type { SendRequest } from './client';
import type { QueryParameters, RequestBody } from './routeTypes';
import {
  matrixSchema,
  pubListSchema,
  rankingSchema,
  routeSchema,
  searchResultsSchema,
} from './schemas';

function encodeWaypoints(waypoints: readonly Coordinate[]) {
  return {
    waypoints: waypoints
      .map(({ lat, lon }) => `${lat.toFixed(6)},${lon.toFixed(6)}`)
      .join(';'),
  };
}

export function createPubRoutes(sendRequest: SendRequest) {
  return {
    listPubs: (params: QueryParameters<'/pubs'>, signal?: AbortSignal) =>
      sendRequest('get', '/pubs', {
        params,
        signal,
        schema: pubListSchema,
      }),
    getPub: (pubId: string, signal?: AbortSignal) =>
      sendRequest('get', '/pubs/{pub_id}', {
        pathParameter: pubId,
        signal,
        schema: pubSchema,
      }),
    search: (params: QueryParameters<'/search'>, signal?: AbortSignal) =>
      sendRequest('get', '/search', {
        params,
        signal,
        schema: searchResultsSchema,
      }),
    listTrending: (
      params: QueryParameters<'/trending'>,
      signal?: AbortSignal,
    ) =>
      sendRequest('get', '/trending', {
        params,
        signal,
        schema: rankingSchema,
      }),
    listGems: (params: QueryParameters<'/gems'>, signal?: AbortSignal) =>
      sendRequest('get', '/gems', { params, signal, schema: rankingSchema }),
    listPopular: (params: QueryParameters<'/popular'>, signal?: AbortSignal) =>
      sendRequest('get', '/popular', { params, signal, schema: rankingSchema }),
    getRoute: (waypoints: readonly Coordinate[], signal?: AbortSignal) =>
      sendRequest('get', '/route', {
        params: encodeWaypoints(waypoints),
        signal,
        schema: routeSchema,
      }),
    getRouteMatrix: (waypoints: readonly Coordinate[], signal?: AbortSignal) =>
      sendRequest('get', '/route/matrix', {
        params: encodeWaypoints(waypoints),
        signal,
        schema: matrixSchema,
      }),
    reportQuiz: (
      pubId: string,
      data: RequestBody<'post', '/pubs/{pub_id}/quiz-report'>,
    ) =>
      sendRequest('post', '/pubs/{pub_id}/quiz-report', {
        pathParameter: pubId,
        data,
        schema: pubSchema,
      }),
    reportFeature: (
      pubId: string,
      data: RequestBody<'put', '/pubs/{pub_id}/feature-report'>,
    ) =>
      sendRequest('put', '/pubs/{pub_id}/feature-report', {
        pathParameter: pubId,
        data,
        schema: pubSchema,
      }),
  };
}
