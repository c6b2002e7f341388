import { LEEDS_CENTER } from '../../dev/standIns/location';
import { captureScene } from '../support/captureScene';
import {
  getPubRow,
  markPub,
  NEARBY_PUBS_URL,
  openPub,
  panMap,
  searchFor,
  swipeRowLeft,
  toggleCheckbox,
} from '../support/discovery';
import { test } from '../support/fixtures';

const now = '2027-01-14T22:35:00Z';
const MOORLAND = { lat: 54.3, lon: -2.2 };

test('onboarding', async ({ device, page }) => {
  await device.launchApp({ location: null, now });
  await page.getByText('Are you 18 or over?').waitFor();
  await captureScene(device, 'age-gate');
  await device.pressButton('No');
  await captureScene(device, 'age-gate-blocked');
  await device.pressButton('Go back');
  await device.pressButton('Yes');
  await page.getByText('Find pubs near you').waitFor();
  await captureScene(device, 'location-explainer');
  await device.pressButton('Not now');
  await page.getByText('Which town are you in?').waitFor();
  await captureScene(device, 'discover-town-prompt');
  await searchFor(device, 'York');
  await page.keyboard.press('Enter');
  await page.getByText('Trending across the UK').waitFor();
  await captureScene(device, 'discover-town');
});

test('Discover', async ({ device, page }) => {
  await device.completeOnboarding({ now: '2027-01-14T20:14:00Z' });
  await page.getByText('Hidden gems').waitFor();
  await captureScene(device, 'discover');
  await device.pressButton('Raise or lower the list');
  await captureScene(device, 'discover-list');
  await device.pressButton('Raise or lower the list');
  await page.getByLabel('Map pin: The Hope & Anchor').click();
  await captureScene(device, 'discover-selected');
  await panMap(page);
  await page.getByText('Search this area').waitFor();
  await captureScene(device, 'discover-panned');
  await device.pressButton(/^Search radius/);
  await captureScene(device, 'discover-radius');
});

test('Discover filters', async ({ device, page }) => {
  await device.completeOnboarding({ now });
  await toggleCheckbox(page, 'Pub quiz');
  await toggleCheckbox(page, 'Beer garden');
  await device.pressButton('Raise or lower the list');
  await captureScene(device, 'discover-filtered');
});

test('Discover without data', async ({ device, page }) => {
  await page.route(NEARBY_PUBS_URL, () => {}, { times: 1 });
  await device.completeOnboarding({ location: MOORLAND, now });
  await page.getByText('Pubs near you').waitFor();
  await captureScene(device, 'discover-loading');
  await page.route(NEARBY_PUBS_URL, route => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await device.restartApp();
  await page.getByText("Couldn't refresh").waitFor();
  await captureScene(device, 'discover-error');
  await device.goOffline();
  await page.getByText('Nothing saved for this area').waitFor();
  await captureScene(device, 'discover-offline-empty');
  await device.goOnline();
  await page.getByText('No pubs found, try a wider area').waitFor();
  await captureScene(device, 'discover-empty');
});

test('Discover notices', async ({ device, page }) => {
  await device.completeOnboarding({ now });
  await getPubRow(page, 'The Crown').waitFor();
  await device.goOffline();
  await captureScene(device, 'discover-offline');
  await device.goOnline();
  await page.clock.fastForward('05:00');
  await page.getByText('Your location may be out of date').waitFor();
  await captureScene(device, 'discover-stale-position');
  await device.setLocation(LEEDS_CENTER, 3000);
  await device.restartApp();
  await page.getByText('Your location is approximate').waitFor();
  await captureScene(device, 'discover-approximate');
});

test('Search', async ({ device, page }) => {
  await device.completeOnboarding({ now });
  await searchFor(device, '');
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
  await getPubRow(page, 'The Crown').click();
  await toggleCheckbox(page, 'Favourite');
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
  await swipeRowLeft(page, 'The Royal Oak');
  await captureScene(device, 'my-pubs-offline-swipe');
});
