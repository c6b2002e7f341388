import { getUkMinuteOfWeek } from '../ukTime';
import { isOpenAtMinute } from './openingState';
import { hasQuiz, type Pub, type PubFeature } from './pub';

/** The values of the API's `filters` parameter. */
export type FeatureFilter = PubFeature | 'quiz';
export type PubFilter = FeatureFilter | 'openNow';

/** In the order of the chips. */
export const PUB_FILTERS: readonly PubFilter[] = [
  'beerGarden',
  'dogFriendly',
  'quiz',
  'openNow',
  'outdoorSeating',
  'realAle',
  'food',
  'wheelchair',
];

const SUBSTITUTABLE_FILTERS: PubFilter[] = ['beerGarden', 'dogFriendly'];

interface FilterResult {
  pubs: Pub[];
  /** Pubs that fail no filter but lack the data for at least one. */
  unknownCount: number;
}

type FilterOutcome = 'match' | 'mismatch' | 'unknown';

export function getFeatureFilters(
  filters: readonly PubFilter[],
): FeatureFilter[] {
  return filters.filter(filter => filter !== 'openNow');
}

/**
 * Replaces Beer garden, or else Dog friendly, with Outdoor seating, which far
 * more pubs record. Null when `filters` holds neither.
 */
export function substituteOutdoorSeating(
  filters: readonly PubFilter[],
): PubFilter[] | null {
  const replaced = SUBSTITUTABLE_FILTERS.find(filter =>
    filters.includes(filter),
  );
  if (replaced === undefined) {
    return null;
  }
  const others = filters.filter(
    filter => filter !== replaced && filter !== 'outdoorSeating',
  );
  return [...others, 'outdoorSeating'];
}

function evaluateFilter(
  pub: Pub,
  filter: PubFilter,
  minuteOfWeek: number,
): FilterOutcome {
  if (filter === 'quiz') {
    return hasQuiz(pub) ? 'match' : 'unknown';
  }
  if (filter === 'openNow') {
    if (pub.openingPeriods === null) {
      return 'unknown';
    }
    return isOpenAtMinute(pub.openingPeriods, minuteOfWeek)
      ? 'match'
      : 'mismatch';
  }
  if (pub[filter]) {
    return 'match';
  }
  return pub.unknownFeatures.includes(filter) ? 'unknown' : 'mismatch';
}

/** Keeps the pubs that are known to pass every filter, in their given order. */
export function filterPubs(
  pubs: readonly Pub[],
  filters: readonly PubFilter[],
  now: Date,
): FilterResult {
  const minuteOfWeek = getUkMinuteOfWeek(now);
  const result: FilterResult = { pubs: [], unknownCount: 0 };
  for (const pub of pubs) {
    const outcomes = filters.map(filter =>
      evaluateFilter(pub, filter, minuteOfWeek),
    );
    if (outcomes.includes('mismatch')) {
      continue;
    }
    if (outcomes.includes('unknown')) {
      result.unknownCount += 1;
    } else {
      result.pubs.push(pub);
    }
  }
  return result;
}
