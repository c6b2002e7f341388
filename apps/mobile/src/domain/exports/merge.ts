import { UNSHARED_FIELDS, type Crawl } from '../crawls/crawl';
import {
  createEmptyMark,
  type MarksByPubId,
  type PubMark,
} from '../pubs/marks';
import { DEFAULT_SETTINGS } from '../settings';
import {
  preferencesSchema,
  type ExportedCrawl,
  type ExportedMark,
  type Preferences,
} from './exportFile';

interface RecordVersion {
  id: string;
  updatedAt: string;
}

/** The number of records that an import added or replaced. */
export interface ImportCounts {
  drinkCount: number;
  crawlCount: number;
  markCount: number;
  preferenceCount: number;
}

export function selectNewerRecords<Imported extends RecordVersion>(
  importedRecords: Imported[],
  localVersions: RecordVersion[],
): Imported[] {
  const updatedAtById = new Map(
    localVersions.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  return importedRecords.filter(
    ({ id, updatedAt }) => updatedAt > (updatedAtById.get(id) ?? ''),
  );
}

function mergeSave(mark: PubMark, imported: ExportedMark): PubMark {
  const { favourite, wantToVisit, saveUpdatedAt } = imported;
  return (saveUpdatedAt ?? '') > (mark.saveUpdatedAt ?? '')
    ? { ...mark, favourite, wantToVisit, saveUpdatedAt, synced: false }
    : mark;
}

function mergeVisit(mark: PubMark, imported: ExportedMark): PubMark {
  const { visited, visitedAt, updatedAt } = imported;
  if (updatedAt > mark.updatedAt) {
    return { ...mark, visited, visitedAt, updatedAt };
  }
  // Sync delivers a save without Visited, so a newer save does not cancel the file's visit.
  const isSaveOnly = !mark.visited && mark.updatedAt === mark.saveUpdatedAt;
  return visited && isSaveOnly ? { ...mark, visited, visitedAt } : mark;
}

/** Returns the marks that the import adds or changes. */
export function mergeMarks(
  importedMarks: ExportedMark[],
  localMarks: MarksByPubId,
): PubMark[] {
  return importedMarks.flatMap(imported => {
    const localMark =
      localMarks[imported.pubId] ?? createEmptyMark(imported.pubId, '');
    const mark = mergeSave(mergeVisit(localMark, imported), imported);
    return mark === localMark ? [] : [mark];
  });
}

/** Progress leaves `updatedAt` unchanged, so it is dated separately. */
function getLastChangeTime({ updatedAt, lastActivityAt }: ExportedCrawl) {
  return lastActivityAt !== null && lastActivityAt > updatedAt
    ? lastActivityAt
    : updatedAt;
}

/** The server's copy of a shared crawl outranks a file's. */
function replacesLocalCrawl(crawl: ExportedCrawl, localCrawl?: Crawl): boolean {
  return (
    !localCrawl ||
    (localCrawl.shareCode === null &&
      getLastChangeTime(crawl) > getLastChangeTime(localCrawl))
  );
}

/** Returns the crawls that the import adds or replaces, as unshared crawls. */
export function mergeCrawls(
  importedCrawls: ExportedCrawl[],
  localCrawls: Crawl[],
): Crawl[] {
  const localCrawlsById = new Map(localCrawls.map(crawl => [crawl.id, crawl]));
  const crawls = importedCrawls.filter(crawl =>
    replacesLocalCrawl(crawl, localCrawlsById.get(crawl.id)),
  );
  const replacedIds = new Set(crawls.map(crawl => crawl.id));
  const keptCrawls = localCrawls.filter(crawl => !replacedIds.has(crawl.id));
  const activeCrawl = [...keptCrawls, ...crawls].find(
    ({ state }) => state === 'active',
  );

  return crawls.map(exportedCrawl => {
    const crawl = { ...exportedCrawl, ...UNSHARED_FIELDS };
    if (crawl.state === 'shared') {
      return { ...crawl, state: 'draft' };
    }
    if (crawl.state === 'active' && crawl.id !== activeCrawl?.id) {
      return {
        ...crawl,
        state: 'finished',
        finishedAt: getLastChangeTime(crawl),
      };
    }
    return crawl;
  });
}

/** Returns the imported values of the preferences that are still at their default. */
export function mergePreferences(
  imported: Preferences,
  local: Preferences,
): Partial<Preferences> {
  const keys = preferencesSchema
    .keyof()
    .options.filter(
      key =>
        local[key] === DEFAULT_SETTINGS[key] && local[key] !== imported[key],
    );
  return Object.fromEntries(keys.map(key => [key, imported[key]]));
}
