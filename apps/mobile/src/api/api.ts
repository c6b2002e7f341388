import { createAccountRoutes } from './accountRoutes';
import { createClient, type ClientOptions } from './client';
import { createCrawlRoutes } from './crawlRoutes';
import { createPubRoutes } from './pubRoutes';

/** Each route resolves to a validated body, or rejects with an error for `classifyError`. */
export function createApi(options: ClientOptions) {
  const { sendRequest, abortRequests } = createClient(options);
  return {
    abortRequests,
    ...createPubRoutes(sendRequest),
    ...createAccountRoutes(sendRequest),
    ...createCrawlRoutes(sendRequest),
  };
}

export type Api = ReturnType<typeof createApi>;
