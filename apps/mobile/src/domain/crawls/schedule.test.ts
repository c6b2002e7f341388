import { addMinutes } from 'date-fns/addMinutes';

import {
  buildCrawl,
  CRAWL_START,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { buildDailyPeriods, buildPub } from '../../../testing/pubFactory';
import { formatClockMinute, formatUkTime } from '../ukTime';
import type { Crawl } from './crawl';
import { calculateSchedule, checkVisitOpening, createVisit } from './schedule';

const TEN_MINUTE_WALK = { distanceM: 800, durationS: 600, isEstimate: false };

function listArrivalTimes(crawl: Crawl, now = CRAWL_START): (string | null)[] {
  const visits = calculateSchedule(
    crawl,
    [TEN_MINUTE_WALK, TEN_MINUTE_WALK],
    now,
  );
  return visits.map(visit => visit && formatUkTime(visit.arrival));
}

describe('calculateSchedule', () => {
  it.each([
    ['an evening', '2027-01-16', '19:30', ['19:30', '20:30', '21:30']],
    ['midnight', '2027-01-16', '23:30', ['23:30', '00:30', '01:30']],
    [
      'the spring clock change',
      '2027-03-27',
      '23:30',
      ['23:30', '00:30', '02:30'],
    ],
    [
      'the autumn clock change',
      '2027-10-31',
      '00:30',
      ['00:30', '01:30', '01:30'],
    ],
  ])('adds stays and walks across %s', (_, date, startTime, expected) => {
    expect(
      listArrivalTimes(buildCrawl({ date, startTime, minutesPerStop: 50 })),
    ).toEqual(expected);
  });

  it('gives no times without a start time', () => {
    expect(listArrivalTimes(buildCrawl())).toEqual([null, null, null]);
  });

  it('times an active crawl from the arrival at the present pub', () => {
    const crawl = walkCrawl(
      buildCrawl({ startTime: '17:00', minutesPerStop: 50 }),
      1,
    );

    expect(listArrivalTimes(crawl, addMinutes(CRAWL_START, 20))).toEqual([
      null,
      '20:30',
      '21:30',
    ]);
  });

  it('slips when the group stays longer than planned', () => {
    const crawl = walkCrawl(buildCrawl({ minutesPerStop: 50 }), 1);

    expect(listArrivalTimes(crawl, addMinutes(CRAWL_START, 80))).toEqual([
      null,
      '21:00',
      '22:00',
    ]);
  });
});

describe('checkVisitOpening', () => {
  const eveningPub = buildPub({ openingPeriods: buildDailyPeriods(17, 23) });

  function checkHourLongVisit(arrival: string, pub = eveningPub): string {
    const opening = checkVisitOpening(pub, createVisit(new Date(arrival), 60));
    return 'minute' in opening
      ? `${opening.status} ${formatClockMinute(opening.minute)}`
      : opening.status;
  }

  it.each([
    ['2027-01-16T16:30Z', 'opensLate 17:00'],
    ['2027-01-16T22:00Z', 'open'],
    ['2027-01-16T22:01Z', 'closesEarly 23:00'],
    ['2027-01-16T23:00Z', 'closed'],
    ['2027-07-17T21:30Z', 'closesEarly 23:00'],
  ])('reports a 17:00-23:00 pub reached at %s as %s', (arrival, expected) => {
    expect(checkHourLongVisit(arrival)).toBe(expected);
  });

  it('notices a closing time that the spring clock change brings forward', () => {
    const pub = buildPub({ openingPeriods: buildDailyPeriods(17, 26) });

    expect(checkHourLongVisit('2027-03-28T00:30Z', pub)).toBe(
      'closesEarly 02:00',
    );
  });

  it.each([
    ['unknown', buildPub()],
    ['closedDown', buildPub({ isClosed: true })],
  ])('reports a pub without hours as %s', (expected, pub) => {
    expect(checkHourLongVisit('2027-01-16T20:00Z', pub)).toBe(expected);
  });
});
