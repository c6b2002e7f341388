import type { Area } from '../../domain/geo';
import type { Ranking, RankingKind } from '../../domain/pubs/rankings';
import { savePubs } from '../../storage/pubs/pubRepository';
import { baseApi, createQueryFn } from '../baseApi';

const API_METHOD_NAMES = {
  trending: 'listTrending',
  gems: 'listGems',
  popular: 'listPopular',
} as const;

const rankingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    fetchRanking: build.query<Ranking, { kind: RankingKind; area: Area }>({
      queryFn: createQueryFn(
        async ({ kind, area }, { api, database, createTimestamp }) => {
          const requestedAt = createTimestamp();
          const { pubs, scope } = await api[API_METHOD_NAMES[kind]]({
            lat: area.lat,
            lon: area.lon,
            radius: area.radiusM,
          });
          const entries = pubs.map(
            ({ weekSaves, weekCrawlAdds, totalSaves, ...pub }) => ({
              pub,
              weekSaves,
              weekCrawlAdds,
              totalSaves,
            }),
          );
          await savePubs(
            database,
            entries.map(entry => entry.pub),
            requestedAt,
          );
          return { kind, scope, entries };
        },
      ),
      providesTags: ['PubList'],
    }),
  }),
});

export const { useFetchRankingQuery } = rankingsApi;
