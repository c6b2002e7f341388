import { useMemo } from 'react';

import { resolveLegs, type Leg } from '../domain/crawls/leg';
import { getCoordinate, type Coordinate } from '../domain/geo';
import {
  useDownloadLegsQuery,
  useListSavedLegsQuery,
} from '../store/crawls/routesApi';
import { useIsOnline } from './useIsOnline';

/**
 * The legs between consecutive `stops`. Each starts as a straight line and becomes a
 * walking route when that is read from storage or, with a signal, downloaded and saved.
 */
export function useLegs(
  stops: readonly Coordinate[],
  { shouldDownload = true } = {},
): Leg[] {
  const isOnline = useIsOnline();
  const waypoints = stops.map(getCoordinate);
  const { data: savedLegs } = useListSavedLegsQuery(waypoints);
  useDownloadLegsQuery(waypoints, { skip: !isOnline || !shouldDownload });
  return useMemo(() => resolveLegs(stops, savedLegs ?? {}), [stops, savedLegs]);
}
