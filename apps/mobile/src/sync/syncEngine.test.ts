import { AxiosError } from 'axios';

import { FakeApiError } from '../../dev/fakeApi/route';
import { createPhone, type Phone } from '../../testing/phone';
import {
  addDrink,
  listRequestedRoutes,
  updateMark,
} from '../../testing/phoneActions';
import { countUnsyncedDrinks } from '../storage/sync/drinkOutbox';
import { watchDeviceState } from '../store/deviceSlice';

/** A signed-in phone that syncs in the background, with its request log emptied. */
async function createSyncingPhone(): Promise<Phone> {
  const phone = await createPhone({
    email: 'sam@example.com',
    settings: { syncDrinks: true },
  });
  jest.useFakeTimers();
  phone.dispatch(watchDeviceState());
  await advanceSeconds(0);
  phone.services.http.requests.length = 0;
  return phone;
}

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

afterEach(() => jest.useRealTimers());

it('uploads only the changed collection after a write', async () => {
  const phone = await createSyncingPhone();

  await addDrink(phone);
  await advanceSeconds(0);

  expect(listRequestedRoutes(phone)).toEqual(['POST /drinks/sync']);
});

it('sends nothing after a write that does not sync', async () => {
  const phone = await createSyncingPhone();

  await updateMark(phone, { visited: true });
  await advanceSeconds(600);

  expect(listRequestedRoutes(phone)).toEqual([]);
});

it('sends nothing while offline', async () => {
  const phone = await createSyncingPhone();
  phone.services.connectivity.setIsOnline(false);

  await addDrink(phone);
  await advanceSeconds(600);

  expect(listRequestedRoutes(phone)).toEqual([]);
});

it('uploads on reconnection', async () => {
  const phone = await createSyncingPhone();
  phone.services.connectivity.setIsOnline(false);
  await addDrink(phone);

  phone.services.connectivity.setIsOnline(true);
  await advanceSeconds(0);

  expect(await countUnsyncedDrinks(phone.database)).toBe(0);
});

it('sends nothing when connectivity is reported again unchanged', async () => {
  const phone = await createSyncingPhone();

  phone.services.connectivity.setIsOnline(true);
  await advanceSeconds(0);

  expect(listRequestedRoutes(phone)).toEqual([]);
});

it('pulls every collection on return to the foreground', async () => {
  const phone = await createSyncingPhone();

  phone.services.appLifecycle.setIsInForeground(true);
  await advanceSeconds(0);

  expect(listRequestedRoutes(phone)).toEqual([
    'GET /crawls',
    'POST /marks/sync',
    'POST /drinks/sync',
  ]);
});

it('uploads a write that is made during a run', async () => {
  const phone = await createSyncingPhone();
  phone.services.http.delayNextResponse(/drinks/, () => addDrink(phone));

  await addDrink(phone);
  await advanceSeconds(0);

  expect(await countUnsyncedDrinks(phone.database)).toBe(0);
});

it('uploads drinks although another route fails', async () => {
  const phone = await createSyncingPhone();
  phone.services.http.setFailure('serverError', /marks/);

  await updateMark(phone, { favourite: true });
  await addDrink(phone);
  await advanceSeconds(0);

  expect(await countUnsyncedDrinks(phone.database)).toBe(0);
});

it('retries by itself after a failure', async () => {
  const phone = await createSyncingPhone();
  phone.services.http.setFailure('timeout');
  await addDrink(phone);
  await advanceSeconds(0);

  phone.services.http.clearFailure();
  await advanceSeconds(2);

  expect(await countUnsyncedDrinks(phone.database)).toBe(0);
});

it('repeats a failed pull although a write was made during it', async () => {
  const phone = await createSyncingPhone();
  phone.services.http.delayNextResponse(/GET/, async () => {
    await updateMark(phone, { visited: true });
    throw new AxiosError('response dropped');
  });

  phone.services.appLifecycle.setIsInForeground(true);
  await advanceSeconds(2);

  expect(listRequestedRoutes(phone)).toContain('POST /drinks/sync');
});

it('doubles the delay between retries', async () => {
  const phone = await createSyncingPhone();
  phone.services.http.setFailure('timeout');

  await addDrink(phone);
  // The first five retries take 31 to 62 seconds, and the sixth at least 32 more.
  await advanceSeconds(62);

  expect(listRequestedRoutes(phone)).toHaveLength(6);
});

describe('a 429 with Retry-After', () => {
  const RATE_LIMIT_ERROR = new FakeApiError(429, 'rate_limited');

  async function createRateLimitedPhone() {
    const phone = await createSyncingPhone();
    phone.services.http.setFailure(RATE_LIMIT_ERROR);
    await addDrink(phone);
    await advanceSeconds(0);
    phone.services.http.clearFailure();
    return phone;
  }

  it('holds the upload back, even on return to the foreground', async () => {
    const phone = await createRateLimitedPhone();

    phone.services.appLifecycle.setIsInForeground(true);
    await advanceSeconds(119);

    expect(await countUnsyncedDrinks(phone.database)).toBe(1);
  });

  it('is retried once that time has passed', async () => {
    const phone = await createRateLimitedPhone();

    await advanceSeconds(300);

    expect(await countUnsyncedDrinks(phone.database)).toBe(0);
  });

  it('does not delay a write to another route', async () => {
    const phone = await createSyncingPhone();
    phone.services.http.setFailure(RATE_LIMIT_ERROR, /marks/);
    await updateMark(phone, { favourite: true });
    await advanceSeconds(0);

    await addDrink(phone);
    await advanceSeconds(0);

    expect(await countUnsyncedDrinks(phone.database)).toBe(0);
  });
});
