import type { Route } from '@playwright/test';

import { captureScene } from '../support/captureScene';
import { createCrawl } from '../support/crawlSteps';
import { expect, test } from '../support/fixtures';
import { enterShareCode, openJoinCrawl } from '../support/sharingSteps';

test('sharing a crawl', async ({ device, page }) => {
  await device.completeOnboarding();
  await device.signIn();
  await createCrawl(device, 'Birthday crawl', [
    'The Crown',
    'The Hope & Anchor',
    'The Royal Oak',
  ]);
  await device.goOffline();
  await device.pressButton('Share');
  await page.getByText('Needs connection').waitFor();
  await captureScene(device, 'share-offline');

  await device.goOnline();
  const publishRoute = new Promise<Route>(resolve => {
    page.route('**/api/crawls', route =>
      route.request().method() === 'POST' ? resolve(route) : route.fallback(),
    );
  });
  await device.pressButton('Try again');
  await captureScene(device, 'share-loading');
  await (await publishRoute).abort();
  await page.unroute('**/api/crawls');

  await device.pressButton('Try again');
  await page.getByText('Works until').waitFor();
  await captureScene(device, 'share');
});

test('joining a crawl', async ({ device, page }) => {
  await device.completeOnboarding();
  await openJoinCrawl(device);
  await enterShareCode(device, 'H4W');
  await captureScene(device, 'join');

  await enterShareCode(device, 'ZZZZZZ');
  await page.getByText('Code not found').waitFor();
  await captureScene(device, 'join-not-found');

  await device.goOffline();
  await enterShareCode(device, 'H4WQ9D');
  await page.getByText('Needs connection').waitFor();
  await captureScene(device, 'join-offline');

  await device.goOnline();
  await device.pressButton('Try again');
  await page.getByText('6 stops').waitFor();
  await expect(page.getByText('straight line')).toHaveCount(0);
  await captureScene(device, 'join-preview');
});
