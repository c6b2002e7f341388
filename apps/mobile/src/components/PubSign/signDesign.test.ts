import { SIGN_COLORS } from '../../theme/colors';
import { getInitials, selectEmblem, selectSignColor } from './signDesign';

it.each([
  ['The Red Lion', 'shield-cat'],
  ['The Royal Oak', 'oak'],
  ['The Hope & Anchor', 'anchor'],
  ['CROSS KEYS', 'key'],
  ['The King’s Arms', 'crown'],
  ['The Devonshire Arms', 'shield-halved'],
  ['Tap on the Bridge', 'bridge'],
])('gives %s the %s emblem', (name, expected) => {
  expect(selectEmblem(name)?.iconName).toBe(expected);
});

it('matches whole words only', () => {
  expect(selectEmblem('The Kingston')).toBeUndefined();
});

it.each([
  ['The Adelphi', 'A'],
  ["Whitelock's First City Luncheon Bar", 'WF'],
  ['Slug and Lettuce', 'SL'],
  ['Òran Mór', 'ÒM'],
])('abbreviates %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('uses every colour across consecutive ids', () => {
  const colors = SIGN_COLORS.map((_, index) =>
    selectSignColor(`node/${index}`),
  );

  expect(new Set(colors)).toEqual(new Set(SIGN_COLORS));
});
