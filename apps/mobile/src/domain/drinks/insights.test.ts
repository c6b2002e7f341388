import {
  calculateWeeklyAverage,
  fillDays,
  getPeriodRange,
  groupDaysByWeek,
  isDrinkFreeDay,
} from './insights';
import type { DayTotals } from './totals';

function buildDay(date: string, maxAbv = 4.5): DayTotals {
  return { date, maxAbv, drinkCount: 1, unitTenths: 26, pintVolumeMl: 568 };
}

describe('getPeriodRange', () => {
  it.each([
    [0, '2026-10-26', '2027-01-17'],
    [1, '2026-08-03', '2026-10-25'],
  ])('spans period %i from %s to %s', (periodIndex, startDate, endDate) => {
    const range = getPeriodRange('2027-01-16', periodIndex);

    expect(range).toEqual({ startDate, endDate });
  });
});

describe('groupDaysByWeek', () => {
  const range = getPeriodRange('2027-01-16', 0);

  it('returns 12 weeks for an empty period', () => {
    expect(groupDaysByWeek(fillDays([], range))).toHaveLength(12);
  });

  it('keeps the days around New Year in one week', () => {
    const days = [buildDay('2026-12-31'), buildDay('2027-01-03')];

    const weeks = groupDaysByWeek(fillDays(days, range));

    expect(weeks.filter(week => week.drinkCount > 0)).toMatchObject([
      { weekStart: '2026-12-28', unitTenths: 52 },
    ]);
  });
});

describe('isDrinkFreeDay', () => {
  it.each([
    ['a day with nothing above 0.5%', '2027-01-13', 0.5, true],
    ['a day with a 0.6% drink', '2027-01-13', 0.6, false],
    ['a day before the log began', '2027-01-11', 0, false],
    ['today', '2027-01-16', 0, false],
  ])('classifies %s', (_, date, maxAbv, expected) => {
    const day = buildDay(date, maxAbv);

    expect(isDrinkFreeDay(day, '2027-01-12', '2027-01-16')).toBe(expected);
  });
});

describe('calculateWeeklyAverage', () => {
  it('halves the total of a fortnight', () => {
    const range = { startDate: '2027-01-04', endDate: '2027-01-17' };

    expect(calculateWeeklyAverage(100, range)).toBe(50);
  });

  it('does not extrapolate a single day', () => {
    const range = { startDate: '2027-01-16', endDate: '2027-01-16' };

    expect(calculateWeeklyAverage(26, range)).toBe(26);
  });
});
