import { captureScene } from '../support/captureScene';
import {
  addStops,
  createCrawl,
  getProgressHeading,
  getStopRows,
} from '../support/crawlSteps';
import { getPubRow, NEARBY_PUBS_URL } from '../support/discoverySteps';
import { expect, test } from '../support/fixtures';
import { createSharedCrawl, joinCrawlByLink } from '../support/sharingSteps';

const SATURDAY_EVENING = '2027-01-16T19:28:00Z';
const PUB_NAMES = [
  'The Royal Oak',
  'The Hope & Anchor',
  'The Crown',
  'The White Horse',
  'The Blue Bell',
];
const ROYAL_OAK = { lat: 53.79943, lon: -1.54453 };
const ON_FIRST_LEG = { lat: 53.7987, lon: -1.54458 };
const HOPE_AND_ANCHOR = { lat: 53.79687, lon: -1.54641 };

test('editing a crawl', async ({ device, page }) => {
  await device.completeOnboarding({ now: SATURDAY_EVENING });
  await device.openTab('Crawls');
  await captureScene(device, 'crawls-empty');
  await device.pressButton('New crawl');
  await page.getByRole('textbox', { name: 'Crawl name' }).fill('');
  await device.pressButton('Create');
  await captureScene(device, 'crawls-name-error');
  await page
    .getByRole('textbox', { name: 'Crawl name' })
    .fill('Birthday crawl');
  await device.pressButton('Create');
  await page.getByText('Where are you starting?').waitFor();
  await captureScene(device, 'crawl-editor-empty');

  await addStops(device, PUB_NAMES);
  await device.pressButton('Add a start time');
  await page.getByLabel('HH:MM').fill('19:30');
  await device.pressButton('Done');
  await expect(page.getByRole('status')).toBeHidden();
  await captureScene(device, 'crawl-editor');
  await getStopRows(device).nth(1).click();
  await captureScene(device, 'crawl-editor-stop-menu');
  await device.pressButton('Swap for another pub');
  await captureScene(device, 'crawl-swap-stop');
  await device.pressButton('Cancel');

  await device.goOffline();
  await device.pressButton('Add stop');
  await captureScene(device, 'crawl-add-stop-offline');
  await page.getByRole('searchbox').fill('woolcombers');
  await device.pressButton(/Woolcombers/);
  await device.pressButton('Done');
  await addStops(device, ['The Railway', 'The Wheatsheaf', 'The Plough']);
  await device.pressButton('Optimise order');
  await captureScene(device, 'crawl-editor-offline-optimised');
});

test('planning a crawl', async ({ device, page }) => {
  await device.completeOnboarding({ now: SATURDAY_EVENING, location: null });
  await device.openTab('Crawls');
  await device.pressButton('Plan one for me');
  await captureScene(device, 'crawl-plan-no-location');
  await device.pressButton('Choose a start');
  await captureScene(device, 'crawl-plan-start');
  await page.getByRole('searchbox').fill('Leeds');
  await page.route(NEARBY_PUBS_URL, route => route.abort());
  await page
    .getByRole('button', { name: /^Leeds/ })
    .first()
    .click();
  await page.getByText("Couldn't load pubs").waitFor();
  await captureScene(device, 'crawl-plan-error');
  await device.goOffline();
  await captureScene(device, 'crawl-plan-offline');
  await page.unroute(NEARBY_PUBS_URL);
  await device.goOnline();
  await expect(getStopRows(device)).toHaveCount(4);
  await captureScene(device, 'crawl-plan');
  await device.toggleCheckbox('Pub quiz');
  await captureScene(device, 'crawl-plan-few-pubs');
  await device.toggleCheckbox('Dog friendly');
  await captureScene(device, 'crawl-plan-no-pubs');
});

test('walking a crawl', async ({ device, page }) => {
  await device.completeOnboarding({ now: SATURDAY_EVENING });
  await createCrawl(device, 'Quiz circuit', ['The Crown', 'The Red Lion']);
  await device.pressButton('Back');
  await device.openTab('Discover');
  await getPubRow(device, 'The Crown').click();
  await device.pressButton('Add to crawl');
  await captureScene(device, 'crawl-add-to-crawl');
  await page.keyboard.press('Escape');
  await device.pressButton('Back');
  await createCrawl(device, 'Birthday crawl', PUB_NAMES);
  await device.pressButton('Start');
  await device.setLocation(ROYAL_OAK);
  await page.getByText("You're here").waitFor();
  await captureScene(device, 'crawl-mode-at-stop');
  await device.pressButton('Arrived');
  await expect(getProgressHeading(device)).toHaveText('Stop 2 of 5');
  await captureScene(device, 'crawl-mode-in-pub');

  await device.setTime('2027-01-16T20:14:00Z');
  await device.pressButton('Next');
  await page.getByText('Off to').waitFor();
  await device.setLocation(ON_FIRST_LEG);
  await expect(page.getByRole('status')).toBeHidden();
  await captureScene(device, 'crawl-mode');
  await device.pressButton(/^Directions/);
  await captureScene(device, 'crawl-mode-directions');
  await page.keyboard.press('Escape');
  await device.pressButton('Minimise');
  await captureScene(device, 'crawls');

  await device.pressButton(/^Return to/);
  await device.setLocation(HOPE_AND_ANCHOR);
  await device.pressButton('Arrived');
  await expect(getProgressHeading(device)).toHaveText('Stop 3 of 5');
  await device.pressButton('Skip');
  await device.setTime('2027-01-16T22:40:00Z');
  await device.pressButton('Next');
  await device.pressButton('Next');
  await device.goOffline();
  await expect(getProgressHeading(device)).toHaveText('Stop 5 of 5');
  await captureScene(device, 'crawl-mode-offline-closing');
  await device.goOnline();
  await device.pressButton('Arrived');
  await page.getByText('Crawl finished').waitFor();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScene(device, 'crawl-summary');
});

test('following a shared crawl', async ({
  device: guest,
  secondDevice: owner,
}) => {
  await joinCrawlByLink(
    guest,
    await createSharedCrawl(owner, 'Birthday crawl', PUB_NAMES),
  );
  await captureScene(guest, 'crawl-editor-member');
  await guest.pressButton('Start');

  await owner.pressButton('Start');
  await captureScene(owner, 'crawl-start-consent');
  await owner.pressButton('Show my stop');
  await owner.pressButton('Skip');
  await expect(getProgressHeading(owner)).toHaveText('Stop 2 of 5');
  await owner.pressButton('Arrived');
  await guest.page.getByText('Group reached').waitFor();
  await captureScene(guest, 'crawl-mode-catch-up');
  await guest.pressButton('Log drink');
  await captureScene(guest, 'crawl-mode-log-drink');
  await guest.page.keyboard.press('Escape');

  await owner.pressButton('All stops');
  await owner.pressButton('Share');
  await captureScene(owner, 'share-active');
  await owner.page.keyboard.press('Escape');
  await owner.pressButton('Resume');
  await owner.pressButton('Minimise');
  await owner.pressButton('Options for Birthday crawl');
  await captureScene(owner, 'crawls-menu');
  await owner.pressButton('Delete crawl');
  await owner.pressButton('Delete');
  await guest.pressButton('Minimise');
  await guest.openTab('Crawls');
  await guest.page.getByText('The organiser deleted this crawl').waitFor();
  await captureScene(guest, 'crawls-detached');
});
