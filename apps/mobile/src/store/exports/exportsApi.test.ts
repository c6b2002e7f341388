import { buildSharedCrawl } from '../../../testing/crawlFactory';
import { simulateFullDisk } from '../../../testing/fullDisk';
import { createPhone, type Phone } from '../../../testing/phone';
import {
  addDrink,
  deleteDrink,
  updateDrink,
} from '../../../testing/phoneActions';
import { buildPubs } from '../../../testing/pubFactory';
import sample from '../../../testing/samples/export-v1.json';
import { saveCrawl } from '../../storage/crawls/crawlRepository';
import { listAllDrinks } from '../../storage/drinks/drinkRepository';
import { exportsApi } from './exportsApi';

const SAMPLE_TEXT = JSON.stringify(sample);

async function exportText({ dispatch, services }: Phone): Promise<string> {
  await dispatch(exportsApi.endpoints.exportData.initiate()).unwrap();
  return [...services.files.exportedTextByUri.values()].join();
}

function importText(
  { dispatch, services }: Phone,
  text: string,
  sizeBytes?: number,
) {
  services.files.setPickedFile(text, sizeBytes);
  return dispatch(exportsApi.endpoints.importData.initiate()).unwrap();
}

it('exports the same data that a version 1 file imported', async () => {
  const phone = await createPhone();

  await importText(phone, SAMPLE_TEXT);

  expect(JSON.parse(await exportText(phone))).toEqual(sample);
});

it('exports no token, address, share code or sync switch', async () => {
  const phone = await createPhone({
    email: 'sam@example.com',
    cachedPubs: buildPubs(3),
  });
  await saveCrawl(phone.database, buildSharedCrawl());
  const token = await phone.services.keychain.getToken();

  expect(await exportText(phone)).not.toMatch(
    new RegExp(`${token}|sam@|H4WQ9D|sync`),
  );
});

it('changes nothing on a second import', async () => {
  const phone = await createPhone();
  await importText(phone, SAMPLE_TEXT);

  const counts = await importText(phone, SAMPLE_TEXT);

  expect(counts).toEqual({
    drinkCount: 0,
    crawlCount: 0,
    markCount: 0,
    preferenceCount: 0,
  });
});

it('keeps an edit made after the export', async () => {
  const phone = await createPhone();
  const drink = await addDrink(phone);
  const text = await exportText(phone);
  await updateDrink(phone, drink, { name: 'Stout' });

  await importText(phone, text);

  expect(await listAllDrinks(phone.database)).toMatchObject([
    { name: 'Stout' },
  ]);
});

it('takes a newer edit from the file', async () => {
  const oldPhone = await createPhone();
  const newPhone = await createPhone();
  const drink = await addDrink(oldPhone);
  await importText(newPhone, await exportText(oldPhone));
  await updateDrink(oldPhone, drink, { name: 'Stout' });

  await importText(newPhone, await exportText(oldPhone));

  expect(await listAllDrinks(newPhone.database)).toMatchObject([
    { name: 'Stout' },
  ]);
});

it('does not restore a drink deleted after the export', async () => {
  const phone = await createPhone();
  const drink = await addDrink(phone);
  const text = await exportText(phone);
  await deleteDrink(phone, drink);

  await importText(phone, text);

  expect(await listAllDrinks(phone.database)).toEqual([]);
});

it('refuses a file over 50 MB', async () => {
  const phone = await createPhone();

  await expect(
    importText(phone, SAMPLE_TEXT, 50_000_001),
  ).rejects.toMatchObject({
    message: 'This file is over 50 MB, which is too big to import.',
  });
});

it('changes nothing when a write fails part of the way through', async () => {
  const phone = await createPhone();
  const textBefore = await exportText(phone);
  await simulateFullDisk(phone.database, 'crawls');

  await expect(importText(phone, SAMPLE_TEXT)).rejects.toMatchObject({
    kind: 'local',
  });

  expect(await exportText(phone)).toBe(textBefore);
});
