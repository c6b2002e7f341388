import { SAMPLE_PUBS } from '../../dev/fakeApi/sampleData';
import { buildCrawl } from '../../testing/crawlFactory';
import { createCrawlGroup, createPhone, syncPhones } from '../../testing/phone';
import {
  joinCrawl,
  removeCrawl,
  renameCrawl,
  saveAndShareCrawl,
  shareCrawl,
} from '../../testing/phoneActions';
import { findCrawl, listCrawls } from '../storage/crawls/crawlRepository';

const OWNER_OPTIONS = { email: 'owner@example.com', cachedPubs: SAMPLE_PUBS };

async function shareWithDroppedResponse() {
  const owner = await createPhone(OWNER_OPTIONS);
  const crawl = buildCrawl();
  owner.services.http.setFailure('droppedResponse');
  await Promise.allSettled([saveAndShareCrawl(owner, crawl)]);
  owner.services.http.clearFailure();
  return { owner, crawl };
}

describe('sharing', () => {
  it('turns a draft into a shared crawl with a code', async () => {
    const owner = await createPhone(OWNER_OPTIONS);

    const { id } = await saveAndShareCrawl(owner, buildCrawl());

    expect(await findCrawl(owner.database, id)).toMatchObject({
      state: 'shared',
      shareCode: expect.stringMatching(/^\w{6}$/),
      codeValidUntil: '2027-01-23',
      synced: true,
    });
  });

  it('needs two stops', async () => {
    const owner = await createPhone(OWNER_OPTIONS);

    const result = saveAndShareCrawl(owner, buildCrawl({ stopCount: 1 }));

    await expect(result).rejects.toEqual({
      kind: 'rule',
      message: 'Add at least 2 stops to share',
    });
  });

  it('gives one crawl and one code when it is repeated after a dropped response', async () => {
    const { owner, crawl } = await shareWithDroppedResponse();

    const { shareCode } = await shareCrawl(owner, crawl);

    expect([...owner.fakeApi.state.crawlsByCode.keys()]).toEqual([shareCode]);
  });

  it('keeps an edit made after a dropped response', async () => {
    const { owner, crawl } = await shareWithDroppedResponse();
    await renameCrawl(owner, crawl, 'Renamed');

    await syncPhones(owner, owner);

    expect(await findCrawl(owner.database, crawl.id)).toMatchObject({
      name: 'Renamed',
      state: 'shared',
      synced: true,
    });
  });

  it('moves a crawl to a new id when its id belongs to another account', async () => {
    const { owner } = await createCrawlGroup();
    const other = await createPhone({
      ...OWNER_OPTIONS,
      email: 'other@example.com',
      fakeApi: owner.fakeApi,
    });

    const { id, shareCode } = await saveAndShareCrawl(other, buildCrawl());

    expect(id).not.toBe(buildCrawl().id);
    expect(await listCrawls(other.database)).toMatchObject([
      { id, shareCode, state: 'shared' },
    ]);
  });
});

describe('joining', () => {
  it('stores the same stops for the member', async () => {
    const { member, crawl } = await createCrawlGroup();

    expect(await findCrawl(member.database, crawl.id)).toMatchObject({
      role: 'member',
      stops: crawl.stops,
    });
  });

  it('cancels a departure that is still queued', async () => {
    const { member, crawl } = await createCrawlGroup();
    await removeCrawl(member, crawl);

    await joinCrawl(member, crawl);
    await syncPhones(member);

    expect(await listCrawls(member.database)).toMatchObject([
      { role: 'member', memberCount: 2 },
    ]);
  });
});
