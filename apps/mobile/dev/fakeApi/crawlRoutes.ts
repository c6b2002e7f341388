import { validate as isUuid } from 'uuid';

import { DEFAULT_MINUTES_PER_STOP } from '../../src/domain/crawls/crawl';
import { addUkDays } from '../../src/domain/ukTime';
import { getPub } from './pubRoutes';
import {
  createRandomCode,
  defineRoute,
  FakeApiError,
  type RouteContext,
} from './route';
import type { FakeCrawl, FakeState, Schemas } from './state';

/** Without Z, so that "ZZZZZZ" is never issued. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXY23456789';
const CODE_LIFETIME_DAYS = 7;

export function findCrawl(state: FakeState, crawlId: string) {
  return [...state.crawlsByCode.values()].find(
    ({ plan }) => plan.id === crawlId,
  );
}

export function removeCrawl(state: FakeState, crawl: FakeCrawl): void {
  state.crawlsByCode.delete(crawl.shareCode);
  notifyMembers(crawl);
}

function notifyMembers(crawl: FakeCrawl): void {
  crawl.eventListeners.forEach(listener => listener());
}

function getCrawlByCode({ state, pathParameter }: RouteContext): FakeCrawl {
  const crawl = state.crawlsByCode.get(pathParameter);
  if (!crawl) {
    throw new FakeApiError(404, 'code_not_found');
  }
  return crawl;
}

function getJoinedCrawl({
  state,
  pathParameter,
  getUser,
}: RouteContext): FakeCrawl {
  const user = getUser();
  const crawl = findCrawl(state, pathParameter);
  if (!crawl?.members.has(user)) {
    const hasLeft = crawl?.formerMembers.has(user);
    throw new FakeApiError(
      404,
      hasLeft ? 'not_crawl_member' : 'crawl_not_found',
    );
  }
  return crawl;
}

function requireOwner(context: RouteContext, crawl: FakeCrawl): FakeCrawl {
  if (crawl.owner !== context.getUser()) {
    throw new FakeApiError(403, 'not_crawl_owner');
  }
  return crawl;
}

function buildPreview(
  { state }: RouteContext,
  crawl: FakeCrawl,
): Schemas['CrawlPreview'] {
  const { id, name, date, startTime, minutesPerStop, stops } = crawl.plan;
  return {
    id,
    name,
    date,
    startTime: startTime ?? null,
    minutesPerStop: minutesPerStop ?? DEFAULT_MINUTES_PER_STOP,
    stops: stops.map(stop => ({ ...stop, pub: getPub(state, stop.pubId) })),
    shareCode: crawl.shareCode,
    shareUrl: `https://ginnel.test/join/${crawl.shareCode}`,
    codeValidUntil: addUkDays(date, CODE_LIFETIME_DAYS),
    memberCount: crawl.members.size,
  };
}

function buildSharedCrawl(
  context: RouteContext,
  crawl: FakeCrawl,
): Schemas['SharedCrawl'] {
  return {
    ...buildPreview(context, crawl),
    isOwner: crawl.owner === context.getUser(),
    updatedAt: crawl.plan.updatedAt,
    ownerStopId: crawl.ownerStopId,
    ownerStopUpdatedAt: crawl.ownerStopUpdatedAt,
  };
}

function savePlan(
  context: RouteContext<unknown, Schemas['CrawlPlan']>,
  crawl: FakeCrawl,
) {
  const { state, body } = context;
  requireOwner(context, crawl);
  body.stops.forEach(stop => getPub(state, stop.pubId));
  if (body.updatedAt > crawl.plan.updatedAt) {
    crawl.plan = { ...body, id: crawl.plan.id };
  }
  state.crawlsByCode.set(crawl.shareCode, crawl);
  notifyMembers(crawl);
  return buildSharedCrawl(context, crawl);
}

export const crawlRoutes = [
  defineRoute('post', '/crawls', context => {
    const { state, body, getUser } = context;
    const crawl = findCrawl(state, body.id) ?? {
      plan: body,
      shareCode: createRandomCode(CODE_ALPHABET),
      owner: getUser(),
      members: new Set([getUser()]),
      formerMembers: new Set(),
      ownerStopId: null,
      ownerStopUpdatedAt: null,
      eventListeners: new Set(),
    };
    return savePlan(context, crawl);
  }),
  defineRoute('get', '/crawls', context => {
    const user = context.getUser();
    const crawls = [...context.state.crawlsByCode.values()]
      .filter(crawl => crawl.members.has(user))
      .map(crawl => buildSharedCrawl(context, crawl));
    return { crawls };
  }),
  defineRoute('post', '/crawls/{code}/join', context => {
    const crawl = getCrawlByCode(context);
    crawl.members.add(context.getUser());
    notifyMembers(crawl);
    return buildSharedCrawl(context, crawl);
  }),
  defineRoute('delete', '/crawls/{id}/membership', context => {
    const crawl = getJoinedCrawl(context);
    crawl.members.delete(context.getUser());
    crawl.formerMembers.add(context.getUser());
    notifyMembers(crawl);
  }),
  defineRoute('put', '/crawls/{id}/progress', context => {
    const crawl = requireOwner(context, getJoinedCrawl(context));
    crawl.ownerStopId = context.body.ownerStopId;
    crawl.ownerStopUpdatedAt = context.body.updatedAt ?? null;
    notifyMembers(crawl);
  }),
  defineRoute('get', '/crawls/{id}', context =>
    isUuid(context.pathParameter)
      ? buildSharedCrawl(context, getJoinedCrawl(context))
      : buildPreview(context, getCrawlByCode(context)),
  ),
  defineRoute('put', '/crawls/{id}', context =>
    savePlan(context, getJoinedCrawl(context)),
  ),
  defineRoute('delete', '/crawls/{id}', context =>
    removeCrawl(context.state, requireOwner(context, getJoinedCrawl(context))),
  ),
];
