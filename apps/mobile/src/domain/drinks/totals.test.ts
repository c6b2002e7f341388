import { formatTotals, getTonightStart, ZERO_TOTALS } from './totals';

describe('getTonightStart', () => {
  it.each([
    ['2027-01-16T23:59:00Z', null],
    ['2027-01-17T00:00:00Z', '2027-01-16T06:00:00.000Z'],
    ['2027-01-17T05:59:00Z', '2027-01-16T06:00:00.000Z'],
    ['2027-01-17T06:00:00Z', null],
    ['2027-07-10T23:00:00Z', '2027-07-10T05:00:00.000Z'],
    ['2027-03-28T05:00:00Z', null],
  ])('at %s is %s', (now, expected) => {
    expect(getTonightStart(now)).toBe(expected);
  });
});

describe('formatTotals', () => {
  it.each([
    [0, '0 pints'],
    [568, '1 pint'],
    [852, '1.5 pints'],
    [189 * 3, '1 pint'],
  ])('shows %i ml as %s', (pintVolumeMl, expected) => {
    const totals = { ...ZERO_TOTALS, pintVolumeMl };

    expect(formatTotals(totals, 'pints')).toBe(expected);
  });

  it('keeps the decimal of whole units', () => {
    const totals = { ...ZERO_TOTALS, unitTenths: 140 };

    expect(formatTotals(totals, 'units')).toBe('14.0 units');
  });
});
