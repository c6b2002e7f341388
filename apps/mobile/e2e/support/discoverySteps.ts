import { expect, type Locator } from '@playwright/test';

import type { Device } from './Device';

export const NEARBY_PUBS_URL = '**/api/pubs?*';

/** Stops the app's requests from timing out, so that a loading state lasts for a whole capture. */
export async function disableRequestTimeouts({ page }: Device) {
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
  });
}

export function getPubRows({ page }: Device): Locator {
  // The role excludes the rows of covered screens.
  return page.getByRole('button').and(page.getByTestId('pub-row'));
}

export function getPubRow(device: Device, name: string): Locator {
  return getPubRows(device).filter({ hasText: name }).first();
}

export async function enterSearchQuery(device: Device, query: string) {
  await device.pressButton('Search pubs, towns or areas');
  await device.page.getByRole('searchbox').fill(query);
}

/** Opens a pub from Discover by way of Search, because only the nearest rows are in view. */
export async function openPub(device: Device, name: string) {
  await enterSearchQuery(device, name);
  await getPubRow(device, name).click();
  await expect(device.page.getByRole('heading', { name })).toBeVisible();
}

/** Starts and ends on Discover. */
export async function markPub(device: Device, name: string, mark: string) {
  await openPub(device, name);
  await device.toggleCheckbox(mark);
  await expect(device.page.getByRole('checkbox', { name: mark })).toBeChecked();
  await device.pressButton('Back');
  await device.pressButton('Back');
}

export async function dragPointer(
  { page }: Device,
  from: { x: number; y: number },
  to: { x: number; y: number },
) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

/** Uses touch, because a mouse drag that ends on the control it began on also clicks it. */
export async function swipeLeft({ page }: Device, y: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 340, y }],
  });
  for (let x = 320; x >= 100; x -= 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export async function swipeRowLeft(device: Device, name: string) {
  const box = await getPubRow(device, name).boundingBox();
  if (box === null) {
    throw new Error(`the row of "${name}" has no bounding box`);
  }
  await swipeLeft(device, box.y + box.height / 2);
}

export async function panMap(device: Device) {
  await dragPointer(device, { x: 360, y: 190 }, { x: 60, y: 210 });
}
