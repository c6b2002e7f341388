import { getPubRow, NEARBY_PUBS_URL } from './support/discoverySteps';
import { expect, test } from './support/fixtures';

test('a request to a hung server times out and the cached pubs stay', async ({
  device,
  page,
}) => {
  await device.completeOnboarding();
  await expect(getPubRow(device, 'The Crown')).toBeVisible();
  // A route handler that never answers leaves the request pending.
  await page.route(NEARBY_PUBS_URL, () => {});

  await device.restartApp();

  await expect(page.getByText("Couldn't refresh")).toBeVisible();
  await expect(getPubRow(device, 'The Crown')).toBeVisible();
});
