// Each sample is frozen data as a released version wrote it. A new version adds a sample.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createStandInSqlite } from '../../dev/standIns/sqlite';
import { createStandInKeyValueStore } from '../../dev/standIns/storage';
import keyValueSample from '../../testing/samples/keyValueStore-v1.json';
import { pubSchema } from '../domain/pubs/pub';
import { listCrawls } from './crawls/crawlRepository';
import { createDatabase, prepareDatabase } from './database';
import { createDocumentStore } from './documents';
import { listAllDrinks } from './drinks/drinkRepository';
import { marksDocument } from './pubs/marks';
import { getPub } from './pubs/pubRepository';
import { recentSearchesDocument } from './pubs/recentSearches';
import { accountDocument } from './session';
import { settingsDocument } from './settings';
import { countUnsyncedDrinks } from './sync/drinkOutbox';
import { listUnsyncedReports } from './sync/reportOutbox';

describe('a version 1 database', () => {
  const sampleBytes = readFileSync(
    path.join(__dirname, '../../testing/samples/database-v1.sqlite'),
  );

  async function openDatabase(fileBytes?: Uint8Array) {
    const database = createDatabase(
      createStandInSqlite(fileBytes && Uint8Array.from(fileBytes)),
    );
    await prepareDatabase(database);
    return database;
  }

  it('migrates to the schema of a fresh install', async () => {
    const schemaQuery = 'SELECT sql FROM sqlite_master ORDER BY name';
    const freshDatabase = await openDatabase();

    const database = await openDatabase(sampleBytes);

    expect(await database.values(schemaQuery)).toEqual(
      await freshDatabase.values(schemaQuery),
    );
  });

  it('keeps its pubs valid', async () => {
    const database = await openDatabase(sampleBytes);

    expect(pubSchema.parse(await getPub(database, 'node/1'))).toMatchObject({
      name: 'The Crown',
      beerGarden: true,
    });
  });

  it('keeps its drinks', async () => {
    const database = await openDatabase(sampleBytes);

    expect(await listAllDrinks(database)).toMatchObject([
      { units: 2.6, notes: 'Citrus 🍋', pubId: 'node/1' },
    ]);
  });

  it('keeps the progress of its active crawl', async () => {
    const database = await openDatabase(sampleBytes);

    expect(await listCrawls(database)).toMatchObject([
      {
        state: 'active',
        stops: [
          { status: 'arrived' },
          { status: 'pending' },
          { status: 'pending' },
        ],
      },
    ]);
  });

  it('keeps a drink and a deletion queued', async () => {
    const database = await openDatabase(sampleBytes);

    expect(await countUnsyncedDrinks(database)).toBe(2);
  });

  it('keeps a report queued', async () => {
    const database = await openDatabase(sampleBytes);

    expect(await listUnsyncedReports(database)).toMatchObject([
      { quizDay: 'Tue' },
    ]);
  });
});

describe('version 1 of AsyncStorage', () => {
  it.each([
    {
      document: settingsDocument,
      expected: {
        distanceUnit: 'miles',
        town: { name: 'Leeds' },
        syncDrinks: true,
      },
    },
    { document: accountDocument, expected: { email: 'sam@example.com' } },
    {
      document: marksDocument,
      expected: { 'node/1': { favourite: true, visited: true, synced: false } },
    },
    {
      document: recentSearchesDocument,
      expected: [{ place: { name: 'York' } }, { pub: { id: 'node/1' } }],
    },
  ])('keeps its $document.key', async ({ document, expected }) => {
    const keyValueStore = createStandInKeyValueStore();
    for (const [key, value] of Object.entries(keyValueSample)) {
      await keyValueStore.setItem(key, JSON.stringify(value));
    }

    const data =
      await createDocumentStore(keyValueStore).read<unknown>(document);

    expect(data).toMatchObject(expected);
  });
});
