import { encodePath } from '../../src/domain/crawls/leg';
import {
  calculateDistanceM,
  estimateWalkDurationS,
  sortByDistance,
  type Coordinate,
} from '../../src/domain/geo';
import { filterPubs, PUB_FILTERS } from '../../src/domain/pubs/filters';
import type { Pub } from '../../src/domain/pubs/pub';
import { normalizeSearchText } from '../../src/domain/pubs/search';
import { defineRoute, FakeApiError } from './route';
import { SAMPLE_PLACES } from './sampleData';
import type { FakeState } from './state';

export function getPub(state: FakeState, pubId: string): Pub {
  const pub = state.pubs.find(({ id }) => id === pubId);
  if (!pub) {
    throw new FakeApiError(404, 'pub_not_found');
  }
  return pub;
}

function replacePub(state: FakeState, newPub: Pub): Pub {
  state.pubs = state.pubs.map(pub => (pub.id === newPub.id ? newPub : pub));
  return newPub;
}

function parseWaypoints(text: string): Coordinate[] {
  return text.split(';').map(pair => {
    const [lat, lon] = pair.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  });
}

/** A street that runs straight from `from` to `to`. */
function createLeg(from: Coordinate, to: Coordinate) {
  const distanceM = Math.round(calculateDistanceM(from, to));
  return {
    distanceM,
    durationS: estimateWalkDurationS(distanceM),
    polyline: encodePath([from, to]),
    steps: [{ instruction: 'Walk along Mill Lane.', distanceM, pointIndex: 0 }],
    isEstimate: false,
  };
}

export const pubRoutes = [
  defineRoute('get', '/pubs', ({ state, query }) => {
    const { radius = 1500, limit, includeBars } = query;
    const candidates = sortByDistance(state.pubs, query).filter(
      pub =>
        !pub.isClosed &&
        (includeBars || pub.kind === 'pub') &&
        calculateDistanceM(query, pub) <= radius,
    );
    const { pubs, unknownCount } = filterPubs(
      candidates,
      PUB_FILTERS.filter(filter =>
        query.filters?.some(name => name === filter),
      ),
      state.clock.getNow(),
    );
    return {
      pubs: pubs.slice(0, limit),
      totalCount: pubs.length,
      unknownCount,
    };
  }),
  defineRoute('get', '/pubs/{pub_id}', ({ state, pathParameter }) =>
    getPub(state, pathParameter),
  ),
  defineRoute('get', '/search', ({ state, query }) => {
    const matchesQuery = ({ name }: { name: string }) =>
      normalizeSearchText(name).includes(normalizeSearchText(query.q));
    return {
      places: SAMPLE_PLACES.filter(matchesQuery),
      pubs: state.pubs.filter(matchesQuery),
    };
  }),
  defineRoute('get', '/trending', ({ state }) => state.rankings.trending),
  defineRoute('get', '/gems', ({ state }) => state.rankings.gems),
  defineRoute('get', '/popular', ({ state }) => state.rankings.popular),
  defineRoute('get', '/route', ({ query }) => {
    const waypoints = parseWaypoints(query.waypoints);
    return {
      legs: waypoints.flatMap((from, index) => {
        const to = waypoints[index + 1];
        return to ? createLeg(from, to) : [];
      }),
    };
  }),
  defineRoute('get', '/route/matrix', ({ query }) => {
    const waypoints = parseWaypoints(query.waypoints);
    return {
      distancesM: waypoints.map(from =>
        waypoints.map(to => createLeg(from, to).distanceM),
      ),
      isEstimate: false,
    };
  }),
  defineRoute('post', '/pubs/{pub_id}/quiz-report', context => {
    const { quizPubIds } = context.getUser();
    const pub = getPub(context.state, context.pathParameter);
    if (quizPubIds.has(pub.id)) {
      throw new FakeApiError(409, 'quiz_already_reported');
    }
    quizPubIds.add(pub.id);
    return replacePub(context.state, {
      ...pub,
      quizReports: pub.quizReports + 1,
      quizDay: context.body.day,
    });
  }),
  defineRoute('put', '/pubs/{pub_id}/feature-report', context => {
    context.getUser();
    const { feature, isPresent } = context.body;
    const pub = getPub(context.state, context.pathParameter);
    return replacePub(context.state, {
      ...pub,
      [feature]: isPresent,
      unknownFeatures: pub.unknownFeatures.filter(name => name !== feature),
    });
  }),
];
