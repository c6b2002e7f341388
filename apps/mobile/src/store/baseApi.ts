import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';

import { classifyError, type AppError } from '../api/errors';
import type { Dependencies } from './dependencies';

/** The tags of the records that the user writes. */
export const USER_DATA_TAGS = [
  'Mark',
  'Report',
  'RecentSearch',
  'Crawl',
  'Drink',
  'Sync',
] as const;

export const baseApi = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  tagTypes: [...USER_DATA_TAGS, 'Pub', 'PubList', 'Leg'],
  // By default an invalidation waits for every running request, so a hung server would delay local writes.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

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
    // RTK Query types `extra` as unknown; `createStore` always passes `Dependencies`.
    const dependencies = queryApi.extra as Dependencies;
    try {
      const result = await run(argument, dependencies, queryApi);
      // RTK Query refuses undefined data, so a `void` result is stored as null.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: classifyError(error) };
    }
  };
}
