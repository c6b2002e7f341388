import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { KeyValueStore } from '../services/keyValueStore';
import { NewerVersionError } from './newerVersionError';

/** A JSON value that is stored under `key` as `{version, data}`. */
interface DocumentDefinition<Data> {
  key: string;
  version: number;
  schema: z.ZodType<Data>;
  defaultValue: NoInfer<Data>;
  /** Converts the data of an earlier version. Not needed while `schema` accepts it. */
  migrate?: (data: unknown, storedVersion: number) => unknown;
}

export interface DocumentStore {
  /** Rejects when the stored value is invalid, so that no update overwrites it. */
  read<Data>(document: DocumentDefinition<Data>): Promise<Data>;
  /** Reads, transforms, validates and writes as one step, and returns the new data. */
  update<Data>(
    document: DocumentDefinition<Data>,
    transform: (data: Data) => NoInfer<Data>,
  ): Promise<Data>;
  clear(): Promise<void>;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Infers the document's type from its schema. */
export function defineDocument<Data>(
  document: DocumentDefinition<Data>,
): DocumentDefinition<Data> {
  return document;
}

function parseDocument<Data>(
  { key, version, schema, migrate }: DocumentDefinition<Data>,
  json: string,
): Data {
  const stored = envelopeSchema.parse(JSON.parse(json));
  if (stored.version > version) {
    throw new NewerVersionError(`document "${key}"`, stored.version, version);
  }
  return schema.parse(
    migrate && stored.version < version
      ? migrate(stored.data, stored.version)
      : stored.data,
  );
}

export function createDocumentStore(
  keyValueStore: KeyValueStore,
): DocumentStore {
  const mutex = new Mutex();

  async function readDocument<Data>(document: DocumentDefinition<Data>) {
    const json = await keyValueStore.getItem(document.key);
    return json === null
      ? document.defaultValue
      : parseDocument(document, json);
  }

  return {
    read: document => mutex.runExclusive(() => readDocument(document)),
    update: (document, transform) =>
      mutex.runExclusive(async () => {
        const currentData = await readDocument(document);
        const data = document.schema.parse(transform(currentData));
        await keyValueStore.setItem(
          document.key,
          JSON.stringify({ version: document.version, data }),
        );
        return data;
      }),
    clear: () => mutex.runExclusive(() => keyValueStore.clear()),
  };
}
