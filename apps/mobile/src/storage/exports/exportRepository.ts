import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportedCrawlSchema,
  exportedMarkSchema,
  listReferencedPubIds,
  preferencesSchema,
  type ExportFile,
} from '../../domain/exports/exportFile';
import { hasAnyMark } from '../../domain/pubs/marks';
import { listCrawls } from '../crawls/crawlRepository';
import type { Database } from '../database';
import type { DocumentStore } from '../documents';
import { listAllDrinks } from '../drinks/drinkRepository';
import { marksDocument } from '../pubs/marks';
import { listPubsByIds } from '../pubs/pubRepository';
import { settingsDocument } from '../settings';

export async function readExportFile(
  database: Database,
  documents: DocumentStore,
  now: Date,
): Promise<ExportFile> {
  const settings = await documents.read(settingsDocument);
  const marks = Object.values(await documents.read(marksDocument));
  return database.transaction(async transaction => {
    const crawls = await listCrawls(transaction);
    // Parsing drops the fields that the format leaves out.
    const records = {
      drinks: await listAllDrinks(transaction),
      crawls: exportedCrawlSchema.array().parse(crawls),
      marks: exportedMarkSchema.array().parse(marks.filter(hasAnyMark)),
    };
    return {
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt: now.toISOString(),
      preferences: preferencesSchema.parse(settings),
      ...records,
      pubs: await listPubsByIds(transaction, listReferencedPubIds(records)),
    };
  });
}
