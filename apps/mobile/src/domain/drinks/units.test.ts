import { calculateUnitTenths, GUIDELINE_UNITS, isOverLimit } from './units';

describe('calculateUnitTenths', () => {
  it.each([
    [568, 4.5, 26],
    [25, 38, 10],
    [25, 46, 12],
    [250, 13, 33],
    [500, 4.1, 21],
    [568, 0, 0],
    [2000, 80, 1600],
  ])('rounds %i ml at %d percent to %i tenths', (volumeMl, abv, expected) => {
    expect(calculateUnitTenths(volumeMl, abv)).toBe(expected);
  });
});

describe('isOverLimit', () => {
  it('keeps ten drinks of 1.4 units within the guideline', () => {
    const unitTenths = 10 * calculateUnitTenths(35, 40);

    expect(isOverLimit(unitTenths, GUIDELINE_UNITS)).toBe(false);
  });

  it('puts 14.1 units over the guideline', () => {
    expect(isOverLimit(141, GUIDELINE_UNITS)).toBe(true);
  });
});
