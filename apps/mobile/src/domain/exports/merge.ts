import { UNSHARED_FIELDS, type Crawl } from '../crawls/crawl';
import {
  applyMarkChanges,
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

/** Returns the marks that the import adds or changes. */
export function mergeMarks(
  importedMarks: ExportedMark[],
  localMarks: MarksByPubId,
): PubMark[] {
  return importedMarks.flatMap(({ pubId, updatedAt, ...flags }) => {
    const localMark = localMarks[pubId] ?? createEmptyMark(pubId, '');
    if (updatedAt > localMark.updatedAt) {
      return applyMarkChanges(localMark, flags, updatedAt);
    }
    // Sync delivers the same version without Visited, which moves only by export.
    const lacksVisit = flags.visited && !localMark.visited;
    return updatedAt === localMark.updatedAt && lacksVisit
      ? { ...localMark, visited: true, visitedAt: flags.visitedAt }
      : [];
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
