import { expect, type Locator } from '@playwright/test';

import type { Device } from './Device';

/** The editor's rows, in order. */
export function getStopRows({ page }: Device): Locator {
  return page.getByRole('button', { name: /^Stop \d+,/ });
}

export function getProgressHeading({ page }: Device): Locator {
  return page.getByRole('heading', { name: /^Stop \d+ of \d+$/ });
}

/** Presses the nearest search result of that name. */
export async function searchAndSelectPub({ page }: Device, pubName: string) {
  await page.getByRole('searchbox').fill(pubName);
  await page
    .getByRole('button', { name: new RegExp(`^${pubName}`) })
    .first()
    .click();
}

/** Goes from the editor to Add stop and back. */
export async function addStops(device: Device, pubNames: string[]) {
  await device.pressButton('Add stop');
  for (const pubName of pubNames) {
    await searchAndSelectPub(device, pubName);
    await expect(device.page.getByRole('searchbox')).toBeEmpty();
  }
  await device.pressButton('Done');
}

/** Leaves the new crawl open in the editor. */
export async function createCrawl(
  device: Device,
  name: string,
  pubNames: string[],
) {
  await device.openTab('Crawls');
  await device.pressButton('New crawl');
  await device.page.getByRole('textbox', { name: 'Crawl name' }).fill(name);
  await device.pressButton('Create');
  await addStops(device, pubNames);
}

/** Presses a stop's handle, moves it to just above another stop, and lets go. */
export async function dragStopAbove(
  { page }: Device,
  pubName: string,
  targetPubName: string,
) {
  const getHandle = (name: string) =>
    page.getByRole('button', { name: `Drag to reorder ${name}` });
  const target = await getHandle(targetPubName).boundingBox();
  if (!target) {
    throw new Error(`the handle of ${targetPubName} is not visible`);
  }
  await getHandle(pubName).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-stop')).toBeVisible();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 25 });
  await page.mouse.up();
}
