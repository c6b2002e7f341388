import { calculateDistanceM, type Area } from '../geo';
import type { Pub } from './pub';

export const RADIUS_OPTIONS_M = [500, 1000, 1500, 3000, 5000, 10_000, 20_000];

/** The API's maximum `limit`. */
export const MAX_LISTED_PUB_COUNT = 500;

export interface PubArea extends Area {
  includeBars: boolean;
}

export interface PubPage {
  /** Nearest first. */
  pubs: Pub[];
  totalCount: number;
}

/** The part of `area` in which an unfiltered `page` lists every pub. */
export function getCoveredArea(area: PubArea, page: PubPage): PubArea {
  const farthestPub = page.pubs.at(-1);
  return farthestPub && page.totalCount > page.pubs.length
    ? { ...area, radiusM: calculateDistanceM(area, farthestPub) }
    : area;
}

export function getWiderRadiusM(radiusM: number): number | null {
  return RADIUS_OPTIONS_M.find(optionM => optionM > radiusM) ?? null;
}
