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
    listPubs: (params: QueryParameters<'/pubs'>) =>
      sendRequest('get', '/pubs', { params, schema: pubListSchema }),
    getPub: (pubId: string) =>
      sendRequest('get', '/pubs/{pub_id}', {
        pathParameter: pubId,
        schema: pubSchema,
      }),
    search: (params: QueryParameters<'/search'>) =>
      sendRequest('get', '/search', { params, schema: searchResultsSchema }),
    listTrending: (params: QueryParameters<'/trending'>) =>
      sendRequest('get', '/trending', { params, schema: rankingSchema }),
    listGems: (params: QueryParameters<'/gems'>) =>
      sendRequest('get', '/gems', { params, schema: rankingSchema }),
    listPopular: (params: QueryParameters<'/popular'>) =>
      sendRequest('get', '/popular', { params, schema: rankingSchema }),
    getRoute: (waypoints: readonly Coordinate[]) =>
      sendRequest('get', '/route', {
        params: encodeWaypoints(waypoints),
        schema: routeSchema,
      }),
    getRouteMatrix: (waypoints: readonly Coordinate[]) =>
      sendRequest('get', '/route/matrix', {
        params: encodeWaypoints(waypoints),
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
