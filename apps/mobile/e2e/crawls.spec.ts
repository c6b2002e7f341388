import {
  createCrawl,
  dragStopAbove,
  getProgressHeading,
  getStopRows,
  searchAndSelectPub,
} from './support/crawlSteps';
import { expect, test } from './support/fixtures';

const THREE_PUBS = ['The Crown', 'The Hope & Anchor', 'The Royal Oak'];
const FIVE_PUBS = [...THREE_PUBS, 'The White Horse', 'The Blue Bell'];

test.beforeEach(({ device }) =>
  device.completeOnboarding({ now: '2027-01-16T17:00:00Z' }),
);

test('acceptance 4: a stop dragged to the top stays there through a restart', async ({
  device,
}) => {
  const expectedRows = [
    /^1.*The Royal Oak/,
    /^2.*The Crown/,
    /^3.*The Hope & Anchor/,
  ];
  await createCrawl(device, 'Birthday crawl', THREE_PUBS);

  await dragStopAbove(device, 'The Royal Oak', 'The Crown');
  await expect(getStopRows(device)).toHaveText(expectedRows);
  await expect(device.page.getByLabel('Stop 1: The Royal Oak')).toBeAttached();
  await device.restartApp();
  await device.openTab('Crawls');
  await device.pressButton(/^Birthday crawl/);

  await expect(getStopRows(device)).toHaveText(expectedRows);
});

test('acceptance 5: a pub cannot be added twice', async ({ device, page }) => {
  await createCrawl(device, 'Birthday crawl', THREE_PUBS);

  await device.pressButton('Add stop');
  await searchAndSelectPub(device, 'The Royal Oak');

  await expect(page.getByText('Already in this crawl')).toBeVisible();
  await device.pressButton('Done');
  await expect(getStopRows(device)).toHaveCount(3);
});

test('acceptance 8: arriving at the first stop draws the route to the second', async ({
  device,
  page,
}) => {
  await createCrawl(device, 'Birthday crawl', THREE_PUBS);
  await device.pressButton('Start');

  await device.pressButton('Arrived');

  await expect(getProgressHeading(device)).toHaveText('Stop 2 of 3');
  await expect(
    page
      .getByLabel('Map of the route to The Hope & Anchor')
      .getByTestId('map-polyline-solid'),
  ).toBeVisible();
});

test('a swipe removes a stop', async ({ device, page }) => {
  await createCrawl(device, 'Birthday crawl', THREE_PUBS);
  // A mouse, unlike a finger, also presses the button that it swipes, so this swipes the row's leg.
  const row = page.getByText('400 m · 5 min');

  await row.dragTo(row, {
    sourcePosition: { x: 200, y: 8 },
    targetPosition: { x: 50, y: 8 },
    steps: 10,
  });
  await device.pressButton('Remove The Hope & Anchor');

  await expect(getStopRows(device)).toHaveText([/The Crown/, /The Royal Oak/]);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('a five-stop crawl is walked offline through a restart', async ({
  device,
  page,
}) => {
  await createCrawl(device, 'Birthday crawl', FIVE_PUBS);
  await expect(page.getByTestId('map-polyline-solid')).toHaveCount(4);
  await device.goOffline();

  await device.pressButton('Start');
  for (const stopNumber of [1, 2]) {
    await expect(getProgressHeading(device)).toHaveText(
      `Stop ${stopNumber} of 5`,
    );
    await device.pressButton('Arrived');
  }
  await expect(getProgressHeading(device)).toHaveText('Stop 3 of 5');
  await device.restartApp();
  await device.pressButton(/^Return to Birthday crawl/);
  for (const stopNumber of [3, 4, 5]) {
    await expect(getProgressHeading(device)).toHaveText(
      `Stop ${stopNumber} of 5`,
    );
    await expect(page.getByTestId('map-polyline-solid')).toBeAttached();
    await expect(page.getByText('straight line')).toBeVisible();
    await device.pressButton('Arrived');
  }

  await expect(
    page.getByRole('group', { name: 'Stops reached, 5 of 5' }),
  ).toBeVisible();
});

test('a double tap on Arrived reaches one stop', async ({ device, page }) => {
  await createCrawl(device, 'Birthday crawl', THREE_PUBS);
  await device.pressButton('Start');

  await page.getByRole('button', { name: 'Arrived' }).dblclick();

  await expect(page.getByText("You're at The Crown")).toBeVisible();
});

test('three taps lead from the Crawls tab to Crawl Mode', async ({
  device,
}) => {
  await device.openTab('Crawls');
  await device.pressButton('Plan one for me');
  await device.pressButton('Start');

  await expect(getProgressHeading(device)).toHaveText('Stop 1 of 4');
});
