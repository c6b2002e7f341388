import type {
  DrinkEntry,
  DrinkInput,
  DrinkTemplate,
  DrinkWithPubName,
} from '../../domain/drinks/drink';
import type { HistoryPage } from '../../domain/drinks/history';
import { selectRepeatTemplates } from '../../domain/drinks/templates';
import type { RatedTotals } from '../../domain/drinks/totals';
import type { LocationFix } from '../../services/location';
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
import { findDefaultPub, type DefaultPub } from './defaultPub';
import {
  addDrink,
  repeatDrink,
  updateDrink,
  type DrinkRepeat,
  type DrinkUpdate,
} from './drinkWrites';

const PAGE_SIZE = 50;
const MAX_NAMED_TEMPLATE_COUNT = 500;

/** Returns undefined after a page that is not full. */
function getNextCursor(page: DrinkEntry[]): DrinkCursor | undefined {
  const lastDrink = page[PAGE_SIZE - 1];
  return lastDrink && { loggedAt: lastDrink.loggedAt, id: lastDrink.id };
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
    /** A snapshot for the form, which a sync must not close while the user types. */
    getDrink: build.query<DrinkEntry | null, string>({
      queryFn: createQueryFn((id, { database }) => getDrink(database, id)),
      keepUnusedDataFor: 0,
    }),
    getDefaultDrinkPub: build.query<DefaultPub | null, LocationFix | null>({
      queryFn: createQueryFn((fix, { database, services }) =>
        findDefaultPub(database, fix, services.clock.getNow()),
      ),
      providesTags: ['Crawl'],
      keepUnusedDataFor: 0,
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
      queryFn: createQueryFn((input, { database, services }) =>
        addDrink(database, input, services.clock.getNow()),
      ),
      invalidatesTags: ['Drink'],
    }),
    repeatDrink: build.mutation<DrinkEntry, DrinkRepeat>({
      queryFn: createQueryFn((repeat, { database, services }) =>
        repeatDrink(database, repeat, services.clock.getNow()),
      ),
      invalidatesTags: ['Drink'],
    }),
    updateDrink: build.mutation<DrinkEntry, DrinkUpdate>({
      queryFn: createQueryFn((update, { database, services }) =>
        updateDrink(database, update, services.clock.getNow()),
      ),
      invalidatesTags: ['Drink'],
    }),
    deleteDrink: build.mutation<void, string>({
      queryFn: createQueryFn((id, { database, services }) =>
        deleteLocalDrink(database, id, services.clock.getNow()),
      ),
      invalidatesTags: ['Drink'],
    }),
    restoreDrink: build.mutation<DrinkEntry, DrinkEntry>({
      queryFn: createQueryFn((drink, { database, services }) =>
        saveLocalDrink(database, drink, services.clock.getNow()),
      ),
      invalidatesTags: ['Drink'],
    }),
  }),
});

export const {
  useListDrinkHistoryInfiniteQuery,
  useListPubDrinksInfiniteQuery,
  useGetDrinkQuery,
  useGetDefaultDrinkPubQuery,
  useListRepeatTemplatesQuery,
  useListNamedTemplatesQuery,
  useGetPubDrinkTotalsQuery,
  useGetCrawlDrinkTotalsQuery,
  useAddDrinkMutation,
  useRepeatDrinkMutation,
  useUpdateDrinkMutation,
  useDeleteDrinkMutation,
  useRestoreDrinkMutation,
} = drinksApi;
