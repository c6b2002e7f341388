import { buildPub, buildPubs } from '../../../testing/pubFactory';
import type { Pub } from './pub';
import {
  isSearchable,
  normalizeSearchText,
  prependRecentSearch,
  type RecentSearch,
} from './search';

function buildRecentSearch(pub: Pub): RecentSearch {
  return { kind: 'pub', pub };
}

describe('normalizeSearchText', () => {
  it.each([
    ["Whitelock's", 'whitelocks'],
    ['Whitelock’s', 'whitelocks'],
    ['  THE  Hope & Anchor ', 'hope and anchor'],
    ['Tŷ Coch', 'ty coch'],
    ['Theatre Royal', 'theatre royal'],
    ['100%_bar', '100%_bar'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('isSearchable', () => {
  it.each([
    [' l ', false],
    ['le', true],
  ])('for "%s" returns %s', (query, expected) => {
    expect(isSearchable(query)).toBe(expected);
  });
});

describe('prependRecentSearch', () => {
  it('moves a repeated search to the front', () => {
    const first = buildRecentSearch(buildPub({ id: 'node/1' }));
    const second = buildRecentSearch(buildPub({ id: 'node/2' }));

    expect(prependRecentSearch([first, second], second)).toEqual([
      second,
      first,
    ]);
  });

  it('keeps the latest 8', () => {
    const searches = buildPubs(8).map(buildRecentSearch);
    const latest = buildRecentSearch(buildPub({ id: 'way/9' }));

    expect(prependRecentSearch(searches, latest)).toEqual([
      latest,
      ...searches.slice(0, 7),
    ]);
  });
});
