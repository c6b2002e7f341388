import type { DrinkEntry } from '../../domain/drinks/drink';
import type {
  ExportedCrawl,
  ExportedMark,
  ExportFile,
} from '../../domain/exports/exportFile';
import {
  mergeCrawls,
  mergeMarks,
  selectNewerRecords,
} from '../../domain/exports/merge';
import type { Pub } from '../../domain/pubs/pub';
import {
  listCrawls,
  listUnsyncedCrawls,
  saveCrawl,
} from '../crawls/crawlRepository';
import type { Database } from '../database';
import type { DocumentStore } from '../documents';
import { listDrinkVersions, saveDrinks } from '../drinks/drinkRepository';
import { marksDocument } from '../pubs/marks';
import { listPubsByIds, savePubs } from '../pubs/pubRepository';
import { deleteTombstone, listTombstones } from '../sync/tombstones';

/** A cached pub came from the server, so the file's copy never replaces it. */
async function importPubs(database: Database, pubs: Pub[], now: Date) {
  const cachedPubs = await listPubsByIds(
    database,
    pubs.map(pub => pub.id),
  );
  const cachedIds = new Set(cachedPubs.map(pub => pub.id));
  const missingPubs = pubs.filter(pub => !cachedIds.has(pub.id));
  await savePubs(database, missingPubs, now.toISOString());
}

async function importDrinks(database: Database, importedDrinks: DrinkEntry[]) {
  const tombstones = await listTombstones(database);
  const localVersions = [...tombstones, ...(await listDrinkVersions(database))];
  const drinks = selectNewerRecords(importedDrinks, localVersions);
  await saveDrinks(database, drinks, { synced: false });

  const savedIds = new Set(drinks.map(drink => drink.id));
  for (const { id } of tombstones) {
    if (savedIds.has(id)) {
      await deleteTombstone(database, id);
    }
  }
  return drinks.length;
}

async function importCrawls(
  database: Database,
  importedCrawls: ExportedCrawl[],
) {
  // The unsynced crawls include those whose deletion awaits upload.
  const crawls = mergeCrawls(importedCrawls, [
    ...(await listCrawls(database)),
    ...(await listUnsyncedCrawls(database)),
  ]);
  for (const crawl of crawls) {
    await saveCrawl(database, crawl);
  }
  return crawls.length;
}

async function importMarks(
  documents: DocumentStore,
  importedMarks: ExportedMark[],
) {
  let markCount = 0;
  await documents.update(marksDocument, localMarks => {
    const marks = mergeMarks(importedMarks, localMarks);
    markCount = marks.length;
    return {
      ...localMarks,
      ...Object.fromEntries(marks.map(mark => [mark.pubId, mark])),
    };
  });
  return markCount;
}

/**
 * Marks live outside SQLite and are written after their pubs are committed.
 * If that write fails, importing the file again completes the import.
 */
export async function importRecords(
  database: Database,
  documents: DocumentStore,
  file: ExportFile,
  now: Date,
) {
  const counts = await database.transaction(async transaction => {
    await importPubs(transaction, file.pubs, now);
    return {
      drinkCount: await importDrinks(transaction, file.drinks),
      crawlCount: await importCrawls(transaction, file.crawls),
    };
  });
  return { ...counts, markCount: await importMarks(documents, file.marks) };
}
