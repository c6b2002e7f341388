import { getPubRow } from '../support/discoverySteps';
import { expect, test } from '../support/fixtures';

test('a dog owner in an unfamiliar town finds a pub and records that it welcomes dogs', async ({
  device,
  page,
}) => {
  const pubRow = getPubRow(device, 'The Three Tuns');

  await test.step('choose the town without sharing a location', async () => {
    await device.completeOnboarding({ location: null });
    await device.pressButton('Choose a town');
    await page.getByRole('searchbox').fill('york');
    await page.keyboard.press('Enter');
    await expect(pubRow).toBeVisible();
  });

  await test.step('learn that most pubs have no answer about dogs', async () => {
    await device.pressButton('Raise or lower the list');
    await device.toggleCheckbox('Dog friendly');
    await expect(page.getByText(/^\d+ pubs left out/)).toBeVisible();
    await expect(pubRow).toBeHidden();
  });

  await test.step('visit a pub with outdoor seating instead', async () => {
    await device.pressButton('Try outdoor seating');
    await pubRow.click();
    await device.toggleCheckbox('Visited');
    await expect(page.getByRole('checkbox', { name: 'Visited' })).toBeChecked();
  });

  await test.step('report that dogs are welcome', async () => {
    await page.getByRole('radio', { name: 'Are dogs welcome? Yes' }).click();
    await device.completeSignIn();
    await expect(page.getByText('Thanks for answering')).toBeVisible();
  });

  await test.step('find the pub under Dog friendly', async () => {
    await device.pressButton('Back');
    await device.toggleCheckbox('Dog friendly');
    await expect(pubRow).toContainText('Dog friendly');
  });

  await test.step('find it again after an offline restart', async () => {
    await device.goOffline();
    await device.restartApp();
    await expect(
      page.getByRole('heading', { name: /^\d+ pubs near York$/ }),
    ).toBeVisible();
    await device.openTab('My Pubs');
    await page.getByRole('tab', { name: 'Visited (1)' }).click();
    await expect(pubRow).toContainText('Dog friendly');
  });
});
