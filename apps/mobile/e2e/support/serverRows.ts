import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { escapeIdentifier, type Client } from 'pg';

import { createApi } from '../../src/api/api';
import { getUkDate } from '../../src/domain/ukTime';
import { encodePlan } from '../../src/sync/sharedCrawls';
import { buildCrawl } from '../../testing/crawlFactory';
import { fetchCredentials } from '../../testing/headlessPhone';

export async function getUserId(
  database: Client,
  email: string,
): Promise<string> {
  const { rows } = await database.query(
    'SELECT id FROM users WHERE email = $1',
    [email],
  );
  return rows[0].id;
}

export async function listTablesReferencingUsers(
  database: Client,
): Promise<string[]> {
  const { rows } = await database.query(
    `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
     WHERE confrelid = 'users'::regclass`,
  );
  return rows.map(row => row.name);
}

/** Searches every column of every table, so it needs no foreign key and no list of tables. */
export async function listTablesContaining(
  database: Client,
  values: string[],
): Promise<string[]> {
  const { rows: tables } = await database.query(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await database.query(
      `SELECT FROM ${escapeIdentifier(name)} AS whole_row WHERE whole_row::text LIKE ANY ($1)`,
      [values.map(value => `%${value}%`)],
    );
    if (rowCount) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

/** Gives the account both kinds of report, a deleted crawl and a shared one, whose id is returned. */
export async function addCrawlsAndReports(
  apiUrl: string,
  email: string,
): Promise<string> {
  const { token } = await fetchCredentials(apiUrl, email);
  const api = createApi({
    http: { apiUrl, adapter: axios.getAdapter('http') },
    getToken: () => token,
    onUnauthorized: async () => {},
  });
  const now = new Date();
  const plan = encodePlan(
    buildCrawl({ date: getUkDate(now) }),
    now.toISOString(),
  );

  await api.reportQuiz('node/20', { day: 'Tue' });
  await api.reportFeature('node/20', {
    feature: 'dogFriendly',
    isPresent: true,
  });
  const deletedCrawl = await api.publishCrawl({ ...plan, id: randomUUID() });
  await api.deleteCrawl(deletedCrawl.id);
  const sharedCrawl = await api.publishCrawl({ ...plan, id: randomUUID() });
  return sharedCrawl.id;
}
