import { z } from 'zod';

import { hasConsistentStops } from '../crawls/crawl';
import { RuleError } from '../ruleError';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportFileSchema,
  listReferencedPubIds,
  type ExportFile,
} from './exportFile';

const MAX_FILE_SIZE_MB = 50;
const BYTES_PER_MB = 1_000_000;

/** The part of the format that every version keeps. */
const headerSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.unknown(),
});

/** RFC 3339 allows a space in place of the T. */
const timestampSchema = z
  .string()
  .overwrite(text => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }));

function createDamagedFileError(cause: string): RuleError {
  return new RuleError(`This file is damaged: ${cause}.`);
}

export function assertImportableSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new RuleError(
      `This file is over ${MAX_FILE_SIZE_MB} MB, which is too big to import.`,
    );
  }
}

/** Some JSON tools rewrite timestamps with an offset. The app compares them as UTC strings. */
function normalizeTimestamp(key: string, value: unknown): unknown {
  const timestamp = key.endsWith('At') && timestampSchema.safeParse(value).data;
  return timestamp ? new Date(timestamp).toISOString() : value;
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim(), normalizeTimestamp);
  } catch (cause) {
    throw new RuleError(
      "This file is damaged or isn't a Ginnel export: it can't be read as JSON.",
      { cause },
    );
  }
}

function assertSupportedHeader(json: unknown): void {
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new RuleError("This file isn't a Ginnel export.");
  }
  if (Number(header.data.version) > EXPORT_VERSION) {
    throw new RuleError(
      'This file comes from a newer version of Ginnel. Update the app, then try again.',
    );
  }
}

function assertUniqueIds({ drinks, crawls }: ExportFile): void {
  const ids = new Set<string>();
  for (const { id } of [...drinks, ...crawls]) {
    if (ids.has(id)) {
      throw createDamagedFileError(`the id ${id} appears twice`);
    }
    ids.add(id);
  }
}

function assertConsistentCrawls({ crawls }: ExportFile): void {
  const invalidCrawl = crawls.find(crawl => !hasConsistentStops(crawl));
  if (invalidCrawl) {
    throw createDamagedFileError(
      `the crawl "${invalidCrawl.name}" has a repeated, missing or misplaced stop`,
    );
  }
}

function assertPubsIncluded(file: ExportFile): void {
  const includedIds = new Set(file.pubs.map(pub => pub.id));
  const missingId = listReferencedPubIds(file).find(id => !includedIds.has(id));
  if (missingId !== undefined) {
    throw createDamagedFileError(`the pub ${missingId} is missing`);
  }
}

/** Throws a `RuleError` that names the first fault. */
export function parseExportFile(text: string): ExportFile {
  const json = parseJson(text);
  assertSupportedHeader(json);
  const file = exportFileSchema.safeParse(json);
  if (!file.success) {
    const path = z.core.toDotPath(file.error.issues[0]?.path ?? []);
    throw createDamagedFileError(`${path} is missing or not valid`);
  }
  assertUniqueIds(file.data);
  assertConsistentCrawls(file.data);
  assertPubsIncluded(file.data);
  return file.data;
}
