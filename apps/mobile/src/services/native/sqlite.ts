import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { SqliteService, SqlValue } from '../sqlite';

const DATABASE_NAME = 'ginnel.sqlite';

/** The file holds the drink log, so it is excluded from backup. Android's manifest does that. */
async function openDatabaseFile() {
  if (Platform.OS === 'android') {
    return open({ name: DATABASE_NAME });
  }
  // AsyncStorage is also in this directory, so a restore never brings back one store without the other.
  const location = `${LibraryDirectoryPath}/Application Support`;
  await mkdir(location, { NSURLIsExcludedFromBackupKey: true });
  return open({ name: DATABASE_NAME, location });
}

export const nativeSqlite: SqliteService = {
  async openDatabase() {
    const database = await openDatabaseFile();
    return {
      async execute(sql, parameters = []) {
        const { rawRows } = await database.executeRaw(sql, parameters);
        // The schema has no BLOB column, which is the only other value type.
        return rawRows as SqlValue[][];
      },
    };
  },
};
