import { minutesInDay } from 'date-fns/constants';

import type { Coordinate } from '../src/domain/geo';
import { createEmptyMark, type PubMark } from '../src/domain/pubs/marks';
import {
  PUB_FEATURES,
  WEEKDAYS,
  type OpeningPeriod,
  type Pub,
  type Weekday,
} from '../src/domain/pubs/pub';

export const LEEDS: Coordinate = { lat: 53.797418, lon: -1.543794 };

const METRES_PER_DEGREE_OF_LATITUDE = 111_195.08;

/** The point `distanceM` north of the centre of Leeds; negative is south. */
export function buildCoordinate(distanceM: number): Coordinate {
  return {
    lat: LEEDS.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
    lon: LEEDS.lon,
  };
}

/** A pub in the centre of Leeds. A feature that `overrides` omits is unknown. */
export function buildPub(overrides: Partial<Pub> = {}): Pub {
  return {
    id: 'node/1',
    name: 'The Crown',
    kind: 'pub',
    ...LEEDS,
    address: null,
    openingHours: null,
    openingPeriods: null,
    beerGarden: false,
    dogFriendly: false,
    outdoorSeating: false,
    realAle: false,
    food: false,
    wheelchair: false,
    unknownFeatures: PUB_FEATURES.filter(feature => !(feature in overrides)),
    phone: null,
    website: null,
    quizReports: 0,
    quizDay: null,
    isClosed: false,
    ...overrides,
  };
}

/** "Pub 1" (node/1) onwards, on a line north from the centre of Leeds. */
export function buildPubs(count: number, spacingM = 100): Pub[] {
  return Array.from({ length: count }, (_, index) =>
    buildPub({
      id: `node/${index + 1}`,
      name: `Pub ${index + 1}`,
      ...buildCoordinate(index * spacingM),
    }),
  );
}

/** An `endHour` above 24 runs into the next day. */
export function buildOpeningPeriod(
  day: Weekday,
  startHour: number,
  endHour: number,
): OpeningPeriod {
  const dayStartMinute = WEEKDAYS.indexOf(day) * minutesInDay;
  return {
    startMinute: dayStartMinute + startHour * 60,
    endMinute: dayStartMinute + endHour * 60,
  };
}

export function buildDailyPeriods(
  startHour: number,
  endHour: number,
): OpeningPeriod[] {
  return WEEKDAYS.map(day => buildOpeningPeriod(day, startHour, endHour));
}

export function buildMark(overrides: Partial<PubMark> = {}): PubMark {
  return {
    ...createEmptyMark('node/1', '2027-01-09T19:00:00.000Z'),
    ...overrides,
  };
}
