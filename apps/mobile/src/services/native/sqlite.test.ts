import { nativeModules } from '../../../testing/nativeModules';
import { nativeSqlite } from './sqlite';

const { OPSQLite, ReactNativeFs } = nativeModules;

it('keeps the iOS database in a directory that is excluded from backup', async () => {
  OPSQLite.open.mockReturnValue({});
  const location = '/app/Library/Application Support';

  await nativeSqlite.openDatabase();

  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith(location, {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(OPSQLite.open).toHaveBeenCalledWith({
    name: 'ginnel.sqlite',
    location,
  });
});

it('returns rows as arrays of values', async () => {
  const result = {
    rowsAffected: 0,
    columnNames: ['id', 'name'],
    rawRows: [['node/1', 'The Crown']],
  };
  OPSQLite.open.mockReturnValue({ executeRaw: async () => result });
  const connection = await nativeSqlite.openDatabase();

  expect(await connection.execute('SELECT id, name FROM pubs')).toEqual([
    ['node/1', 'The Crown'],
  ]);
});

it('rejects when the file cannot be opened', async () => {
  OPSQLite.open.mockImplementation(() => {
    throw new Error('could not open database');
  });

  await expect(nativeSqlite.openDatabase()).rejects.toThrow('could not open');
});
