import mapboxPolyline from '@mapbox/polyline';

import {
  calculateDistanceM,
  estimateWalkDurationS,
  type Coordinate,
} from '../geo';

const POLYLINE_PRECISION = 6;

export interface LegStep {
  instruction: string;
  distanceM: number;
  /** Index of the polyline point at which the instruction applies. */
  pointIndex: number;
}

export interface Walk {
  distanceM: number;
  durationS: number;
  /** True when any part is a straight line instead of a walking route. */
  isEstimate: boolean;
}

export interface Leg extends Walk {
  polyline: string;
  steps: LegStep[];
}

export type LegsByKey = Partial<Record<string, Leg>>;

interface LegEndpoints {
  key: string;
  from: Coordinate;
  to: Coordinate;
}

/** Keys are built from coordinates, so a pub that has moved gets new legs. */
export function listLegEndpoints(
  waypoints: readonly Coordinate[],
): LegEndpoints[] {
  return waypoints.flatMap((from, index) => {
    const to = waypoints[index + 1];
    return to
      ? [{ key: `${from.lat},${from.lon};${to.lat},${to.lon}`, from, to }]
      : [];
  });
}

export function estimateLeg(from: Coordinate, to: Coordinate): Leg {
  const distanceM = calculateDistanceM(from, to);
  return {
    distanceM,
    durationS: estimateWalkDurationS(distanceM),
    polyline: encodePath([from, to]),
    steps: [],
    isEstimate: true,
  };
}

/** One leg for each pair of consecutive waypoints: the saved route, else a straight line. */
export function resolveLegs(
  waypoints: readonly Coordinate[],
  savedLegs: LegsByKey,
): Leg[] {
  return listLegEndpoints(waypoints).map(
    ({ key, from, to }) => savedLegs[key] ?? estimateLeg(from, to),
  );
}

export function sumWalks(walks: readonly Walk[]): Walk {
  return {
    distanceM: walks.reduce((sum, walk) => sum + walk.distanceM, 0),
    durationS: walks.reduce((sum, walk) => sum + walk.durationS, 0),
    isEstimate: walks.some(walk => walk.isEstimate),
  };
}

export function encodePath(path: readonly Coordinate[]): string {
  return mapboxPolyline.encode(
    path.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function decodePath(polyline: string): Coordinate[] {
  return mapboxPolyline
    .decode(polyline, POLYLINE_PRECISION)
    .map(([lat, lon]) => ({
      lat,
      lon,
    }));
}
