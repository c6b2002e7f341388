import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { Device } from './Device';
import { PHONE_SIZES } from './phoneSizes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const OVERVIEW_WIDTH = 1640;

/** Resolves when the DOM has not changed for 150 ms, or after 2 s of continuous change. */
function waitForStableDocument(): Promise<void> {
  return new Promise(resolve => {
    let idleTimer = setTimeout(stopWaiting, 150);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(stopWaiting, 150);
    });
    function stopWaiting() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    setTimeout(stopWaiting, 2000);
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Skips the extra page that only a document with frames needs.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/**
 * Saves the current screen in both themes at both sizes, with an overview of
 * the four, and fails the test on a serious accessibility violation.
 */
export async function captureScene(device: Device, name: string) {
  const { page } = device;
  const screenshots: Buffer[] = [];

  for (const size of [PHONE_SIZES.regular, PHONE_SIZES.small]) {
    await device.setSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(waitForStableDocument);
      const fileName = `${colorScheme}-${size.width}x${size.height}.png`;
      screenshots.push(
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, name, fileName),
        }),
      );
      if (size === PHONE_SIZES.regular) {
        const violations = await listSeriousViolations(page);
        expect.soft(violations, `axe: ${name}, ${colorScheme}`).toEqual([]);
      }
    }
  }

  await device.setSize(PHONE_SIZES.regular);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(waitForStableDocument);
  await sharp(screenshots, {
    join: { across: 4, shim: 48, background: 'grey' },
  })
    .resize(OVERVIEW_WIDTH)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
