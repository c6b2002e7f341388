import { captureScene } from '../support/captureScene';
import type { Device } from '../support/Device';
import { buildHistoryFile, HISTORY_NOW } from '../support/drinkHistory';
import { importData, pickImportFile } from '../support/drinkSteps';
import { expect, test } from '../support/fixtures';
import { injectReadFault } from '../support/storageFaults';

const AT_THE_CROWN = { lat: 53.79774, lon: -1.54269 };

/** Captures a screen whose read of the drinks has failed, then its pending retry. */
async function captureErrorAndLoading(device: Device, namePrefix: string) {
  const retryButton = device.page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await captureScene(device, `${namePrefix}-error`);

  await injectReadFault(device, 'drinks', 'hang');
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await captureScene(device, `${namePrefix}-loading`);
}

test.beforeEach(({ device }) =>
  device.completeOnboarding({ now: HISTORY_NOW, location: AT_THE_CROWN }),
);

test('empty log', async ({ device, page }) => {
  await device.openTab('Drinks');
  await expect(page.getByText('No drinks logged yet')).toBeVisible();
  await captureScene(device, 'drinks-log-empty');

  await device.pressButton('Insights');
  await expect(page.getByText('Nothing to chart yet')).toBeVisible();
  await captureScene(device, 'drinks-insights-empty');
});

test('loading log', async ({ device, page }) => {
  await device.openTab('Settings');
  await injectReadFault(device, 'drinks', 'hang');
  await pickImportFile(device, 'Import from a file', buildHistoryFile());
  await expect(page.getByText('Importing…')).toBeVisible();
  await captureScene(device, 'settings-importing');

  await device.openTab('Drinks');
  await captureScene(device, 'drinks-log-loading');

  await device.pressButton('Insights');
  await captureScene(device, 'drinks-insights-loading');
});

test('unreadable log', async ({ device, page }) => {
  const errorTitle = page.getByRole('heading', {
    name: "Couldn't load your drinks",
  });
  await injectReadFault(device, 'drinks', 'error');
  await device.openTab('Drinks');
  await expect(errorTitle).toBeVisible();
  await captureScene(device, 'drinks-log-error');

  await device.pressButton('Insights');
  await expect(errorTitle).toBeVisible();
  await captureScene(device, 'drinks-insights-error');
});

test('form errors', async ({ device, page }) => {
  await device.openTab('Drinks');
  await device.pressButton('Log a drink');
  await page.getByRole('textbox', { name: 'Volume' }).fill('2001');
  await device.pressButton('Save drink');
  await expect(page.getByText('Enter the ABV')).toBeVisible();
  await captureScene(device, 'drinks-form-invalid');

  await page.getByRole('radio', { name: 'Water' }).click();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('disk is full', 'QuotaExceededError');
    };
  });
  await device.pressButton('Save drink');
  await expect(page.getByText("Couldn't save this drink")).toBeVisible();
  await captureScene(device, 'drinks-form-disk-full');

  await device.pressButton('Cancel');
  await captureScene(device, 'drinks-form-discard');
});

test.describe('with a history', () => {
  test.beforeEach(async ({ device, page }) => {
    await importData(device, buildHistoryFile());
    await device.pressButton('OK');
    await device.openTab('Drinks');
    await expect(page.getByLabel('This week, 8.5 units')).toBeVisible();
  });

  test('log', async ({ device, page }) => {
    await captureScene(device, 'drinks-log');

    await device.setTime('2027-01-17T00:20:00Z');
    await page.getByRole('button', { name: /^Stout/ }).click({ delay: 900 });
    await expect(page.getByLabel('Tonight, 2.6 units')).toBeVisible();
    await captureScene(device, 'drinks-log-tonight-undo');
  });

  test('log over the limit', async ({ device, page }) => {
    await device.pressButton('Insights');
    await device.pressButton(/^Your weekly limit/);
    await page.getByRole('radio', { name: '8 units' }).click();
    await page.getByText(/^This week,/).scrollIntoViewIfNeeded();
    await captureScene(device, 'drinks-insights-limit');

    await device.pressButton('Back');
    await device.pressButton('Log Water');
    await captureScene(device, 'drinks-log-over-limit');
  });

  test('form', async ({ device, page }) => {
    await device.pressButton(/^Pale ale.*19:52/);
    await captureScene(device, 'drinks-form-edit');

    await device.pressButton('Cancel');
    await device.pressButton('Log a drink');
    await page.getByRole('textbox', { name: 'Name' }).fill('Pa');
    await expect(page.getByText('Pale ale, 4.5%')).toBeVisible();
    await captureScene(device, 'drinks-form-add');

    await device.pressButton(/^Pub,/);
    await captureScene(device, 'drinks-choose-pub');
  });

  test('insights', async ({ device, page }) => {
    await device.pressButton('Insights');
    await captureScene(device, 'drinks-insights');

    await device.pressButton(/^21 to 27 December/);
    await captureScene(device, 'drinks-week-summary');

    await device.pressButton('Back');
    await device.pressButton(/^Your weekly limit/);
    await captureScene(device, 'drinks-weekly-limit');

    await page.getByRole('radio', { name: '10 units' }).click();
    await device.pressButton('Earlier weeks');
    await page.getByText(/^Weekly average/).scrollIntoViewIfNeeded();
    await captureScene(device, 'drinks-insights-earlier-limit');

    await device.pressButton('Later weeks');
    await page.getByRole('radio', { name: 'Pints' }).click();
    await captureScene(device, 'drinks-insights-pints');

    await device.pressButton(/^1\. The Crown/);
    await device.pressButton(/drinks logged here/);
    await captureScene(device, 'drinks-at-pub');
  });

  test('unreadable drink', async ({ device }) => {
    await injectReadFault(device, 'drinks', 'error');
    await device.pressButton(/^Pale ale.*19:52/);
    await captureErrorAndLoading(device, 'drinks-form-edit');
  });

  test('unreadable week', async ({ device, page }) => {
    await device.pressButton('Insights');
    const weekButton = page.getByRole('button', { name: /^21 to 27 December/ });
    await expect(weekButton).toBeVisible();
    await injectReadFault(device, 'drinks', 'error');
    await weekButton.click();
    await captureErrorAndLoading(device, 'drinks-week-summary');
  });

  test('unreadable drinks at a pub', async ({ device, page }) => {
    await device.pressButton('Insights');
    await device.pressButton(/^1\. The Crown/);
    const drinksRow = page.getByRole('button', { name: /drinks logged here/ });
    await expect(drinksRow).toBeVisible();
    await injectReadFault(device, 'drinks', 'error');
    await drinksRow.click();
    await captureErrorAndLoading(device, 'drinks-at-pub');
  });
});
