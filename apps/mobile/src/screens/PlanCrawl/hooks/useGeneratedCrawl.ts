import { useMemo, useState } from 'react';

import { DEFAULT_MINUTES_PER_STOP } from '../../../domain/crawls/crawl';
import { generateCrawl } from '../../../domain/crawls/generator';
import { getDefaultFirstArrival } from '../../../domain/crawls/schedule';
import type { Coordinate } from '../../../domain/geo';
import {
  getFeatureFilters,
  type PubFilter,
} from '../../../domain/pubs/filters';
import { getSavedPubIds } from '../../../domain/pubs/marks';
import type { Pub } from '../../../domain/pubs/pub';
import { useNearbyPubs } from '../../../hooks/useNearbyPubs';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectDiscover } from '../../../store/pubs/discoverSlice';
import { useGetMarksQuery } from '../../../store/pubs/marksApi';

const DEFAULT_STOP_COUNT = 4;
const DEFAULT_RADIUS_M = 1500;

export interface PlanOptions {
  stopCount: number;
  firstArrival: Date;
  filters: PubFilter[];
  includeBars: boolean;
  radiusM: number;
}

/** Rounds to about 100 m, so that a drifting fix does not download the area again. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** Options start from Discover's filters, less Open now: each stop is checked at its own time. */
export function useGeneratedCrawl(origin: Coordinate, firstPub: Pub | null) {
  const { clock } = useServices();
  const discover = useAppSelector(selectDiscover);
  const { data: marks } = useGetMarksQuery();
  const [rejectedPlans, setRejectedPlans] = useState<string[][]>([]);
  const [options, setOptions] = useState<PlanOptions>(() => ({
    stopCount: DEFAULT_STOP_COUNT,
    firstArrival: getDefaultFirstArrival(clock.getNow()),
    filters: getFeatureFilters(discover.filters),
    includeBars: discover.includeBars,
    radiusM: DEFAULT_RADIUS_M,
  }));
  const { stopCount, firstArrival, filters, includeBars, radiusM } = options;
  const nearby = useNearbyPubs(
    {
      lat: roundDegrees(origin.lat),
      lon: roundDegrees(origin.lon),
      radiusM,
      includeBars,
    },
    filters,
  );

  const pubs = useMemo(
    () =>
      generateCrawl(nearby.pubs, {
        origin,
        firstPub,
        stopCount,
        firstArrival,
        minutesPerStop: DEFAULT_MINUTES_PER_STOP,
        savedPubIds: getSavedPubIds(marks ?? {}),
        rejectedPlans,
      }),
    [
      nearby.pubs,
      origin,
      firstPub,
      stopCount,
      firstArrival,
      marks,
      rejectedPlans,
    ],
  );

  return {
    pubs,
    status: nearby.status,
    options,
    canShuffle: nearby.pubs.length > pubs.length && pubs.length === stopCount,
    shufflePubs: () =>
      setRejectedPlans([...rejectedPlans, pubs.map(pub => pub.id)]),
    changeOptions: (changes: Partial<PlanOptions>) => {
      setOptions({ ...options, ...changes });
      setRejectedPlans([]);
    },
  };
}
