import { waitFor } from '@testing-library/react-native';

import { buildCrawl } from '../../../testing/crawlFactory';
import {
  createPhone,
  createPhonePair,
  restartPhone,
  signIn,
  syncPhones,
} from '../../../testing/phone';
import {
  addDrink,
  saveAndShareCrawl,
  updateMark,
} from '../../../testing/phoneActions';
import { LEEDS } from '../../../testing/pubFactory';
import type { Database } from '../../storage/database';
import { listAllDrinks } from '../../storage/drinks/drinkRepository';
import { listMarkedPubIds } from '../../storage/pubs/marks';
import { pubsApi } from '../pubs/pubsApi';
import { selectSignOutCause } from '../sessionSlice';
import { selectStartupStatus } from '../startupSlice';
import { deletionApi } from './deletionApi';

const { clearLocalData, deleteAccount } = deletionApi.endpoints;

async function createPhoneWithData() {
  const { first: phone } = await createPhonePair();
  await addDrink(phone, { pubId: 'node/1', notes: 'Private note' });
  await updateMark(phone, { favourite: true });
  await saveAndShareCrawl(phone, buildCrawl());
  await phone.services.files.writeExportFile('export.json', '{}');
  await syncPhones(phone);
  return phone;
}

async function listAllRows(database: Database) {
  const tableNames = await database.values(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rowsByTable = await Promise.all(
    tableNames.map(name => database.values(`SELECT * FROM ${name}`)),
  );
  return rowsByTable.flat();
}

describe.each([clearLocalData, deleteAccount])('$name', endpoint => {
  async function createClearedPhone() {
    const phone = await createPhoneWithData();
    await phone.dispatch(endpoint.initiate()).unwrap();
    return phone;
  }

  it('empties every SQLite table', async () => {
    const { database } = await createClearedPhone();

    expect(await listAllRows(database)).toEqual([]);
  });

  it('empties AsyncStorage', async () => {
    const { services } = await createClearedPhone();

    expect(services.keyValueStore.entries.size).toBe(0);
  });

  it('empties the keychain', async () => {
    const { services } = await createClearedPhone();

    expect(await services.keychain.getToken()).toBeNull();
  });

  it('deletes exported files', async () => {
    const { services } = await createClearedPhone();

    expect(services.files.exportedTextByUri.size).toBe(0);
  });

  it("removes the user's data from Redux", async () => {
    const { store } = await createClearedPhone();

    await waitFor(() =>
      expect(JSON.stringify(store.getState())).not.toMatch(/Private note|sam@/),
    );
  });

  it('returns to the age gate', async () => {
    const { store } = await createClearedPhone();

    expect(selectStartupStatus(store.getState())).toBe('ageGate');
  });
});

it('clears local data although the keychain is unavailable', async () => {
  const phone = await createPhoneWithData();
  jest
    .spyOn(phone.services.keychain, 'removeToken')
    .mockRejectedValue(new Error('keychain locked'));

  await phone.dispatch(clearLocalData.initiate());

  expect(await listAllRows(phone.database)).toEqual([]);
});

it('stores nothing from a pull that is in flight while local data is cleared', async () => {
  const { first, second } = await createPhonePair();
  await addDrink(first);
  let clearing: Promise<unknown> | undefined;
  second.services.http.delayNextResponse(/drinks/, async () => {
    clearing = second.dispatch(clearLocalData.initiate());
    await waitFor(async () =>
      expect(await second.services.keychain.getToken()).toBeNull(),
    );
  });

  await syncPhones(first, second);
  await clearing;

  expect(await listAllRows(second.database)).toEqual([]);
});

it('stores no area from a pub request that is in flight while local data is cleared', async () => {
  const phone = await createPhoneWithData();
  const area = { ...LEEDS, radiusM: 1500, includeBars: false };
  phone.services.http.delayNextResponse(/pubs/, () =>
    phone.dispatch(clearLocalData.initiate()),
  );
  jest.useFakeTimers();

  phone.dispatch(
    pubsApi.endpoints.fetchAreaPubs.initiate({ area, filters: [] }),
  );
  // The query's own promise settles at the cache reset, before the response is handled.
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();

  expect(await listAllRows(phone.database)).toEqual([]);
});

it('revokes the token when local data is cleared', async () => {
  const phone = await createPhone({ email: 'sam@example.com' });

  await phone.dispatch(clearLocalData.initiate());

  expect(phone.fakeApi.state.usersByToken.size).toBe(0);
});

it.each(['timeout', 'captivePortal', 'serverError'] as const)(
  'keeps local data when deleting the account meets a %s',
  async failure => {
    const phone = await createPhoneWithData();
    phone.services.http.setFailure(failure, /DELETE/);

    await phone.dispatch(deleteAccount.initiate());

    expect(await listAllDrinks(phone.database)).toHaveLength(1);
  },
);

it('clears local data when a deletion is retried after a dropped response', async () => {
  const phone = await createPhoneWithData();
  phone.services.http.setFailure('droppedResponse');
  await phone.dispatch(deleteAccount.initiate());
  phone.services.http.clearFailure();

  await phone.dispatch(deleteAccount.initiate()).unwrap();

  expect(await listAllRows(phone.database)).toEqual([]);
});

describe('a deletion on another phone', () => {
  async function createPhoneOfDeletedAccount() {
    const { first, second } = await createPhonePair();
    await addDrink(second);
    await first.dispatch(deleteAccount.initiate());
    await syncPhones(second);
    return second;
  }

  it('is given as the cause of the sign-out', async () => {
    const { store } = await createPhoneOfDeletedAccount();

    expect(selectSignOutCause(store.getState())).toBe('accountDeleted');
  });

  it('keeps local data', async () => {
    const { database } = await createPhoneOfDeletedAccount();

    expect(await listAllDrinks(database)).toHaveLength(1);
  });
});

it('gives an empty app when the deleted address signs in again', async () => {
  const phone = await createPhoneWithData();
  await phone.dispatch(deleteAccount.initiate());
  const restartedPhone = await restartPhone(phone);

  await signIn(restartedPhone, 'sam@example.com');
  await syncPhones(restartedPhone);

  expect(await listMarkedPubIds(restartedPhone.documents)).toEqual([]);
});
