import { logDrink } from './support/drinkSteps';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.completeOnboarding({ now: '2027-01-16T20:00:00Z' });
  await device.openTab('Drinks');
});

test('a pint at 4.5% counts as one pint and 2.6 units', async ({
  device,
  page,
}) => {
  await expect(page.getByLabel('This week, 0.0 units')).toBeVisible();

  await logDrink(device, { abv: '4.5' });

  await expect(
    page.getByRole('button', { name: /^Pale ale, 2.6 units/ }),
  ).toBeVisible();
  await expect(page.getByLabel('1 pint today')).toBeVisible();
  await expect(page.getByLabel('This week, 2.6 units')).toBeVisible();
});

test('a week of 15 units is marked and logging still works', async ({
  device,
  page,
}) => {
  await logDrink(device, { volumeMl: '1000', abv: '7.5' });
  await logDrink(device, { volumeMl: '1000', abv: '7.5' });

  await device.pressButton('Insights');
  await expect(
    page.getByLabel(
      '11 to 17 January. 15.0 units. Over the 14-unit low-risk guideline',
    ),
  ).toBeVisible();

  await device.pressButton('Back');
  await logDrink(device, { abv: '4.5' });
  await expect(page.getByLabel('This week, 17.6 units')).toBeVisible();
});

test('a drink logged offline survives a restart', async ({ device, page }) => {
  await device.goOffline();
  await logDrink(device, { abv: '4.5' });

  await device.restartApp();
  await device.openTab('Drinks');

  await expect(page.getByLabel('2.6 units today')).toBeVisible();
});

test('the focused field and Save stay visible above a keyboard', async ({
  device,
  page,
}) => {
  await device.pressButton('Log a drink');
  const notes = page.getByRole('textbox', { name: 'Tasting notes' });
  await notes.click();

  await page.setViewportSize({ width: 320, height: 320 });

  await expect(notes).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save drink' })).toBeInViewport(
    { ratio: 1 },
  );
});
