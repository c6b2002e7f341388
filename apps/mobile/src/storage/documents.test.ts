import { z } from 'zod';

import { createStandInKeyValueStore } from '../../dev/standIns/storage';
import { createDocumentStore, defineDocument } from './documents';

const counterDocument = defineDocument({
  key: 'counter',
  version: 2,
  schema: z.int(),
  defaultValue: 0,
});

function createTestStore(storedJson?: string) {
  const keyValueStore = createStandInKeyValueStore();
  if (storedJson) {
    keyValueStore.entries.set('counter', storedJson);
  }
  return {
    documents: createDocumentStore(keyValueStore),
    entries: keyValueStore.entries,
  };
}

it('reads the default value when nothing is stored', async () => {
  const { documents } = createTestStore();

  expect(await documents.read(counterDocument)).toBe(0);
});

it('stores the version with the data', async () => {
  const { documents, entries } = createTestStore();

  await documents.update(counterDocument, () => 5);

  expect(entries.get('counter')).toBe('{"version":2,"data":5}');
});

it('loses none of several concurrent updates', async () => {
  const { documents } = createTestStore();
  const incrementCounter = () =>
    documents.update(counterDocument, count => count + 1);

  await Promise.all([incrementCounter(), incrementCounter()]);

  expect(await documents.read(counterDocument)).toBe(2);
});

it('migrates an earlier version', async () => {
  const { documents } = createTestStore('{"version":1,"data":"7"}');

  expect(await documents.read({ ...counterDocument, migrate: Number })).toBe(7);
});

it('refuses to store invalid data', async () => {
  const { documents, entries } = createTestStore();

  await expect(documents.update(counterDocument, () => 1.5)).rejects.toThrow(
    'int',
  );

  expect(entries.size).toBe(0);
});

it.each([
  ['a newer version', '{"version":3,"data":1}', 'at most 2, got 3'],
  ['invalid data', '{"version":2,"data":"one"}', 'expected number'],
  ['truncated JSON', '{"version":2,"da', 'JSON'],
])('does not overwrite %s', async (_, storedJson, expectedMessage) => {
  const { documents, entries } = createTestStore(storedJson);

  await expect(documents.update(counterDocument, () => 5)).rejects.toThrow(
    expectedMessage,
  );

  expect(entries.get('counter')).toBe(storedJson);
});
