import { createStandInSqlite } from '../../dev/standIns/sqlite';
import {
  clearDatabase,
  createDatabase,
  prepareDatabase,
  type Database,
} from './database';
import { NewerVersionError } from './newerVersionError';

const FIRST_MIGRATION = [
  'CREATE TABLE parents (id INTEGER PRIMARY KEY)',
  'CREATE TABLE children (parent_id INTEGER REFERENCES parents)',
];
const SECOND_MIGRATION = ["ALTER TABLE parents ADD name TEXT DEFAULT 'new'"];

async function createTestDatabase(migrations = [FIRST_MIGRATION]) {
  const database = createDatabase(createStandInSqlite());
  await prepareDatabase(database, migrations);
  await database.run('INSERT INTO parents (id) VALUES (1)');
  return database;
}

async function listParents(database: Database) {
  return database.values('SELECT * FROM parents');
}

describe('prepareDatabase', () => {
  it('applies only the pending migrations', async () => {
    const database = await createTestDatabase();

    await prepareDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(await listParents(database)).toEqual([[1, 'new']]);
  });

  it('applies a migration once when two calls overlap', async () => {
    const database = await createTestDatabase();
    const migrations = [FIRST_MIGRATION, SECOND_MIGRATION];

    await Promise.all([
      prepareDatabase(database, migrations),
      prepareDatabase(database, migrations),
    ]);

    expect(await listParents(database)).toEqual([[1, 'new']]);
  });

  it('changes nothing when a migration fails', async () => {
    const database = await createTestDatabase();
    const migrations = [FIRST_MIGRATION, [...SECOND_MIGRATION, 'INVALID']];

    await expect(prepareDatabase(database, migrations)).rejects.toThrow(
      'INVALID',
    );

    expect(await listParents(database)).toEqual([[1]]);
  });

  it('refuses a newer database without altering it', async () => {
    const database = await createTestDatabase([
      FIRST_MIGRATION,
      SECOND_MIGRATION,
    ]);

    await expect(prepareDatabase(database, [FIRST_MIGRATION])).rejects.toThrow(
      NewerVersionError,
    );

    expect(await database.get('PRAGMA user_version')).toEqual([2]);
  });

  it('enforces foreign keys', async () => {
    const database = await createTestDatabase();

    const insertion = database.run('INSERT INTO children VALUES (2)');

    await expect(insertion).rejects.toThrow('INSERT INTO children');
  });
});

describe('transactions', () => {
  it('keep a concurrent write when they roll back', async () => {
    const database = await createTestDatabase();
    let concurrentWrite: Promise<unknown> | undefined;

    const failingTransaction = database.transaction(async transaction => {
      concurrentWrite = database
        .run('INSERT INTO parents VALUES (2)')
        .execute();
      await transaction.run('INSERT INTO parents VALUES (3)');
      transaction.rollback();
    });
    await expect(failingTransaction).rejects.toThrow('Rollback');
    await concurrentWrite;

    expect(await listParents(database)).toEqual([[1], [2]]);
  });

  it('run one at a time', async () => {
    const database = await createTestDatabase();
    const incrementId = () =>
      database.transaction(async transaction => {
        const [id] = await transaction.get<[number]>('SELECT id FROM parents');
        await transaction.run(`UPDATE parents SET id = ${id + 1}`);
      });

    await Promise.all([incrementId(), incrementId(), incrementId()]);

    expect(await listParents(database)).toEqual([[4]]);
  });
});

it('clearDatabase empties tables that refer to each other', async () => {
  const database = await createTestDatabase();
  await database.run('INSERT INTO children VALUES (1)');

  await clearDatabase(database);

  expect(await listParents(database)).toEqual([]);
});
