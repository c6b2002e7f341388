import {
  addUkDays,
  countDaysBetween,
  formatClockMinute,
  formatRelativeDate,
  formatUkDateTime,
  formatUkTime,
  formatWeekRange,
  getUkDate,
  getUkInstant,
  getUkMinuteOfWeek,
  getWeekStart,
} from './ukTime';

const TODAY = '2027-01-16';

describe.each([
  ['winter', '2027-01-16T20:14:00.000Z', '2027-01-16', '20:14'],
  ['summer midnight', '2027-07-10T23:00:00.000Z', '2027-07-11', '00:00'],
  ['the end of GMT', '2027-03-28T00:59:00.000Z', '2027-03-28', '00:59'],
  ['the start of BST', '2027-03-28T01:00:00.000Z', '2027-03-28', '02:00'],
  ['the end of BST', '2027-10-31T00:59:00.000Z', '2027-10-31', '01:59'],
  ['the return of GMT', '2027-10-31T02:00:00.000Z', '2027-10-31', '02:00'],
  ["New York's DST gap", '2027-03-14T02:30:00.000Z', '2027-03-14', '02:30'],
  ["Sydney's DST gap", '2027-10-03T01:30:00.000Z', '2027-10-03', '02:30'],
])('UK time at %s', (_, instant, date, time) => {
  it('converts the instant to a date and time', () => {
    expect([getUkDate(instant), formatUkTime(instant)]).toEqual([date, time]);
  });

  it('converts the date and time to the instant', () => {
    expect(getUkInstant(date, time).toISOString()).toBe(instant);
  });
});

it('moves a time skipped in spring an hour forward', () => {
  expect(formatUkTime(getUkInstant('2027-03-28', '01:30'))).toBe('02:30');
});

it.each([
  ['2027-03-28T22:59:00Z', '2027-03-22'],
  ['2027-03-28T23:30:00Z', '2027-03-29'],
  ['2026-12-31T20:00:00Z', '2026-12-28'],
  ['2027-01-03T20:00:00Z', '2026-12-28'],
])('puts %s in the week of %s', (instant, expected) => {
  expect(getWeekStart(getUkDate(instant))).toBe(expected);
});

it.each([
  ['2027-01-11T00:00:00Z', 0],
  ['2027-01-17T23:59:00Z', 10079],
  ['2027-07-11T23:30:00Z', 30],
])('puts %s at minute %i of the week', (instant, expected) => {
  expect(getUkMinuteOfWeek(instant)).toBe(expected);
});

it('adds whole days across a clock change', () => {
  expect(addUkDays('2027-10-30', 2)).toBe('2027-11-01');
});

it('counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('wraps a clock minute past midnight', () => {
  expect(formatClockMinute(1560)).toBe('02:00');
});

it.each([
  ['2027-01-16', 'Today'],
  ['2027-01-15', 'Yesterday'],
  ['2027-01-17', 'Tomorrow'],
  ['2027-01-13', 'Wednesday 13 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('formats %s as %j', (date, expected) => {
  expect(formatRelativeDate(date, 'long', TODAY)).toBe(expected);
});

it('formats a date with its time', () => {
  const text = formatUkDateTime('2027-01-13T21:05:00Z', TODAY);

  expect(text).toBe('Wed 13 Jan, 21:05');
});

it.each([
  ['2027-01-11', '11 to 17 January'],
  ['2026-12-28', '28 December to 3 January'],
  ['2026-12-07', '7 to 13 December 2026'],
])('formats the week of %s as %j', (weekStart, expected) => {
  expect(formatWeekRange(weekStart, TODAY)).toBe(expected);
});
