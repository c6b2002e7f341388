import { MAX_STOP_COUNT } from '../../src/domain/crawls/crawl';
import { captureScene } from '../support/captureScene';
import {
  createCrawl,
  getProgressHeading,
  getStopRows,
} from '../support/crawlSteps';
import { getPubRows } from '../support/discoverySteps';
import { expect, test } from '../support/fixtures';

const LONGEST_CRAWL_NAME =
  'The great annual birthday and leaving do of the quiz society';
const PUB_NAMES = [
  'The Old Thirteenth',
  'The Wheatsheaf',
  'The Plough',
  'The Fox & Hounds',
];

test('fifteen stops and the longest names', async ({ device, page }) => {
  await device.completeOnboarding({ now: '2027-01-16T19:28:00Z' });
  await createCrawl(device, LONGEST_CRAWL_NAME, PUB_NAMES);
  await device.pressButton('Add stop');
  for (let index = PUB_NAMES.length; index < MAX_STOP_COUNT; index += 1) {
    await getPubRows(device).first().click();
    await page
      .getByText(`${index + 1} stops`, { exact: true })
      .waitFor({ state: 'attached' });
  }
  await device.pressButton('Done');
  await expect(page.getByRole('status')).toBeHidden();
  await captureScene(device, 'crawl-editor-long');

  await device.pressButton('Start');
  await expect(getProgressHeading(device)).toHaveText('Stop 1 of 15');
  await captureScene(device, 'crawl-mode-long');
  await device.pressButton('Arrived');
  await expect(getProgressHeading(device)).toHaveText('Stop 2 of 15');
  await captureScene(device, 'crawl-mode-question');
  await device.pressButton('All stops');
  await getStopRows(device).nth(3).scrollIntoViewIfNeeded();
  await captureScene(device, 'crawl-editor-active');
  await getStopRows(device).nth(13).click();
  await device.pressButton('Go here next');
  await device.pressButton('End crawl');
  await captureScene(device, 'crawl-mode-end');
  await device.pressButton('Keep going');
  await device.pressButton('Minimise');
  await captureScene(device, 'crawls-long');
});
