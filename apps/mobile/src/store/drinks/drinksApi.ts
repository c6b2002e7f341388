import { v4 as createUuid } from 'uuid';

import {
  findDrinkContext,
  resolveDrinkCrawlId,
} from '../../domain/crawls/drinkContext';
import {
  buildDrinkEntry,
  type DrinkEntry,
  type DrinkInput,
  type DrinkTemplate,
  type DrinkWithPubName,
} from '../../domain/drinks/drink';
import type { HistoryPage } from '../../domain/drinks/history';
import { selectRepeatTemplates } from '../../domain/drinks/templates';
import type { RatedTotals } from '../../domain/drinks/totals';
import { listCrawls } from '../../storage/crawls/crawlRepository';
import type { Database } from '../../storage/database';
import {
  deleteLocalDrink,
  getDrink,
  getHistoryPage,
  listDrinkPage,
  listNamedTemplates,
  saveLocalDrink,
  type DrinkCursor,
} from '../../storage/drinks/drinkRepository';
import {
  getCrawlTotals,
  getPubTotals,
} from '../../storage/drinks/drinkStatistics';
import { baseApi, createQueryFn } from '../baseApi';

const PAGE_SIZE = 50;
const MAX_NAMED_TEMPLATE_COUNT = 500;

function getNextCursor(page: DrinkEntry[]): DrinkCursor | undefined {
  if (page.length < PAGE_SIZE) {
    return undefined;
  }
  const { loggedAt, id } = page[page.length - 1];
  return { loggedAt, id };
}

async function findCrawlId(
  database: Database,
  { loggedAt, pubId }: DrinkInput,
): Promise<string | null> {
  const crawls = await listCrawls(database);
  const context = findDrinkContext(crawls, new Date(loggedAt));
  return resolveDrinkCrawlId(context, pubId);
}

export const drinksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDrinkHistory: build.infiniteQuery<
      HistoryPage,
      void,
      DrinkCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => getNextCursor(page.drinks),
      },
      queryFn: createQueryFn(({ pageParam }, { database }) =>
        getHistoryPage(database, { cursor: pageParam, limit: PAGE_SIZE }),
      ),
      providesTags: ['Drink'],
    }),
    listPubDrinks: build.infiniteQuery<
      DrinkWithPubName[],
      string,
      DrinkCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: getNextCursor,
      },
      queryFn: createQueryFn(({ queryArg: pubId, pageParam }, { database }) =>
        listDrinkPage(database, { pubId, cursor: pageParam, limit: PAGE_SIZE }),
      ),
      providesTags: ['Drink'],
    }),
    getDrink: build.query<DrinkWithPubName | null, string>({
      queryFn: createQueryFn((id, { database }) => getDrink(database, id)),
      providesTags: ['Drink'],
    }),
    listRepeatTemplates: build.query<DrinkTemplate[], void>({
      queryFn: createQueryFn(async (_, { database }) =>
        selectRepeatTemplates(
          await listDrinkPage(database, { cursor: null, limit: PAGE_SIZE }),
        ),
      ),
      providesTags: ['Drink'],
    }),
    listNamedTemplates: build.query<DrinkTemplate[], void>({
      queryFn: createQueryFn((_, { database }) =>
        listNamedTemplates(database, MAX_NAMED_TEMPLATE_COUNT),
      ),
      providesTags: ['Drink'],
    }),
    getPubDrinkTotals: build.query<RatedTotals, string>({
      queryFn: createQueryFn((id, { database }) => getPubTotals(database, id)),
      providesTags: ['Drink'],
    }),
    getCrawlDrinkTotals: build.query<RatedTotals, string>({
      queryFn: createQueryFn((id, { database }) =>
        getCrawlTotals(database, id),
      ),
      providesTags: ['Drink'],
    }),
    addDrink: build.mutation<DrinkEntry, DrinkInput>({
      queryFn: createQueryFn(async (input, { database, createTimestamp }) => {
        const drink = buildDrinkEntry({
          ...input,
          id: createUuid(),
          crawlId: await findCrawlId(database, input),
          updatedAt: createTimestamp(),
        });
        await saveLocalDrink(database, drink);
        return drink;
      }),
      invalidatesTags: ['Drink'],
    }),
    updateDrink: build.mutation<void, { drink: DrinkEntry; input: DrinkInput }>(
      {
        queryFn: createQueryFn(
          async ({ drink, input }, { database, createTimestamp }) => {
            const hasMoved =
              input.loggedAt !== drink.loggedAt || input.pubId !== drink.pubId;
            const crawlId = hasMoved
              ? await findCrawlId(database, input)
              : drink.crawlId;
            const updatedAt = createTimestamp();
            await saveLocalDrink(
              database,
              buildDrinkEntry({ ...input, id: drink.id, crawlId, updatedAt }),
            );
          },
        ),
        invalidatesTags: ['Drink'],
      },
    ),
    deleteDrink: build.mutation<void, string>({
      queryFn: createQueryFn((id, { database, createTimestamp }) =>
        deleteLocalDrink(database, id, createTimestamp()),
      ),
      invalidatesTags: ['Drink'],
    }),
    restoreDrink: build.mutation<void, DrinkEntry>({
      queryFn: createQueryFn((drink, { database, createTimestamp }) =>
        saveLocalDrink(database, { ...drink, updatedAt: createTimestamp() }),
      ),
      invalidatesTags: ['Drink'],
    }),
  }),
});

export const {
  useListDrinkHistoryInfiniteQuery,
  useListPubDrinksInfiniteQuery,
  useGetDrinkQuery,
  useListRepeatTemplatesQuery,
  useListNamedTemplatesQuery,
  useGetPubDrinkTotalsQuery,
  useGetCrawlDrinkTotalsQuery,
  useAddDrinkMutation,
  useUpdateDrinkMutation,
  useDeleteDrinkMutation,
  useRestoreDrinkMutation,
} = drinksApi;
