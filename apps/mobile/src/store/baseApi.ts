import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';

import { classifyError, type AppError } from '../api/errors';
import type { Dependencies } from './dependencies';

export const baseApi = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  tagTypes: [
    'Mark',
    'Report',
    'RecentSearch',
    'Crawl',
    'LiveCrawl',
    'Drink',
    'Sync',
    'Pub',
    'PubList',
    'Leg',
  ],
  // By default an invalidation waits for every running request, so a hung server would delay local writes.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** RTK Query types `extra` as unknown, but `createStore` always passes `Dependencies`. */
export function getDependencies({ extra }: { extra: unknown }): Dependencies {
  return extra as Dependencies;
}

/** Adapts a function that returns or throws to RTK Query's `queryFn`. */
export function createQueryFn<Argument, Result>(
  run: (
    argument: Argument,
    dependencies: Dependencies,
    queryApi: BaseQueryApi,
  ) => Promise<Result> | Result,
) {
  return async (
    argument: Argument,
    queryApi: BaseQueryApi,
  ): Promise<{ data: Result } | { error: AppError }> => {
    try {
      const result = await run(argument, getDependencies(queryApi), queryApi);
      // RTK Query refuses undefined data, so a `void` result is stored as null.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: classifyError(error) };
    }
  };
}
