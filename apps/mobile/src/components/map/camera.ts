import { TILE_SIZE_POINTS, type Coordinate } from '../../domain/geo';
import type { MapCamera, MapRegion } from '../../services/map';

export interface MapSize {
  width: number;
  height: number;
}

export interface CameraPosition {
  center: Coordinate;
  zoom: number;
}

const EQUATOR_LENGTH_M = 40_075_017;
/** Keeps the outermost markers of a fitted camera fully visible. */
const FIT_MARGIN = 28;
const MAX_FIT_ZOOM = 17;
/** Applies when other views cover nearly the whole map. */
const MIN_FIT_SIZE = 40;
const UK_OVERVIEW: CameraPosition = {
  center: { lat: 54.5, lon: -3.5 },
  zoom: 5,
};

/** Web Mercator, in points at zoom 0. */
function projectCoordinate({ lat, lon }: Coordinate) {
  const mercatorLat = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (lon / 360) * TILE_SIZE_POINTS,
    y: (mercatorLat / (2 * Math.PI)) * TILE_SIZE_POINTS,
  };
}

function unprojectPoint(x: number, y: number): Coordinate {
  const mercatorLat = (y / TILE_SIZE_POINTS) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorLat)) * 180) / Math.PI,
    lon: (x / TILE_SIZE_POINTS) * 360,
  };
}

function fitAxis(values: number[], viewportLength: number) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const length = Math.max(viewportLength - 2 * FIT_MARGIN, MIN_FIT_SIZE);
  return {
    center: (minimum + maximum) / 2,
    zoom: Math.log2(length / (maximum - minimum)),
  };
}

export function calculateCameraPosition(
  camera: MapCamera,
  viewport: MapSize,
): CameraPosition {
  if (camera.kind === 'center') {
    return { center: camera.center, zoom: camera.zoom };
  }
  if (camera.coordinates.length === 0) {
    return UK_OVERVIEW;
  }
  const points = camera.coordinates.map(projectCoordinate);
  const horizontal = fitAxis(
    points.map(point => point.x),
    viewport.width,
  );
  const vertical = fitAxis(
    points.map(point => point.y),
    viewport.height,
  );
  return {
    center: unprojectPoint(horizontal.center, vertical.center),
    zoom: Math.min(horizontal.zoom, vertical.zoom, MAX_FIT_ZOOM),
  };
}

export function calculateRegion(
  { center, zoom }: CameraPosition,
  viewport: MapSize,
): MapRegion {
  const { x, y } = projectCoordinate(center);
  const halfWidth = viewport.width / 2 / 2 ** zoom;
  const halfHeight = viewport.height / 2 / 2 ** zoom;
  const southWest = unprojectPoint(x - halfWidth, y - halfHeight);
  const northEast = unprojectPoint(x + halfWidth, y + halfHeight);
  return {
    center,
    zoom,
    bounds: {
      south: southWest.lat,
      west: southWest.lon,
      north: northEast.lat,
      east: northEast.lon,
    },
  };
}

export function calculateMetresPerPoint({ center, zoom }: CameraPosition) {
  const parallelLengthM =
    EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180);
  return parallelLengthM / (TILE_SIZE_POINTS * 2 ** zoom);
}
