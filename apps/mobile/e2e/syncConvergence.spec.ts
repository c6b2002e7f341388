import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { createStandInSqlite } from '../dev/standIns/sqlite';
import type { Credentials } from '../src/storage/session';
import {
  createHeadlessPhone,
  fetchCredentials,
  type HeadlessPhone,
} from '../testing/headlessPhone';
import { createEmail } from './support/Device';
import { expect, test } from './support/fixtures';
import {
  readSyncedData,
  stepsArbitrary,
  SyncSimulation,
} from './support/syncSimulation';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 30);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const clockSkewArbitrary = fc.constantFrom(
  0,
  millisecondsInHour,
  -millisecondsInHour,
);

async function syncPhones(...phones: HeadlessPhone[]) {
  for (const { app } of phones) {
    expect(await app.syncEngine.runSync('pushAndPull')).toBeNull();
  }
}

test('two phones converge on the last write to each row', async ({
  baseURL,
}) => {
  test.setTimeout(SEQUENCE_COUNT * 10_000);
  const apiUrl = `${baseURL}/api`;
  // Sign-in is rate limited, so all sequences share one account and its two tokens.
  const email = createEmail();
  const firstCredentials = await fetchCredentials(apiUrl, email);
  const secondCredentials = await fetchCredentials(apiUrl, email);

  const property = fc.asyncProperty(
    stepsArbitrary,
    clockSkewArbitrary,
    clockSkewArbitrary,
    async (steps, firstSkewMs, secondSkewMs) => {
      const simulation = new SyncSimulation();
      const createPhone = (credentials: Credentials, skewMs: number) =>
        createHeadlessPhone({
          apiUrl,
          credentials,
          sqlite: createStandInSqlite(),
          clock: {
            getNow: () =>
              new Date(Date.now() + skewMs + simulation.clockDriftMs),
          },
        });
      const first = await createPhone(firstCredentials, firstSkewMs);
      const second = await createPhone(secondCredentials, secondSkewMs);
      await first.app.api.deleteServerCopy('marks');
      await first.app.api.deleteServerCopy('drinks');
      await syncPhones(first, second);

      for (const { phoneName, action } of steps) {
        await simulation.applyAction({ first, second }[phoneName], action);
      }
      await syncPhones(first, second, first);

      expect(await readSyncedData(first)).toEqual(simulation.expectedData);
      expect(await readSyncedData(second)).toEqual(simulation.expectedData);
    },
  );

  await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });
});
