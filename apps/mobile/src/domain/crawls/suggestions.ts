import type { Coordinate } from '../geo';
import type { MarksByPubId } from '../pubs/marks';
import type { PubArea } from '../pubs/nearby';
import type { Pub } from '../pubs/pub';
import { hasPub, type Crawl } from './crawl';
import { getCoordinate } from './leg';
import { checkVisitOpening, isKnownShut, type Visit } from './schedule';

const SURROUNDING_RADIUS_M = 1000;
export const MAX_SUGGESTION_COUNT = 8;

/** Where to look for a stop to follow or replace the one at `center`. */
export function getSurroundingArea(center: Coordinate): PubArea {
  return {
    ...getCoordinate(center),
    radiusM: SURROUNDING_RADIUS_M,
    includeBars: true,
  };
}

/** A save is Favourite or Want to visit. */
export function getSavedPubIds(marks: MarksByPubId): Set<string> {
  const savedMarks = Object.values(marks).filter(
    mark => mark.favourite || mark.wantToVisit,
  );
  return new Set(savedMarks.map(mark => mark.pubId));
}

/** The first few of `pubs` that are not stops yet and are not known to be shut during `visit`. */
export function selectSuggestions(
  pubs: readonly Pub[],
  crawl: Crawl,
  visit?: Visit | null,
): Pub[] {
  return pubs
    .filter(
      pub =>
        !hasPub(crawl, pub.id) && !isKnownShut(checkVisitOpening(pub, visit)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
