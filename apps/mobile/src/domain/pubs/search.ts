import { z } from 'zod';

import { placeSchema, pubSchema, type Place } from './pub';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const MAX_RECENT_SEARCH_COUNT = 8;

export const recentSearchSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('place'), place: placeSchema }),
  z.object({
    kind: z.literal('pub'),
    pub: pubSchema.pick({ id: true, name: true, address: true }),
  }),
]);
export type RecentSearch = z.infer<typeof recentSearchSchema>;

export function isSearchable(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

/** Removes case, accents, punctuation and a leading "The"; "&" becomes "and". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[\s.,\-!?()/"“”]+/g, ' ')
    .trim()
    .replace(/^the /, '');
}

export function findPlaceByName(
  places: readonly Place[],
  name: string,
): Place | undefined {
  const searchText = normalizeSearchText(name);
  return places.find(place => normalizeSearchText(place.name) === searchText);
}

export function getPlaceKey({ name, lat, lon }: Place): string {
  return `${name}@${lat},${lon}`;
}

export function getRecentSearchKey(search: RecentSearch): string {
  return search.kind === 'pub' ? search.pub.id : getPlaceKey(search.place);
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
