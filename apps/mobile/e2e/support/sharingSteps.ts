import { expect } from '@playwright/test';

import type { SharedCrawl } from '../../src/api/schemas';
import { createCrawl, getStopRows } from './crawlSteps';
import { createEmail, type Device } from './Device';

/** From a fresh install to the shared crawl's editor. Returns the code. */
export async function createSharedCrawl(
  owner: Device,
  name: string,
  pubNames: string[],
  now?: string,
): Promise<string> {
  await owner.completeOnboarding({ now });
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

/** Joins a new account through the API. Returns a function that fetches the crawl as that member. */
export async function joinCrawlByApi(device: Device, shareCode: string) {
  const { request } = device.page;
  const email = createEmail();
  await request.post('/api/auth/code', { data: { email } });
  const code = await device.readSignInCode(email);
  const session = await request.post('/api/auth/verify', {
    data: { email, code },
  });
  const options = {
    headers: { Authorization: `Bearer ${(await session.json()).token}` },
    failOnStatusCode: true,
  };
  const crawl = await request.post(`/api/crawls/${shareCode}/join`, options);
  const crawlUrl = `/api/crawls/${(await crawl.json()).id}`;

  return async function fetchCrawl(): Promise<SharedCrawl> {
    return (await request.get(crawlUrl, options)).json();
  };
}

export async function openJoinCrawl(device: Device) {
  await device.openTab('Crawls');
  await device.pressButton('Join with code');
}

export async function enterShareCode({ page }: Device, code: string) {
  await page.getByRole('textbox', { name: 'Crawl code' }).fill(code);
}
