import { createPhone } from '../../../testing/phone';
import {
  buildCoordinate,
  buildPub,
  buildPubs,
  LEEDS,
} from '../../../testing/pubFactory';
import {
  getPub,
  listPubsByIds,
  listPubsInArea,
  savePubs,
  saveRequestedPub,
  searchCachedPubs,
} from './pubRepository';

const EARLIER = '2027-01-09T19:00:00.000Z';
const LATER = '2027-01-09T19:00:05.000Z';
const NEXT_YEAR = '2028-01-09T19:00:00.000Z';
const AREA = { ...LEEDS, radiusM: 250, includeBars: false };

describe('savePubs', () => {
  it.each([
    ['replaces an older copy', EARLIER, LATER, 'Second'],
    ['keeps a newer copy', LATER, EARLIER, 'First'],
    ['replaces a copy dated by a wrong clock', NEXT_YEAR, EARLIER, 'Second'],
  ])('%s', async (_name, firstCachedAt, secondCachedAt, expectedName) => {
    const { database } = await createPhone();
    await savePubs(database, [buildPub({ name: 'First' })], firstCachedAt);

    await savePubs(database, [buildPub({ name: 'Second' })], secondCachedAt);

    expect(await getPub(database, 'node/1')).toEqual(
      buildPub({ name: expectedName }),
    );
  });
});

describe('saveRequestedPub for a merged id', () => {
  async function saveMergedPub() {
    const { database } = await createPhone();
    await savePubs(database, [buildPub({ id: 'node/2' })], EARLIER);
    await saveRequestedPub(
      database,
      'node/2',
      buildPub({ name: 'Renamed' }),
      LATER,
    );
    return { database };
  }

  it('refreshes the copy under that id', async () => {
    const { database } = await saveMergedPub();

    expect(await getPub(database, 'node/2')).toEqual(
      buildPub({ id: 'node/2', name: 'Renamed' }),
    );
  });

  it('lists the pub once', async () => {
    const { database } = await saveMergedPub();

    expect(await listPubsInArea(database, AREA)).toMatchObject([
      { id: 'node/1' },
    ]);
  });
});

describe('listPubsByIds', () => {
  it('returns each cached pub once and omits unknown ids', async () => {
    const { database } = await createPhone({ cachedPubs: [buildPub()] });

    expect(
      await listPubsByIds(database, ['node/1', 'node/1', 'way/1']),
    ).toEqual([buildPub()]);
  });
});

describe('listPubsInArea', () => {
  it('returns the pubs inside the radius, nearest first', async () => {
    const pubs = buildPubs(5, -100);
    const { database } = await createPhone({ cachedPubs: pubs });

    expect(await listPubsInArea(database, AREA)).toEqual(pubs.slice(0, 3));
  });

  it.each([
    [false, 0],
    [true, 1],
  ])(
    'with includeBars %s returns %d bars',
    async (includeBars, expectedCount) => {
      const { database } = await createPhone({
        cachedPubs: [buildPub({ kind: 'bar' })],
      });

      expect(
        await listPubsInArea(database, { ...AREA, includeBars }),
      ).toHaveLength(expectedCount);
    },
  );

  it('omits a pub that has closed down', async () => {
    const { database } = await createPhone({
      cachedPubs: [buildPub({ isClosed: true })],
    });

    expect(await listPubsInArea(database, AREA)).toEqual([]);
  });
});

describe('searchCachedPubs', () => {
  const cachedPubs = [
    buildPub({ id: 'node/1', name: 'Whitelock’s' }),
    buildPub({
      id: 'node/2',
      name: 'The Red Lion',
      address: 'Merchantgate, York',
      ...buildCoordinate(30_000),
    }),
    buildPub({ id: 'node/3', name: 'Red Lion' }),
    buildPub({ id: 'node/4', name: 'Hope & Anchor' }),
  ];

  it.each([
    ["WHITELOCK'S", ['node/1']],
    ['the red li', ['node/3', 'node/2']],
    ['red lion york', ['node/2']],
    ['hope and anchor', ['node/4']],
    ['%%', []],
    ['r_d', []],
    ["''", []],
  ])('for "%s" finds %j', async (query, expectedIds) => {
    const { database } = await createPhone({ cachedPubs });

    const pubs = await searchCachedPubs(database, query, LEEDS);

    expect(pubs.map(pub => pub.id)).toEqual(expectedIds);
  });
});
