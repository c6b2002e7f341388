import type { Client } from 'pg';

import type { Device } from './support/Device';
import { getPubRow, markPub } from './support/discoverySteps';
import { logDrink } from './support/drinkSteps';
import { expect, test } from './support/fixtures';
import {
  addCrawlsAndReports,
  getUserId,
  listTablesContaining,
  listTablesReferencingUsers,
} from './support/serverRows';

/** Already first in Trending, so that a new save changes no other test's ranking. */
const PUB_NAME = 'The Crown';

async function logPint(device: Device, name: string) {
  await device.openTab('Drinks');
  await logDrink(device, { name, abv: '4.5' });
}

function getDrinkRow({ page }: Device, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

async function turnOnDrinkSync(device: Device) {
  await device.openTab('Settings');
  const syncSwitch = device.page.getByRole('switch', {
    name: 'Sync drink log',
  });
  await syncSwitch.click();
  await device.pressButton('Turn on sync');
  await expect(syncSwitch).toBeChecked();
}

/** Signs in with a favourite and a drink, and waits until the server has both. */
async function createSyncedAccount(device: Device, database: Client) {
  await device.completeOnboarding();
  await markPub(device, PUB_NAME, 'Favourite');
  await logPint(device, 'Stout');
  const email = await device.signIn();
  await turnOnDrinkSync(device);
  const userId = await getUserId(database, email);
  await expect
    .poll(() => listTablesContaining(database, [userId]))
    .toEqual(expect.arrayContaining(['pub_marks', 'drinks']));
  return { email, userId };
}

async function deleteAccount(device: Device) {
  await device.pressButton('Delete my account and data');
  await device.pressButton('Delete everything');
  await expect(device.page.getByText('Are you 18 or over?')).toBeVisible();
}

test('acceptance 11: with sync off, no drink reaches the server', async ({
  device,
  page,
  database,
}) => {
  await device.completeOnboarding();
  await markPub(device, PUB_NAME, 'Favourite');
  await logPint(device, 'Stout');
  const userId = await getUserId(database, await device.signIn());
  await logPint(device, 'Bitter');
  // The favourite's arrival shows that the outbox has run.
  await expect
    .poll(() => listTablesContaining(database, [userId]))
    .toContain('pub_marks');

  await device.openTab('Settings');
  await device.signOut();
  await expect(page.getByText('Not signed in')).toBeVisible();

  expect(await listTablesContaining(database, [userId])).not.toContain(
    'drinks',
  );
});

test.describe('acceptance 12: deleting the account', () => {
  test('removes its rows from every table', async ({
    device,
    database,
    baseURL,
  }) => {
    const { email, userId } = await createSyncedAccount(device, database);
    const crawlId = await addCrawlsAndReports(`${baseURL}/api`, email);
    expect(
      await listTablesContaining(database, [userId]),
      'the account must have a row in every table that refers to a user',
    ).toEqual(
      expect.arrayContaining(await listTablesReferencingUsers(database)),
    );

    await deleteAccount(device);

    await expect
      .poll(() => listTablesContaining(database, [userId, email, crawlId]))
      .toEqual([]);
  });

  test('gives an empty app on signing in again', async ({
    device,
    page,
    database,
  }) => {
    const { email } = await createSyncedAccount(device, database);

    await deleteAccount(device);
    await device.answerOnboarding();
    await device.signIn(email);
    await turnOnDrinkSync(device);
    await expect(page.getByText('Nothing waiting to sync')).toBeVisible();

    await device.openTab('Drinks');
    await expect(page.getByText('No drinks logged yet')).toBeVisible();
    await device.openTab('My Pubs');
    await expect(page.getByText('Save pubs from Discover')).toBeVisible();
  });
});

test('a deletion whose response is lost ends with an offer to clear the phone', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await device.signIn();
  await page.route('**/api/account', async route => {
    await route.fetch();
    await route.abort();
  });

  await device.pressButton('Delete my account and data');
  await device.pressButton('Delete everything');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(
    page
      .getByRole('dialog', { name: /has been deleted/ })
      .getByRole('button', { name: 'Clear local data' }),
  ).toBeVisible();
});

test('a second phone receives saved pubs and drinks', async ({
  device,
  secondDevice,
  database,
}) => {
  const { email } = await createSyncedAccount(device, database);

  // With no location, the second phone has cached no pub of its own.
  await secondDevice.completeOnboarding({ location: null });
  await secondDevice.signIn(email);
  await turnOnDrinkSync(secondDevice);

  await secondDevice.openTab('My Pubs');
  await expect(getPubRow(secondDevice, PUB_NAME)).toBeVisible();
  await secondDevice.openTab('Drinks');
  await expect(getDrinkRow(secondDevice, 'Stout')).toBeVisible();
});
