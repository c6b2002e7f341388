import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';

import {
  findStop,
  listArrivedStops,
  type CrawlWithPubs,
  type StopWithPub,
} from '../../../domain/crawls/crawl';
import { getGuidance } from '../../../domain/crawls/guidance';
import { isWithinArrivalRadius } from '../../../domain/crawls/legProgress';
import {
  calculateDistanceM,
  getCoordinate,
  type Coordinate,
} from '../../../domain/geo';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLegs } from '../../../hooks/useLegs';
import { usePosition } from '../../../hooks/usePosition';
import { useGetLiveLegQuery } from '../../../store/crawls/routesApi';

/** Limits requests when the route cannot start at the position, as in a park. */
const REROUTE_DISTANCE_M = 40;
/** Fixes taken indoors wander about this far. */
const INDOOR_RADIUS_M = 75;

interface RouteRequest {
  stopId: string;
  from: Coordinate;
}

/** The watch reports only movement, so an old fix is still right while the watch is working. */
function useWatchedPosition(): Coordinate | null {
  const { fix, isStale, isLocating, failure } = usePosition();
  const isCurrent = !isStale || (failure === null && !isLocating);
  return fix && isCurrent && !fix.isApproximate ? fix : null;
}

/** Guides the user to `stop` along the saved leg, and asks for a new route when they leave it. */
export function useGuidance(crawl: CrawlWithPubs, stop: StopWithPub) {
  const isOnline = useIsOnline();
  const userPosition = useWatchedPosition();
  const [request, setRequest] = useState<RouteRequest | null>(null);

  const destination = stop.pub;
  const previousPub = (
    listArrivedStops(crawl).at(-1) ?? crawl.stops[stop.position - 1]
  )?.pub;
  const presentPub = findStop(crawl, crawl.presentStopId)?.pub;
  const isIndoors =
    presentPub &&
    userPosition &&
    calculateDistanceM(userPosition, presentPub) <= INDOOR_RADIUS_M;
  const position = isIndoors ? null : userPosition;
  const requestOrigin = request?.stopId === stop.id ? request.from : null;

  const savedLegs = useLegs(
    useMemo(
      () => (previousPub ? [previousPub, destination] : []),
      [previousPub, destination],
    ),
  );
  const { currentData: liveLeg } = useGetLiveLegQuery(
    position && requestOrigin
      ? { from: requestOrigin, to: getCoordinate(destination) }
      : skipToken,
  );
  const legs = liveLeg ? [liveLeg, ...savedLegs] : savedLegs;
  const guidance = getGuidance({
    destination,
    position,
    previousStop: previousPub,
    legs,
    isOnline,
  });

  const needsRoute =
    isOnline &&
    position !== null &&
    !guidance.isOnRoute &&
    (requestOrigin === null ||
      calculateDistanceM(requestOrigin, position) > REROUTE_DISTANCE_M);
  useEffect(() => {
    if (needsRoute) {
      setRequest({ stopId: stop.id, from: getCoordinate(position) });
    }
  }, [needsRoute, position, stop.id]);

  return {
    guidance,
    userPosition,
    isAtStop:
      userPosition !== null && isWithinArrivalRadius(userPosition, destination),
  };
}
