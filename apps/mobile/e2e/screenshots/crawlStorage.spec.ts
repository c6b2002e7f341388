import { captureScene } from '../support/captureScene';
import { createCrawl } from '../support/crawlSteps';
import { expect, test } from '../support/fixtures';
import { injectReadFault } from '../support/storageFaults';

const SCENES = [
  {
    state: 'loading',
    fault: 'hang',
    expectedRole: 'progressbar',
    expectedName: /^Loading/,
  },
  {
    state: 'error',
    fault: 'error',
    expectedRole: 'button',
    expectedName: 'Try again',
  },
] as const;

for (const { state, fault, expectedRole, expectedName } of SCENES) {
  test(`stored crawls: ${state}`, async ({ device, page }) => {
    const indicator = page.getByRole(expectedRole, { name: expectedName });
    await device.completeOnboarding();
    await createCrawl(device, 'Birthday crawl', []);
    await device.restartApp();
    await device.openTab('Crawls');
    await page.getByText('Add your first stop').waitFor();

    await injectReadFault(device, 'crawls', fault);
    await device.pressButton(/^Birthday crawl/);
    await expect(indicator).toBeVisible();
    await captureScene(device, `crawl-editor-${state}`);

    await device.restartApp();
    await device.openTab('Crawls');
    await expect(indicator).toBeVisible();
    await captureScene(device, `crawls-${state}`);
  });
}
