import type { SendRequest } from './client';
import type { RequestBody } from './routeTypes';
import {
  crawlListSchema,
  crawlPreviewSchema,
  emptyBodySchema,
  sharedCrawlSchema,
} from './schemas';

export function createCrawlRoutes(sendRequest: SendRequest) {
  return {
    listCrawls: () =>
      sendRequest('get', '/crawls', { schema: crawlListSchema }),
    publishCrawl: (data: RequestBody<'post', '/crawls'>) =>
      sendRequest('post', '/crawls', { data, schema: sharedCrawlSchema }),
    previewCrawl: (shareCode: string) =>
      sendRequest('get', '/crawls/{id}', {
        pathParameter: shareCode,
        schema: crawlPreviewSchema,
      }),
    getCrawl: (crawlId: string) =>
      sendRequest('get', '/crawls/{id}', {
        pathParameter: crawlId,
        schema: sharedCrawlSchema,
      }),
    updateCrawl: (crawlId: string, data: RequestBody<'put', '/crawls/{id}'>) =>
      sendRequest('put', '/crawls/{id}', {
        pathParameter: crawlId,
        data,
        schema: sharedCrawlSchema,
      }),
    updateCrawlProgress: (
      crawlId: string,
      data: RequestBody<'put', '/crawls/{id}/progress'>,
    ) =>
      sendRequest('put', '/crawls/{id}/progress', {
        pathParameter: crawlId,
        data,
        schema: emptyBodySchema,
      }),
    deleteCrawl: (crawlId: string) =>
      sendRequest('delete', '/crawls/{id}', {
        pathParameter: crawlId,
        schema: emptyBodySchema,
      }),
    joinCrawl: (shareCode: string) =>
      sendRequest('post', '/crawls/{code}/join', {
        pathParameter: shareCode,
        schema: sharedCrawlSchema,
      }),
    leaveCrawl: (crawlId: string) =>
      sendRequest('delete', '/crawls/{id}/membership', {
        pathParameter: crawlId,
        schema: emptyBodySchema,
      }),
  };
}
