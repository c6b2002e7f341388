import type { Route } from '@playwright/test';

import { captureScene } from '../support/captureScene';
import {
  disableRequestTimeouts,
  getPubRow,
  markPub,
  openPub,
  enterSearchQuery,
  swipeRowLeft,
} from '../support/discoverySteps';
import { test } from '../support/fixtures';

const now = '2027-01-14T22:35:00Z';

test('Search', async ({ device, page }) => {
  await device.completeOnboarding({ now });
  await enterSearchQuery(device, '');
  await captureScene(device, 'search-start');
  await page.getByRole('searchbox').fill('ho');
  await page.getByText('Holbeck', { exact: true }).waitFor();
  await captureScene(device, 'search-results');
  await device.pressButton(/^Holbeck/);
  await openPub(device, 'The Crown');
  await device.pressButton('Back');
  await device.pressButton('Clear search');
  await captureScene(device, 'search-recent');
  await page.getByRole('searchbox').fill('zzqx');
  await page.getByText('No pubs found, try a wider area').waitFor();
  await captureScene(device, 'search-empty');
  await page.route('**/api/search?*', route => route.fulfill({ status: 503 }));
  await page.getByRole('searchbox').fill('royal');
  await page.getByText("Couldn't search").waitFor();
  await captureScene(device, 'search-error');
  await device.goOffline();
  await captureScene(device, 'search-offline');
});

test('Pub Detail', async ({ device, page }) => {
  await device.completeOnboarding({ now: '2027-01-14T20:14:00Z' });
  await getPubRow(device, 'The Crown').click();
  await device.toggleCheckbox('Favourite');
  await captureScene(device, 'pub-detail');
  await device.pressButton(/^Opening hours/);
  await page.getByText('Is there a beer garden?').scrollIntoViewIfNeeded();
  await captureScene(device, 'pub-detail-hours');
  await device.pressButton('Report quiz night');
  await captureScene(device, 'pub-detail-quiz');
});

test('Pub Detail on unusual data', async ({ device, page }) => {
  await device.completeOnboarding({ now });
  await openPub(device, 'The Wheatsheaf');
  await captureScene(device, 'pub-detail-sparse');
  await device.restartApp();
  await openPub(device, 'Woolcombers');
  await captureScene(device, 'pub-detail-long-name');
  await page.route('**/api/pubs/node/*', async route => {
    const pub = await (await route.fetch()).json();
    await route.fulfill({ json: { ...pub, isClosed: true } });
  });
  await device.restartApp();
  await openPub(device, 'The Swan');
  await page.getByText('This pub is no longer on the map').waitFor();
  await captureScene(device, 'pub-detail-closed');
});

test('Pub Detail without a cached pub', async ({ device, page }) => {
  const pubUrl = '**/api/pubs/node/0';
  const pub = { id: 'node/0', name: 'The Unicorn', address: null };
  await disableRequestTimeouts(device);
  await page.addInitScript(
    json => localStorage.setItem('storage:recentSearches', json),
    JSON.stringify({ version: 1, data: [{ kind: 'pub', pub }] }),
  );
  const pendingRoute = new Promise<Route>(resolve =>
    page.route(pubUrl, resolve, { times: 1 }),
  );
  await device.completeOnboarding({ now });
  await enterSearchQuery(device, '');
  await device.pressButton('The Unicorn');
  await captureScene(device, 'pub-detail-loading');
  await (await pendingRoute).fulfill({ status: 503 });
  await page.getByText("Couldn't load this pub").waitFor();
  await captureScene(device, 'pub-detail-error');
  await device.pressButton('Try again');
  await page.getByText('Pub not found').waitFor();
  await captureScene(device, 'pub-detail-not-found');
  await device.goOffline();
  await page.getByText('Needs connection').waitFor();
  await captureScene(device, 'pub-detail-offline');
});

test('My Pubs with unreadable marks', async ({ device, page }) => {
  await device.completeOnboarding({ location: null, now });
  await page.evaluate(() => localStorage.setItem('storage:marks', '{'));
  await device.openTab('My Pubs');
  await page.getByText("Couldn't load your pubs").waitFor();
  await captureScene(device, 'my-pubs-error');
});

test('My Pubs', async ({ device, page }) => {
  await device.completeOnboarding({ now });
  await device.openTab('My Pubs');
  await captureScene(device, 'my-pubs-empty');
  await device.openTab('Discover');
  for (const name of [
    'The Crown',
    'The Royal Oak',
    'The Wheatsheaf',
    'Woolcombers',
  ]) {
    await markPub(device, name, 'Favourite');
  }
  await markPub(device, 'The Ship', 'Visited');
  await device.openTab('My Pubs');
  await captureScene(device, 'my-pubs');
  await device.pressButton('Map');
  await page.getByRole('button', { name: 'Map pin: The Wheatsheaf' }).click();
  await captureScene(device, 'my-pubs-map');
  await device.pressButton('List');
  await device.goOffline();
  await swipeRowLeft(device, 'The Royal Oak');
  await captureScene(device, 'my-pubs-offline-swipe');
});
