import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { Device } from './Device';

interface DrinkFields {
  abv: string;
  name?: string;
  volumeMl?: string;
}

/** Logs a drink through the form. The Drinks tab must be showing. */
export async function logDrink(
  device: Device,
  { abv, name = 'Pale ale', volumeMl }: DrinkFields,
) {
  const { page } = device;
  await device.pressButton('Log a drink');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  if (volumeMl !== undefined) {
    await page.getByRole('textbox', { name: 'Volume' }).fill(volumeMl);
  }
  await page.getByRole('textbox', { name: 'ABV' }).fill(abv);
  await device.pressButton('Save drink');
  await expect(page.getByRole('heading', { name: 'Add drink' })).toBeHidden();
}

/** Returns the text of the exported file. */
export async function exportData(device: Device): Promise<string> {
  await device.openTab('Settings');
  const download = device.page.waitForEvent('download');
  await device.pressButton(/^Export my data/);
  return readFile(await (await download).path(), 'utf8');
}

export async function pickImportFile(
  device: Device,
  buttonName: string,
  text: string,
) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton(buttonName);
  const file = {
    name: 'ginnel.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
}

/** Leaves the dialog with the outcome open. */
export async function importData(device: Device, text: string) {
  await device.openTab('Settings');
  await pickImportFile(device, 'Import from a file', text);
  await expect(device.page.getByRole('dialog')).toBeVisible();
}
