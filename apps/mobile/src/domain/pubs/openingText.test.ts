import {
  buildDailyPeriods,
  buildOpeningPeriod,
  buildPub,
} from '../../../testing/pubFactory';
import { getOpeningState } from './openingState';
import { describeOpeningState, listWeekHours } from './openingText';
import type { OpeningPeriod } from './pub';

const WEEKEND = [
  buildOpeningPeriod('Sat', 12, 26),
  buildOpeningPeriod('Sun', 12, 22.5),
];
const LATE_FRIDAY = [buildOpeningPeriod('Fri', 8, 25)];
const FRIDAY_TO_SUNDAY = [buildOpeningPeriod('Fri', 12, 50)];
const ALWAYS = [buildOpeningPeriod('Mon', 0, 168)];

function describeOpeningAt(
  openingPeriods: OpeningPeriod[] | null,
  instant: string,
) {
  const pub = buildPub({ openingPeriods });
  const text = describeOpeningState(getOpeningState(pub, new Date(instant)));
  return text && text.headline + text.detail;
}

describe('describeOpeningState', () => {
  // 9 January 2027 is a Saturday.
  it.each([
    ['Open until 02:00', '2027-01-10T00:30Z', WEEKEND],
    ['Open until 01:00', '2027-01-09T00:30Z', LATE_FRIDAY],
    ['Closes soon · 01:00', '2027-01-09T00:31Z', LATE_FRIDAY],
    ['Open until Sun 02:00', '2027-01-08T13:00Z', FRIDAY_TO_SUNDAY],
    ['Opens at 10:00', '2027-01-11T09:00Z', buildDailyPeriods(10, 23)],
    ['Opens Sat 12:00', '2027-01-11T09:00Z', WEEKEND],
    ['Open', '2027-01-10T23:59Z', ALWAYS],
  ])('shows "%s" at %s', (expected, instant, periods) => {
    expect(describeOpeningAt(periods, instant)).toBe(expected);
  });

  it('returns null for unknown hours', () => {
    expect(describeOpeningAt(null, '2027-01-11T09:00Z')).toBeNull();
  });
});

describe('listWeekHours', () => {
  const SPLIT_MONDAY = [
    buildOpeningPeriod('Mon', 12, 15),
    buildOpeningPeriod('Mon', 17, 23),
  ];

  it.each([
    ['Sat', '12:00–02:00', WEEKEND],
    ['Mon', 'Closed', WEEKEND],
    ['Mon', '12:00–15:00, 17:00–23:00', SPLIT_MONDAY],
    ['Sun', 'Open 24 hours', ALWAYS],
    ['Sat', 'Open 24 hours', FRIDAY_TO_SUNDAY],
    ['Sun', '00:00–02:00', FRIDAY_TO_SUNDAY],
  ])('lists %s as "%s"', (day, text, periods) => {
    expect(listWeekHours(periods)).toContainEqual({ day, text });
  });
});
