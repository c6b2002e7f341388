import {
  buildDailyPeriods,
  buildOpeningPeriod,
  buildPub,
} from '../../../testing/pubFactory';
import { getOpeningState } from './openingState';

describe('getOpeningState', () => {
  const pub = buildPub({ openingPeriods: buildDailyPeriods(12, 23) });

  it.each([
    ['2027-01-11T11:59Z', 'closed'],
    ['2027-01-11T12:00Z', 'open'],
    ['2027-01-11T22:59Z', 'open'],
    ['2027-01-11T23:00Z', 'closed'],
  ])('at %s finds a 12:00-23:00 pub %s', (instant, expected) => {
    expect(getOpeningState(pub, new Date(instant)).status).toBe(expected);
  });

  it('reads the hours in British Summer Time', () => {
    const state = getOpeningState(pub, new Date('2027-07-05T21:30Z'));

    expect(state).toMatchObject({ status: 'open', minutesUntilClosing: 30 });
  });

  it('continues a Sunday period into Monday', () => {
    const openingPeriods = [buildOpeningPeriod('Sun', 12, 26)];

    const state = getOpeningState(
      buildPub({ openingPeriods }),
      new Date('2027-01-11T00:30Z'),
    );

    expect(state).toEqual({
      status: 'open',
      closingMinute: 120,
      minutesUntilClosing: 90,
    });
  });

  it('finds the next opening in the following week', () => {
    const state = getOpeningState(pub, new Date('2027-01-10T23:30Z'));

    expect(state).toEqual({
      status: 'closed',
      openingMinute: 720,
      minutesUntilOpening: 750,
    });
  });

  it('ignores the hours of a pub that has closed down', () => {
    const state = getOpeningState(
      { ...pub, isClosed: true },
      new Date('2027-01-11T15:00Z'),
    );

    expect(state).toEqual({ status: 'closedDown' });
  });
});
