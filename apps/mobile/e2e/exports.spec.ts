import sample from '../testing/samples/export-v1.json';
import { exportData, importData, logDrink } from './support/drinkSteps';
import { expect, test } from './support/fixtures';

test('export, clear and import gives equal data', async ({ device, page }) => {
  await device.completeOnboarding({ now: '2027-01-16T20:00:00Z' });
  await importData(device, JSON.stringify(sample));
  await device.pressButton('OK');
  await device.openTab('Drinks');
  await logDrink(device, { name: 'Stout', abv: '5.2' });
  // Offline, the pubs can only come back from the file.
  await device.goOffline();
  const exportedText = await exportData(device);

  await device.pressButton('Clear local data');
  await device.pressButton('Clear everything');
  await device.answerOnboarding();
  await importData(device, exportedText);

  await expect(page.getByRole('dialog')).toContainText(
    '3 drinks, 1 crawl, 1 saved pub',
  );
  await device.pressButton('OK');
  expect(JSON.parse(await exportData(device))).toEqual({
    ...JSON.parse(exportedText),
    exportedAt: expect.any(String),
  });
});
