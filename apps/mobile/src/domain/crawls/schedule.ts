import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { getElement } from '../arrays';
import { roundToMinutes } from '../formatting';
import { getOpeningState } from '../pubs/openingState';
import type { Pub } from '../pubs/pub';
import {
  formatClockMinute,
  formatUkTime,
  getUkDate,
  getUkInstant,
} from '../ukTime';
import { DEFAULT_START_TIME, findStop, type Crawl } from './crawl';
import type { Walk } from './leg';

export interface Visit {
  arrival: Date;
  departure: Date;
}

/** `minute` counts from Monday 00:00 on the UK wall clock. */
export type VisitOpening =
  | { status: 'open' | 'unknown' | 'closedDown' | 'closed' }
  | { status: 'opensLate' | 'closesEarly'; minute: number };

/** A later opening is reported as shut, since nobody would wait for it. */
const MAX_WAIT_MINUTE_COUNT = 6 * 60;

export function createVisit(arrival: Date, minutesPerStop: number): Visit {
  return { arrival, departure: addMinutes(arrival, minutesPerStop) };
}

/** Rounds as `formatDuration` does, so that the times on screen add up. */
export function addWalkDuration(departure: Date, durationS: number): Date {
  return addMinutes(departure, roundToMinutes(durationS));
}

/** Returns one more visit than there are `legs`. */
export function listVisits(
  firstArrival: Date,
  minutesPerStop: number,
  legs: readonly Pick<Walk, 'durationS'>[],
): Visit[] {
  let visit = createVisit(firstArrival, minutesPerStop);
  const visits = [visit];
  for (const leg of legs) {
    visit = createVisit(
      addWalkDuration(visit.departure, leg.durationS),
      minutesPerStop,
    );
    visits.push(visit);
  }
  return visits;
}

/** Empty for a plan that has no `startTime`. */
export function listPlannedVisits(
  {
    date,
    startTime,
    minutesPerStop,
  }: Pick<Crawl, 'date' | 'startTime' | 'minutesPerStop'>,
  legs: readonly Walk[],
): Visit[] {
  return startTime === null
    ? []
    : listVisits(getUkInstant(date, startTime), minutesPerStop, legs);
}

/** The stay in the present pub runs its planned length, or ends now if that has passed. */
function estimateCurrentArrival(
  crawl: Crawl,
  walk: Walk | undefined,
  now: Date,
): Date {
  const arrivedAt = findStop(crawl, crawl.presentStopId)?.arrivedAt;
  const plannedDeparture = arrivedAt
    ? addMinutes(arrivedAt, crawl.minutesPerStop)
    : now;
  const departure = plannedDeparture > now ? plannedDeparture : now;
  return walk ? addWalkDuration(departure, walk.durationS) : departure;
}

/**
 * The expected visit for each stop, or null where there is none. A plan is timed from its
 * start time; an active crawl is timed from `now`, for the stops that are still ahead.
 * `remainingWalk` leads to the current stop, and defaults to its planned leg.
 */
export function calculateSchedule(
  crawl: Crawl,
  legs: readonly Walk[],
  now: Date,
  remainingWalk = legs[crawl.currentIndex - 1],
): (Visit | null)[] {
  const { stops, state, currentIndex, minutesPerStop } = crawl;
  if (state === 'active') {
    const visits = listVisits(
      estimateCurrentArrival(crawl, remainingWalk, now),
      minutesPerStop,
      legs.slice(currentIndex),
    );
    return stops.map(({ position, status }) =>
      position >= currentIndex && status === 'pending'
        ? getElement(visits, position - currentIndex)
        : null,
    );
  }
  const visits = state === 'finished' ? [] : listPlannedVisits(crawl, legs);
  return stops.map(({ position }) => visits[position] ?? null);
}

/** Without a `visit`, only a permanent closure is known to affect the stop. */
export function checkVisitOpening(
  pub: Pub,
  visit?: Visit | null,
): VisitOpening {
  if (!visit) {
    return { status: pub.isClosed ? 'closedDown' : 'open' };
  }
  const { arrival, departure } = visit;
  const state = getOpeningState(pub, arrival);
  switch (state.status) {
    case 'unknown':
    case 'closedDown':
      return { status: state.status };
    case 'alwaysOpen':
      return { status: 'open' };
    case 'closed':
      return state.minutesUntilOpening <= MAX_WAIT_MINUTE_COUNT
        ? { status: 'opensLate', minute: state.openingMinute }
        : { status: 'closed' };
    case 'open': {
      // Evaluating the last minute, instead of counting minutes, holds across a clock change.
      const finalState = getOpeningState(pub, addMinutes(departure, -1));
      return finalState.status === 'open' &&
        finalState.closingMinute === state.closingMinute
        ? { status: 'open' }
        : { status: 'closesEarly', minute: state.closingMinute };
    }
  }
}

/** Unknown hours never count as shut. */
export function isClosedDuringVisit({ status }: VisitOpening): boolean {
  return status !== 'open' && status !== 'unknown';
}

/** Returns null when the pub is open for the whole visit. */
export function describeVisitOpening(opening: VisitOpening): string | null {
  switch (opening.status) {
    case 'open':
      return null;
    case 'unknown':
      return 'Hours unknown';
    case 'closedDown':
      return 'Closed down';
    case 'closed':
      return 'Shut on arrival';
    case 'opensLate':
      return `Shut until ${formatClockMinute(opening.minute)}`;
    case 'closesEarly':
      return `Shuts at ${formatClockMinute(opening.minute)}`;
  }
}

/** The next five-minute mark, or the evening when it is morning and most pubs are shut. */
export function getDefaultFirstArrival(now: Date): Date {
  const time = formatUkTime(now);
  return time >= '04:00' && time < '12:00'
    ? getUkInstant(getUkDate(now), DEFAULT_START_TIME)
    : roundToNearestMinutes(now, { nearestTo: 5, roundingMethod: 'ceil' });
}
