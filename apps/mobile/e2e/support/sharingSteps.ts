import { expect } from '@playwright/test';

import { createCrawl, getStopRows } from './crawlSteps';
import type { Device } from './Device';

/** From a fresh install to the shared crawl's editor. Returns the code. */
export async function createSharedCrawl(
  owner: Device,
  name: string,
  pubNames: string[],
): Promise<string> {
  await owner.completeOnboarding();
  await createCrawl(owner, name, pubNames);
  await owner.pressButton('Share');
  await owner.completeSignIn();
  await owner.pressButton('Copy code');
  await owner.page.keyboard.press('Escape');
  return owner.readClipboard();
}

/** From a fresh install, opened by the link, to the joined crawl's editor. */
export async function joinCrawlByLink(guest: Device, code: string) {
  await guest.completeOnboarding({ link: `ginnel://join/${code}` });
  await guest.pressButton('Join');
  await guest.completeSignIn();
  await expect(getStopRows(guest).first()).toBeVisible();
}

export async function openJoinCrawl(device: Device) {
  await device.openTab('Crawls');
  await device.pressButton('Join with code');
}

export async function enterShareCode({ page }: Device, code: string) {
  await page.getByRole('textbox', { name: 'Crawl code' }).fill(code);
}
