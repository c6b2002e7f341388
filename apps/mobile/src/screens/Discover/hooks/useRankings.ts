import { skipToken } from '@reduxjs/toolkit/query';

import type { Area } from '../../../domain/geo';
import { filterPubs, type PubFilter } from '../../../domain/pubs/filters';
import type { Ranking, RankingKind } from '../../../domain/pubs/rankings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useFetchRankingQuery } from '../../../store/pubs/rankingsApi';

function useRanking(kind: RankingKind, { lat, lon, radiusM }: Area) {
  const isOnline = useIsOnline();
  const request = { kind, area: { lat, lon, radiusM } };
  return useFetchRankingQuery(isOnline ? request : skipToken).currentData;
}

/** The rankings that have a pub passing `filters`. One that failed to load is left out. */
export function useRankings(
  area: Area,
  filters: readonly PubFilter[],
): Ranking[] {
  const now = useNow();
  const rankings = [
    useRanking('trending', area),
    useRanking('gems', area),
    useRanking('popular', area),
  ];

  return rankings
    .filter(ranking => ranking !== undefined)
    .map(ranking => ({
      ...ranking,
      entries: ranking.entries.filter(
        ({ pub }) => filterPubs([pub], filters, now).pubs.length > 0,
      ),
    }))
    .filter(ranking => ranking.entries.length > 0);
}
