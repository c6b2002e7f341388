import { getElement } from '../arrays';
import { calculateDistanceM, type Coordinate } from '../geo';
import { decodePath, type Leg, type LegStep, type Walk } from './leg';

const ARRIVAL_RADIUS_M = 40;
const MAX_ROUTE_OFFSET_M = 40;

interface RemainingLeg extends Walk {
  /** Starts with the step being walked, whose distance is what is left of it. */
  steps: LegStep[];
}

interface Projection {
  point: Coordinate;
  /** Index of the first path point after `point`. */
  nextPointIndex: number;
  offsetM: number;
}

/** Treats the Earth as flat, which is accurate over the length of a street. */
function projectOntoSegment(
  position: Coordinate,
  from: Coordinate,
  to: Coordinate,
): Coordinate {
  const lonWeight = Math.cos((position.lat * Math.PI) / 180) ** 2;
  const latSpan = to.lat - from.lat;
  const lonSpan = to.lon - from.lon;
  const squaredLength = latSpan ** 2 + lonWeight * lonSpan ** 2;
  if (squaredLength === 0) {
    return from;
  }
  const dotProduct =
    (position.lat - from.lat) * latSpan +
    lonWeight * (position.lon - from.lon) * lonSpan;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return {
    lat: from.lat + fraction * latSpan,
    lon: from.lon + fraction * lonSpan,
  };
}

function projectOntoPath(position: Coordinate, path: Coordinate[]): Projection {
  let nearest: Projection = {
    point: position,
    nextPointIndex: 0,
    offsetM: Infinity,
  };
  for (let index = 1; index < path.length; index += 1) {
    const point = projectOntoSegment(
      position,
      getElement(path, index - 1),
      getElement(path, index),
    );
    const offsetM = calculateDistanceM(position, point);
    if (offsetM < nearest.offsetM) {
      nearest = { point, nextPointIndex: index, offsetM };
    }
  }
  return nearest;
}

function calculatePathLengthM(path: Coordinate[]): number {
  return path
    .slice(1)
    .reduce(
      (sum, point, index) =>
        sum + calculateDistanceM(getElement(path, index), point),
      0,
    );
}

/** The part of `leg` that lies ahead of `position`, or null when the position is off the route. */
export function getRemainingLeg(
  leg: Leg,
  position: Coordinate,
): RemainingLeg | null {
  const path = decodePath(leg.polyline);
  const { point, nextPointIndex, offsetM } = projectOntoPath(position, path);
  if (leg.isEstimate || offsetM > MAX_ROUTE_OFFSET_M) {
    return null;
  }
  const remainingPath = [point, ...path.slice(nextPointIndex)];
  const lengthM = calculatePathLengthM(path);
  const remainingFraction =
    lengthM === 0 ? 0 : calculatePathLengthM(remainingPath) / lengthM;
  const currentStep = leg.steps
    .filter(step => step.pointIndex < nextPointIndex)
    .at(-1);
  const laterSteps = leg.steps.filter(
    step => step.pointIndex >= nextPointIndex,
  );
  const turnPointIndex = laterSteps.at(0)?.pointIndex ?? path.length;
  const turnDistanceM = calculatePathLengthM([
    point,
    ...path.slice(nextPointIndex, turnPointIndex + 1),
  ]);
  return {
    distanceM: leg.distanceM * remainingFraction,
    durationS: leg.durationS * remainingFraction,
    steps: currentStep
      ? [
          { ...currentStep, distanceM: turnDistanceM, pointIndex: 0 },
          ...laterSteps,
        ]
      : laterSteps,
    isEstimate: false,
  };
}

export function isWithinArrivalRadius(
  position: Coordinate,
  pub: Coordinate,
): boolean {
  return calculateDistanceM(position, pub) <= ARRIVAL_RADIUS_M;
}
