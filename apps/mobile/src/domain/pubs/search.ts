import { z } from 'zod';

import { placeSchema, pubSchema } from './pub';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const MAX_RECENT_SEARCH_COUNT = 8;

export const recentSearchSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('place'), place: placeSchema }),
  z.object({ kind: z.literal('pub'), pub: pubSchema }),
]);
export type RecentSearch = z.infer<typeof recentSearchSchema>;

export function isSearchable(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

/** Removes case, accents, punctuation and a leading "The"; "&" becomes "and". */
export function normaliseSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[\s.,\-!?()/"“”]+/g, ' ')
    .trim()
    .replace(/^the /, '');
}

export function getRecentSearchKey(search: RecentSearch): string {
  return search.kind === 'pub'
    ? search.pub.id
    : `${search.place.name}@${search.place.lat},${search.place.lon}`;
}

/** Returns the list with `search` first, without a duplicate and capped in length. */
export function prependRecentSearch(
  searches: readonly RecentSearch[],
  search: RecentSearch,
): RecentSearch[] {
  const key = getRecentSearchKey(search);
  const others = searches.filter(other => getRecentSearchKey(other) !== key);
  return [search, ...others].slice(0, MAX_RECENT_SEARCH_COUNT);
}
