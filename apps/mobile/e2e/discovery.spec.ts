import {
  dragPointer,
  getPubRow,
  getPubRows,
  markPub,
  NEARBY_PUBS_URL,
  openPub,
  panMap,
  enterSearchQuery,
  swipeLeft,
  swipeRowLeft,
} from './support/discoverySteps';
import { expect, test } from './support/fixtures';

test('acceptance 1: without location, entering Leeds lists pubs near its centre', async ({
  device,
  page,
}) => {
  await device.completeOnboarding({ location: null });
  await expect(page.getByText('Which town are you in?')).toBeVisible();

  await device.pressButton('Choose a town');
  await page.getByRole('searchbox').fill('Leeds');
  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('heading', { name: /^\d+ pubs near Leeds$/ }),
  ).toBeVisible();
  await expect(getPubRows(device).first()).toHaveAccessibleName(
    /^The Crown, 80 m/,
  );
});

test('acceptance 2: the quiz and beer garden filters keep only pubs with both', async ({
  device,
}) => {
  await device.completeOnboarding();

  await device.toggleCheckbox('Pub quiz');
  await device.toggleCheckbox('Beer garden');

  // The Blue Bell has a garden but only one quiz report.
  await expect(getPubRows(device)).toHaveCount(2);
  await expect(getPubRow(device, 'The Crown')).toHaveAccessibleName(
    /Quiz Tue, Beer garden/,
  );
  await expect(getPubRow(device, 'The Red Lion')).toHaveAccessibleName(
    /Quiz Sun, Beer garden/,
  );
});

test('acceptance 3: a favourite opens from the cache after an offline restart', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await markPub(device, 'The Crown', 'Favourite');

  await device.goOffline();
  await device.restartApp();
  await device.openTab('My Pubs');
  await getPubRow(device, 'The Crown').click();

  await expect(page.getByRole('heading', { name: 'The Crown' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
});

test('Discover lists cached pubs after an offline restart', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await expect(getPubRow(device, 'The Crown')).toBeVisible();

  await device.goOffline();
  await device.restartApp();

  await expect(page.getByText('Offline, showing saved results')).toBeVisible();
  await expect(getPubRow(device, 'The Crown')).toBeVisible();
});

test('Retry loads the pubs after the service has failed', async ({
  device,
  page,
}) => {
  await page.route(NEARBY_PUBS_URL, route => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await device.completeOnboarding();
  await expect(page.getByText("Couldn't refresh")).toBeVisible();

  await device.pressButton('Retry');

  await expect(getPubRow(device, 'The Crown')).toBeVisible();
});

test('the nearest pub is in view under the rankings', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();

  await expect(page.getByRole('tab', { name: 'Trending' })).toBeVisible();

  await expect(getPubRow(device, 'The Crown')).toBeInViewport({ ratio: 1 });
});

test('a ranking carousel scrolls sideways inside the sheet', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await page.getByRole('tab', { name: 'Hidden gems' }).click();

  await swipeLeft(device, 540);

  await expect(page.getByText('The Fox & Hounds').first()).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Hidden gems' })).toBeVisible();
});

test('dragging the sheet up lets the list scroll to its last pub', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await expect(getPubRow(device, 'The Crown')).toBeVisible();

  await dragPointer(device, { x: 120, y: 430 }, { x: 120, y: 120 });

  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 3000);
    await expect(getPubRow(device, '1.4 km')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('"Search this area" lists the pubs where the map was dragged', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await expect(getPubRow(device, 'The Crown')).toBeVisible();

  await panMap(device);
  await device.pressButton('Search this area');

  await expect(
    page.getByRole('heading', { name: /pubs? in this area$/i }),
  ).toBeVisible();
});

test('a misspelt name finds the nearest pub of that name', async ({
  device,
}) => {
  await device.completeOnboarding();

  await enterSearchQuery(device, 'red lyon');

  await expect(getPubRows(device).first()).toHaveAccessibleName(
    /^The Red Lion, 430 m/,
  );
});

test('a swipe removes a favourite and Undo restores it', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await markPub(device, 'The Crown', 'Favourite');
  await device.openTab('My Pubs');

  await swipeRowLeft(device, 'The Crown');
  await device.pressButton('Remove The Crown');
  await expect(page.getByText('Save pubs from Discover')).toBeVisible();
  await device.pressButton('Undo');

  await expect(getPubRow(device, 'The Crown')).toBeVisible();
});

test('an answer given before signing in becomes a badge', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await openPub(device, 'The Plough');

  await page.getByRole('radio', { name: 'Are dogs welcome? Yes' }).click();
  await device.completeSignIn();

  await expect(page.getByText('Thanks for answering')).toBeVisible();
  await expect(
    page.getByText('Dog friendly').filter({ visible: true }),
  ).toBeVisible();
});
