import { buildCrawl } from '../../../testing/crawlFactory';
import { createPhone } from '../../../testing/phone';
import { addDrink } from '../../../testing/phoneActions';
import {
  buildCoordinate,
  buildPub,
  buildPubs,
  LEEDS,
} from '../../../testing/pubFactory';
import type { Pub } from '../../domain/pubs/pub';
import { saveCrawl } from '../crawls/crawlRepository';
import { evictPubs, isAreaFetched, saveAreaPubs } from './areaCache';
import { getPub, listPubsInArea, savePubs } from './pubRepository';
import { saveReport } from './reportRepository';

const EARLIER = '2027-01-09T19:00:00.000Z';
const LATER = '2027-01-09T20:00:00.000Z';
const AREA = { ...LEEDS, radiusM: 1500, includeBars: false };
const EMPTY_PAGE = { pubs: [], totalCount: 0 };

async function createPhoneWithArea(pubs: Pub[], totalCount = pubs.length) {
  const phone = await createPhone();
  await saveAreaPubs(phone.database, AREA, { pubs, totalCount }, EARLIER);
  return phone;
}

describe('isAreaFetched', () => {
  it.each([
    ['the same area, although it has no pubs', AREA, true],
    ['a smaller area inside it', { ...AREA, radiusM: 500 }, true],
    ['an area 50 m away', { ...AREA, ...buildCoordinate(50) }, true],
    ['an area 1 km away', { ...AREA, ...buildCoordinate(1000) }, false],
    ['a wider area', { ...AREA, radiusM: 3000 }, false],
    ['the same area with bars', { ...AREA, includeBars: true }, false],
  ])('judges %s', async (_name, area, expected) => {
    const { database } = await createPhoneWithArea([]);

    expect(await isAreaFetched(database, area)).toBe(expected);
  });

  it('is false beyond the last pub of a capped response', async () => {
    const { database } = await createPhoneWithArea(buildPubs(3), 900);

    expect(await isAreaFetched(database, AREA)).toBe(false);
  });
});

describe('saveAreaPubs', () => {
  it('stops listing a pub that the server no longer returns', async () => {
    const { database } = await createPhoneWithArea([buildPub()]);

    await saveAreaPubs(database, AREA, EMPTY_PAGE, LATER);

    expect(await listPubsInArea(database, AREA)).toEqual([]);
  });

  it('keeps an unlisted pub readable by id', async () => {
    const { database } = await createPhoneWithArea([buildPub()]);

    await saveAreaPubs(database, AREA, EMPTY_PAGE, LATER);

    expect(await getPub(database, 'node/1')).toEqual(buildPub());
  });

  it('keeps listing pubs beyond the end of a capped response', async () => {
    const pubs = buildPubs(3);
    const { database } = await createPhoneWithArea(pubs);

    await saveAreaPubs(
      database,
      AREA,
      { pubs: pubs.slice(0, 2), totalCount: 3 },
      LATER,
    );

    expect(await listPubsInArea(database, AREA)).toEqual(pubs);
  });
});

describe('evictPubs', () => {
  /** node/1 to node/3 are older than way/1. */
  async function createPhoneWithOldPubs() {
    const phone = await createPhoneWithArea(buildPubs(3));
    await savePubs(phone.database, [buildPub({ id: 'way/1' })], LATER);
    return phone;
  }

  it('keeps only the newest pubs', async () => {
    const { database } = await createPhoneWithOldPubs();

    await evictPubs(database, [], 1);

    expect(await listPubsInArea(database, AREA)).toMatchObject([
      { id: 'way/1' },
    ]);
  });

  it('deletes nothing below the limit', async () => {
    const { database } = await createPhoneWithOldPubs();

    await evictPubs(database, [], 5);

    expect(await listPubsInArea(database, AREA)).toHaveLength(4);
  });

  it('forgets that the area of an evicted pub was fetched', async () => {
    const { database } = await createPhoneWithOldPubs();

    await evictPubs(database, [], 1);

    expect(await isAreaFetched(database, AREA)).toBe(false);
  });

  it('keeps a marked pub', async () => {
    const { database } = await createPhoneWithOldPubs();

    await evictPubs(database, ['node/1'], 1);

    expect(await getPub(database, 'node/1')).not.toBeNull();
  });

  it('keeps the pub of a drink', async () => {
    const phone = await createPhoneWithOldPubs();
    await addDrink(phone, { pubId: 'node/1' });

    await evictPubs(phone.database, [], 1);

    expect(await getPub(phone.database, 'node/1')).not.toBeNull();
  });

  it('keeps the pub of a crawl stop', async () => {
    const { database } = await createPhoneWithOldPubs();
    await saveCrawl(database, buildCrawl());

    await evictPubs(database, [], 1);

    expect(await getPub(database, 'node/1')).not.toBeNull();
  });

  it('keeps the pub of a report', async () => {
    const { database } = await createPhoneWithOldPubs();
    await saveReport(database, {
      pubId: 'node/1',
      subject: 'quiz',
      quizDay: 'Tue',
      isPresent: null,
      userId: 'user-1',
      updatedAt: LATER,
      synced: false,
    });

    await evictPubs(database, [], 1);

    expect(await getPub(database, 'node/1')).not.toBeNull();
  });
});
