import { createEmptyMark, type PubMark } from '../../domain/pubs/marks';
import type { DocumentStore } from '../documents';
import { marksDocument } from '../pubs/marks';

/** The part of a mark that syncs. Its `updatedAt` is the mark's `saveUpdatedAt`. */
type Save = Pick<PubMark, 'pubId' | 'favourite' | 'wantToVisit' | 'updatedAt'>;

/** Omits pubs that were only ever visited, so that no upload reveals a visit. */
export async function listUnsyncedSaves(
  documents: DocumentStore,
): Promise<Save[]> {
  const marks = await documents.read(marksDocument);
  return Object.values(marks).flatMap(
    ({ pubId, favourite, wantToVisit, saveUpdatedAt, synced }) =>
      synced || saveUpdatedAt === null
        ? []
        : { pubId, favourite, wantToVisit, updatedAt: saveUpdatedAt },
  );
}

export async function queueAllSaves(documents: DocumentStore): Promise<void> {
  await documents.update(marksDocument, marks =>
    Object.fromEntries(
      Object.values(marks).map(mark => [
        mark.pubId,
        { ...mark, synced: mark.saveUpdatedAt === null },
      ]),
    ),
  );
}

function applySave(mark: PubMark, save: Save): PubMark {
  return {
    ...mark,
    ...save,
    saveUpdatedAt: save.updatedAt,
    updatedAt:
      mark.updatedAt > save.updatedAt ? mark.updatedAt : save.updatedAt,
  };
}

/** A save that changed during the request stays queued, and no pulled save replaces it. */
export async function applySyncedSaves(
  documents: DocumentStore,
  uploadedSaves: Save[],
  pulledSaves: Save[],
): Promise<void> {
  await documents.update(marksDocument, storedMarks => {
    const marks = { ...storedMarks };
    for (const { pubId, updatedAt } of uploadedSaves) {
      const mark = marks[pubId];
      if (mark?.saveUpdatedAt === updatedAt) {
        marks[pubId] = { ...mark, synced: true };
      }
    }
    for (const save of pulledSaves) {
      const mark =
        marks[save.pubId] ?? createEmptyMark(save.pubId, save.updatedAt);
      if (mark.synced) {
        marks[save.pubId] = applySave(mark, save);
      }
    }
    return marks;
  });
}
