import { LEEDS_CENTER } from '../../dev/standIns/location';
import { captureScene } from '../support/captureScene';
import {
  disableRequestTimeouts,
  getPubRow,
  NEARBY_PUBS_URL,
  panMap,
  enterSearchQuery,
} from '../support/discoverySteps';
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
  await enterSearchQuery(device, 'York');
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
  await panMap(device);
  await page.getByText('Search this area').waitFor();
  await captureScene(device, 'discover-panned');
  await device.pressButton(/^Search radius/);
  await captureScene(device, 'discover-radius');
});

test('Discover filters', async ({ device, page }) => {
  await device.completeOnboarding({ now });
  await device.toggleCheckbox('Pub quiz');
  await device.toggleCheckbox('Beer garden');
  await device.pressButton('Raise or lower the list');
  await captureScene(device, 'discover-filtered');
  await device.pressButton('Raise or lower the list');
  await device.toggleCheckbox('Dog friendly');
  await device.toggleCheckbox('Real ale');
  await page.getByText('No pubs match').waitFor();
  await captureScene(device, 'discover-no-match');
});

test('Discover without data', async ({ device, page }) => {
  await disableRequestTimeouts(device);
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
  await page.getByText("Couldn't refresh").waitFor({ state: 'hidden' });
  await device.goOffline();
  await page.getByText('Nothing saved for this area').waitFor();
  await captureScene(device, 'discover-offline-empty');
  await device.goOnline();
  await page.getByText('No pubs found, try a wider area').waitFor();
  await captureScene(device, 'discover-empty');
});

test('Discover notices', async ({ device, page }) => {
  await device.completeOnboarding({ now });
  await getPubRow(device, 'The Crown').waitFor();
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

test('Discover with location failures', async ({ device, page }) => {
  await device.launchApp({ now });
  await device.setLocationFailure('blocked');
  await device.answerOnboarding();
  await page.getByText('Location is blocked').waitFor();
  await captureScene(device, 'discover-location-blocked');
  await device.setLocationFailure('timedOut');
  await device.restartApp();
  await page.getByText('Finding you took too long').waitFor();
  await captureScene(device, 'discover-location-timed-out');
  await enterSearchQuery(device, 'York');
  await page.keyboard.press('Enter');
  await page.getByText('Trending across the UK').waitFor();
  await device.setLocationFailure('switchedOff');
  await device.restartApp();
  await page.getByText('Location is switched off').waitFor();
  await captureScene(device, 'discover-location-switched-off');
});
