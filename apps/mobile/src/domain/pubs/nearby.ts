import { formatDistance, type DistanceUnit } from '../formatting';
import {
  calculateDistanceM,
  getCoordinate,
  type Area,
  type Coordinate,
} from '../geo';
import { filterPubs, getFeatureFilters, type PubFilter } from './filters';
import type { Pub } from './pub';

const RADIUS_OPTIONS_M = [500, 1000, 1500, 3000, 5000, 10_000, 20_000];

/** The API's maximum `limit`. */
export const MAX_LISTED_PUB_COUNT = 500;

const SURROUNDING_RADIUS_M = 1000;

export interface PubArea extends Area {
  includeBars: boolean;
}

export interface PubPage {
  /** Nearest first. */
  pubs: Pub[];
  totalCount: number;
}

export interface PubCounts {
  /** Pubs that pass the feature filters, before the cap and before Open now. */
  totalCount: number;
  unknownCount: number;
}

export interface NearbyList extends PubCounts {
  pubs: Pub[];
}

/** The part of `area` in which an unfiltered `page` lists every pub. */
export function getCoveredArea(area: PubArea, page: PubPage): PubArea {
  const farthestPub = page.pubs.at(-1);
  return farthestPub && page.totalCount > page.pubs.length
    ? { ...area, radiusM: calculateDistanceM(area, farthestPub) }
    : area;
}

export function listRadiusOptions(unit: DistanceUnit) {
  return RADIUS_OPTIONS_M.map(value => ({
    value,
    label: formatDistance(value, unit),
  }));
}

export function getWiderRadiusM(radiusM: number): number | null {
  return RADIUS_OPTIONS_M.find(optionM => optionM > radiusM) ?? null;
}

/**
 * Applies `filters` to an area's cached pubs, which are nearest first. When the
 * area holds more pubs than were loaded, `serverCounts` supplies the totals.
 */
export function buildNearbyList(
  cachedPubs: readonly Pub[],
  filters: readonly PubFilter[],
  serverCounts: PubCounts | null,
  now: Date,
): NearbyList {
  const matches = filterPubs(cachedPubs, getFeatureFilters(filters), now);
  const nearestPubs = matches.pubs.slice(0, MAX_LISTED_PUB_COUNT);
  const hoursFilters = filters.filter(filter => filter === 'openNow');
  const listed = filterPubs(nearestPubs, hoursFilters, now);
  return {
    pubs: listed.pubs,
    totalCount: serverCounts?.totalCount ?? matches.pubs.length,
    unknownCount: (serverCounts ?? matches).unknownCount + listed.unknownCount,
  };
}

/** The area from which a stop or a drink's pub is suggested. */
export function getSurroundingArea(center: Coordinate): PubArea {
  return {
    ...getCoordinate(center),
    radiusM: SURROUNDING_RADIUS_M,
    includeBars: true,
  };
}
