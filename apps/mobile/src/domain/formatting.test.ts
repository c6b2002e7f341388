import { formatCount, formatDistance, formatDuration } from './formatting';

describe('formatDistance', () => {
  it.each([
    [118, 'km', '120 m'],
    [996, 'km', '1 km'],
    [1500, 'km', '1.5 km'],
    [34_400, 'km', '34 km'],
    [118, 'miles', '130 yd'],
    [1500, 'miles', '0.9 mi'],
    [34_400, 'miles', '21 mi'],
  ] as const)('formats %d m in %s as "%s"', (distanceM, unit, expected) => {
    expect(formatDistance(distanceM, unit)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [5, '1 min'],
    [150, '3 min'],
    [3590, '1 h'],
    [3900, '1 h 5 min'],
  ])('formats %d s as "%s"', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 pubs'],
    [1, '1 pub'],
    [1976, '1,976 pubs'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatCount(count, 'pub')).toBe(expected);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'person', 'people')).toBe('2 people');
  });
});
