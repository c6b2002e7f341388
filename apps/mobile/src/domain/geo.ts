export interface Coordinate {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Area extends Coordinate {
  radiusM: number;
}

/** The width of the whole map at zoom 0. */
export const TILE_SIZE_POINTS = 256;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const WALKING_SPEED_M_PER_S = 4800 / 3600;

/** Great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function estimateWalkDurationS(distanceM: number): number {
  return Math.round(distanceM / WALKING_SPEED_M_PER_S);
}

/** The bounding box of `area`. Not valid across a pole or the antimeridian. */
export function calculateAreaBounds({ lat, lon, radiusM }: Area): Bounds {
  const latOffset = radiusM / METRES_PER_DEGREE;
  const lonOffset = latOffset / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    south: lat - latOffset,
    west: lon - lonOffset,
    north: lat + latOffset,
    east: lon + lonOffset,
  };
}

/** Returns a copy of `items`, nearest to `origin` first. */
export function sortByDistance<Item extends Coordinate>(
  items: readonly Item[],
  origin: Coordinate,
): Item[] {
  return items
    .map(item => ({ item, distanceM: calculateDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}

/** Drops the other fields of a pub or a fix, which would otherwise become part of a cache key. */
export function getCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}
