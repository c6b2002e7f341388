import type { Pub } from '../pubs/pub';
import { hasPub, type Crawl } from './crawl';
import { checkVisitOpening, isClosedDuringVisit, type Visit } from './schedule';

export const MAX_SUGGESTION_COUNT = 8;

/** The first few of `pubs` that are not stops yet and are not known to be shut during `visit`. */
export function selectSuggestions(
  pubs: readonly Pub[],
  crawl: Crawl,
  visit?: Visit | null,
): Pub[] {
  return pubs
    .filter(
      pub =>
        !hasPub(crawl, pub.id) &&
        !isClosedDuringVisit(checkVisitOpening(pub, visit)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
