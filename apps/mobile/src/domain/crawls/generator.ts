import { getElement } from '../arrays';
import {
  calculateDistanceM,
  estimateWalkDurationS,
  sortByDistance,
  type Coordinate,
} from '../geo';
import type { Pub } from '../pubs/pub';
import { resolveLegs } from './leg';
import {
  addWalkDuration,
  checkVisitOpening,
  createVisit,
  isClosedDuringVisit,
  listVisits,
  type Visit,
} from './schedule';
import { sortForShortWalk } from './stopOrder';

/** The extra walk that a saved pub is worth. */
const SAVED_PUB_BONUS_M = 250;
/** The extra walk that a shuffle accepts to avoid a pub, for each plan that had it. */
const REPEAT_PENALTY_M = 150;
const MAX_CANDIDATE_COUNT = 60;
/** Plans are started from this many more pubs than there are stops, so that they cannot all be alike. */
const EXTRA_BRANCH_COUNT = 3;

export interface CrawlRequest {
  origin: Coordinate;
  /** A first stop chosen by the user, kept whatever its hours. */
  firstPub: Pub | null;
  stopCount: number;
  firstArrival: Date;
  minutesPerStop: number;
  savedPubIds: ReadonlySet<string>;
  /** The pub ids of each plan that the user has shuffled away, oldest first. */
  rejectedPlans: readonly (readonly string[])[];
}

interface Candidate {
  pub: Pub;
  /** Added to the walk to this pub; negative for a preferred one. */
  biasM: number;
}

interface Plan {
  pubs: Pub[];
  lastVisit: Visit | null;
  costM: number;
}

function isPubClosedDuring(pub: Pub, visit: Visit): boolean {
  return isClosedDuringVisit(checkVisitOpening(pub, visit));
}

/** The nearest pubs that could be open for at least one of the visits. */
function listCandidates(
  pubs: readonly Pub[],
  request: CrawlRequest,
): Candidate[] {
  const shortLegs = Array.from({ length: request.stopCount - 1 }, () => ({
    durationS: 0,
  }));
  const visits = listVisits(
    request.firstArrival,
    request.minutesPerStop,
    shortLegs,
  );
  const candidates: Candidate[] = [];
  for (const pub of sortByDistance(pubs, request.origin)) {
    if (
      candidates.length < MAX_CANDIDATE_COUNT &&
      visits.some(visit => !isPubClosedDuring(pub, visit))
    ) {
      const repeatCount = request.rejectedPlans.filter(pubIds =>
        pubIds.includes(pub.id),
      ).length;
      const bonusM = request.savedPubIds.has(pub.id) ? SAVED_PUB_BONUS_M : 0;
      candidates.push({ pub, biasM: repeatCount * REPEAT_PENALTY_M - bonusM });
    }
  }
  return candidates;
}

/** Up to `limit` copies of `plan` with one more pub that is not shut, cheapest first. */
function listExtensions(
  plan: Plan,
  limit: number,
  candidates: Candidate[],
  request: CrawlRequest,
): Plan[] {
  const from = plan.pubs.at(-1) ?? request.origin;
  const options = candidates
    .filter(({ pub }) => !plan.pubs.includes(pub))
    .map(({ pub, biasM }) => {
      const distanceM = calculateDistanceM(from, pub);
      return { pub, distanceM, costM: plan.costM + distanceM + biasM };
    })
    .sort((first, second) => first.costM - second.costM);
  const extensions: Plan[] = [];
  for (const { pub, distanceM, costM } of options) {
    const arrival = plan.lastVisit
      ? addWalkDuration(
          plan.lastVisit.departure,
          estimateWalkDurationS(distanceM),
        )
      : request.firstArrival;
    const lastVisit = createVisit(arrival, request.minutesPerStop);
    if (!isPubClosedDuring(pub, lastVisit)) {
      extensions.push({ pubs: [...plan.pubs, pub], lastVisit, costM });
    }
    if (extensions.length === limit) {
      break;
    }
  }
  return extensions;
}

function completePlan(
  plan: Plan,
  candidates: Candidate[],
  request: CrawlRequest,
): Plan {
  const extension =
    plan.pubs.length < request.stopCount
      ? listExtensions(plan, 1, candidates, request).at(0)
      : undefined;
  return extension ? completePlan(extension, candidates, request) : plan;
}

/** Reorders for a shorter walk, unless that reaches a pub while it is shut. */
function shortenWalk(pubs: Pub[], request: CrawlRequest): Pub[] {
  const orderedPubs = sortForShortWalk(pubs);
  const visits = listVisits(
    request.firstArrival,
    request.minutesPerStop,
    resolveLegs(orderedPubs, {}),
  );
  const hasClosedPub = orderedPubs.some(
    (pub, index) =>
      index > 0 && isPubClosedDuring(pub, getElement(visits, index)),
  );
  return hasClosedPub ? pubs : orderedPubs;
}

/**
 * Chooses stops with short walks between them. The result is shorter than
 * `stopCount` when too few of `pubs` are open.
 */
export function generateCrawl(
  pubs: readonly Pub[],
  request: CrawlRequest,
): Pub[] {
  const { firstPub, firstArrival, minutesPerStop, stopCount, rejectedPlans } =
    request;
  const candidates = listCandidates(
    pubs.filter(pub => pub.id !== firstPub?.id),
    request,
  );
  const initialPlan: Plan = firstPub
    ? {
        pubs: [firstPub],
        lastVisit: createVisit(firstArrival, minutesPerStop),
        costM: 0,
      }
    : { pubs: [], lastVisit: null, costM: 0 };
  const plans = listExtensions(
    initialPlan,
    stopCount + EXTRA_BRANCH_COUNT,
    candidates,
    request,
  )
    .map(plan => completePlan(plan, candidates, request))
    .sort(
      (first, second) =>
        second.pubs.length - first.pubs.length || first.costM - second.costM,
    );
  const bestPlan = plans.at(0) ?? initialPlan;
  const rejectedPubIds = rejectedPlans.at(-1) ?? [];
  const differentPlan = plans.find(
    plan =>
      plan.pubs.length === bestPlan.pubs.length &&
      plan.pubs.some(pub => !rejectedPubIds.includes(pub.id)),
  );
  return shortenWalk((differentPlan ?? bestPlan).pubs, request);
}
