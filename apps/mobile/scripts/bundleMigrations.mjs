// Metro cannot import .sql files, so the app reads drizzle-kit's output as one JSON file.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

const migrations = readMigrationFiles({
  migrationsFolder: MIGRATIONS_DIRECTORY,
}).map(migration => migration.sql.map(statement => statement.trim()));

writeFileSync(
  `${MIGRATIONS_DIRECTORY}/bundle.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
