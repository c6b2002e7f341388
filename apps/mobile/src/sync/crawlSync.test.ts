import { FakeApiError } from '../../dev/fakeApi/route';
import { buildStopId } from '../../testing/crawlFactory';
import {
  createCrawlGroup,
  createPhone,
  syncPhones,
  type Phone,
} from '../../testing/phone';
import {
  changeCrawl,
  listRequestedRoutes,
  removeCrawl,
  renameCrawl,
} from '../../testing/phoneActions';
import type { Crawl } from '../domain/crawls/crawl';
import { findCrawl } from '../storage/crawls/crawlRepository';
import { listRejectedItems } from '../storage/sync/rejectedItems';
import { deletionApi } from '../store/account/deletionApi';

async function arriveAtFirstStop(
  phone: Phone,
  crawl: Crawl,
  { sharesProgress = false } = {},
) {
  await changeCrawl(phone, crawl, { type: 'start', sharesProgress });
  await changeCrawl(phone, crawl, { type: 'arrive', stopId: buildStopId(1) });
}

describe('plan edits', () => {
  it('reach a member after a failed upload is repeated', async () => {
    const { owner, member, crawl } = await createCrawlGroup();
    await renameCrawl(owner, crawl, 'Renamed');
    owner.services.http.setFailure('droppedRequest');
    await syncPhones(owner);
    owner.services.http.clearFailure();

    await syncPhones(owner, member);

    expect(await findCrawl(member.database, crawl.id)).toMatchObject({
      name: 'Renamed',
    });
  });

  it('stay queued when made during an upload', async () => {
    const { owner, crawl } = await createCrawlGroup();
    await renameCrawl(owner, crawl, 'First');
    owner.services.http.delayNextResponse(/PUT/, () =>
      renameCrawl(owner, crawl, 'Second'),
    );

    await syncPhones(owner);

    expect(await findCrawl(owner.database, crawl.id)).toMatchObject({
      name: 'Second',
      synced: true,
    });
  });

  it("keep a member's own progress", async () => {
    const { owner, member, crawl } = await createCrawlGroup();
    await arriveAtFirstStop(member, crawl);
    await changeCrawl(owner, crawl, {
      type: 'reorderStops',
      stopIds: [1, 3, 2].map(buildStopId),
    });

    await syncPhones(owner, member);

    expect((await findCrawl(member.database, crawl.id))?.stops).toMatchObject([
      { pubId: 'node/1', status: 'arrived' },
      { pubId: 'node/3', status: 'pending' },
      { pubId: 'node/2', status: 'pending' },
    ]);
  });

  it('are reported when the server refuses them', async () => {
    const { owner, crawl } = await createCrawlGroup();
    await renameCrawl(owner, crawl, 'Renamed');
    owner.services.http.setFailure(
      new FakeApiError(404, 'pub_not_found'),
      /PUT/,
    );

    await syncPhones(owner);

    expect(await listRejectedItems(owner.database)).toMatchObject([
      { message: "Your changes to Renamed couldn't be shared." },
    ]);
  });
});

describe('progress', () => {
  it('stays on the phone unless the owner agrees', async () => {
    const { owner, crawl } = await createCrawlGroup();
    await arriveAtFirstStop(owner, crawl);
    await renameCrawl(owner, crawl, 'Renamed');

    await syncPhones(owner);

    expect(JSON.stringify(owner.services.http.requests)).not.toMatch(
      /progress|arrived|status/,
    );
  });

  it('reaches a member once the owner agrees', async () => {
    const { owner, member, crawl } = await createCrawlGroup();
    await arriveAtFirstStop(owner, crawl, { sharesProgress: true });

    await syncPhones(owner, member);

    expect(await findCrawl(member.database, crawl.id)).toMatchObject({
      ownerStopId: buildStopId(1),
    });
  });

  it('is withdrawn when the owner stops sharing it', async () => {
    const { owner, member, crawl } = await createCrawlGroup();
    await arriveAtFirstStop(owner, crawl, { sharesProgress: true });
    await syncPhones(owner, member);
    await changeCrawl(owner, crawl, {
      type: 'setSharesProgress',
      sharesProgress: false,
    });

    await syncPhones(owner, member);

    expect(await findCrawl(member.database, crawl.id)).toMatchObject({
      ownerStopId: null,
    });
  });

  it('of a member, including End crawl, sends nothing', async () => {
    const { member, crawl } = await createCrawlGroup();
    const expectedRoutes = listRequestedRoutes(member);
    await arriveAtFirstStop(member, crawl);
    await changeCrawl(member, crawl, { type: 'end' });

    await member.syncEngine.runSync('push');

    expect(listRequestedRoutes(member)).toEqual(expectedRoutes);
  });
});

describe('deletion', () => {
  it.each([
    ['the crawl', removeCrawl],
    [
      'their account',
      (owner: Phone) =>
        owner.dispatch(deletionApi.endpoints.deleteAccount.initiate()),
    ],
  ])(
    'leaves a member a detached copy when the owner deletes %s',
    async (_, runDeletion) => {
      const { owner, member, crawl } = await createCrawlGroup();
      await runDeletion(owner, crawl);

      await syncPhones(owner, member);

      expect(await findCrawl(member.database, crawl.id)).toMatchObject({
        isDetached: true,
        shareCode: null,
        stops: crawl.stops,
      });
    },
  );

  it('is reported to a member after the code has expired', async () => {
    const { owner, member, crawl } = await createCrawlGroup();
    await removeCrawl(owner, crawl);
    member.services.clock.setNow('2027-01-24T00:00Z');

    await syncPhones(owner, member);

    expect(await findCrawl(member.database, crawl.id)).toMatchObject({
      isDetached: true,
      shareCode: null,
    });
  });

  it.each(['owner', 'member'] as const)(
    'by the %s leaves their other phone a copy with no notice',
    async role => {
      const { crawl, ...phones } = await createCrawlGroup();
      const otherPhone = await createPhone({
        email: `${role}@example.com`,
        fakeApi: phones.owner.fakeApi,
      });
      await syncPhones(otherPhone);
      await removeCrawl(phones[role], crawl);

      await syncPhones(phones[role], otherPhone);

      expect(await findCrawl(otherPhone.database, crawl.id)).toMatchObject({
        isDetached: false,
        shareCode: null,
      });
    },
  );

  it("removes the owner's row once the server has confirmed", async () => {
    const { owner, crawl } = await createCrawlGroup();
    await removeCrawl(owner, crawl);

    await syncPhones(owner);

    expect(await findCrawl(owner.database, crawl.id)).toBeNull();
  });

  it('by a member only ends their membership', async () => {
    const { owner, member, crawl } = await createCrawlGroup();
    await removeCrawl(member, crawl);

    await syncPhones(member, owner);

    expect(await findCrawl(owner.database, crawl.id)).toMatchObject({
      state: 'shared',
      memberCount: 1,
    });
  });

  it.each(['captivePortal', 'malformedBody', 'serverError'] as const)(
    'is not inferred from a %s',
    async failure => {
      const { member, crawl } = await createCrawlGroup();
      member.services.http.setFailure(failure);

      await syncPhones(member);

      expect(await findCrawl(member.database, crawl.id)).toMatchObject({
        shareCode: crawl.shareCode,
      });
    },
  );
});

it.each(['owner', 'member'])(
  "brings a shared crawl to the %s's new phone",
  async role => {
    const { owner, crawl } = await createCrawlGroup();
    const newPhone = await createPhone({
      email: `${role}@example.com`,
      fakeApi: owner.fakeApi,
    });

    await syncPhones(newPhone);

    expect(await findCrawl(newPhone.database, crawl.id)).toMatchObject({
      role,
      stops: crawl.stops,
    });
  },
);
