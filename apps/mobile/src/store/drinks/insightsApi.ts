import {
  fillDays,
  type DateRange,
  type LogStatistics,
  type TopPub,
} from '../../domain/drinks/insights';
import type { DayTotals, DrinkTotals } from '../../domain/drinks/totals';
import type { UkDate } from '../../domain/ukTime';
import {
  getLogStatistics,
  getTotalsSince,
  listDayTotals,
  listTopPubs,
} from '../../storage/drinks/drinkStatistics';
import { baseApi, createQueryFn } from '../baseApi';

const TOP_PUB_COUNT = 5;

export const insightsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDays: build.query<DayTotals[], DateRange>({
      queryFn: createQueryFn(async (range, { database }) =>
        fillDays(await listDayTotals(database, range), range),
      ),
      providesTags: ['Drink'],
    }),
    getTotalsSince: build.query<DrinkTotals, string>({
      queryFn: createQueryFn((timestamp, { database }) =>
        getTotalsSince(database, timestamp),
      ),
      providesTags: ['Drink'],
    }),
    getLogStatistics: build.query<LogStatistics | null, UkDate>({
      queryFn: createQueryFn((today, { database }) =>
        getLogStatistics(database, today),
      ),
      providesTags: ['Drink'],
    }),
    listTopPubs: build.query<TopPub[], void>({
      queryFn: createQueryFn((_, { database }) =>
        listTopPubs(database, TOP_PUB_COUNT),
      ),
      providesTags: ['Drink'],
    }),
  }),
});

export const {
  useListDaysQuery,
  useGetTotalsSinceQuery,
  useGetLogStatisticsQuery,
  useListTopPubsQuery,
} = insightsApi;
