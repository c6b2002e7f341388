import { z } from 'zod';

export const MARK_KINDS = ['favourite', 'visited', 'wantToVisit'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** A mark with every flag off is kept, as the tombstone of a removed save. */
export const pubMarkSchema = z.object({
  pubId: z.string().min(1),
  favourite: z.boolean(),
  visited: z.boolean(),
  wantToVisit: z.boolean(),
  visitedAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
  /** When `favourite` or `wantToVisit` last changed. Sync uploads this, not `updatedAt`. */
  saveUpdatedAt: z.iso.datetime().nullable(),
  /** False while `favourite` or `wantToVisit` awaits upload. `visited` is never uploaded. */
  synced: z.boolean(),
});
export type PubMark = z.infer<typeof pubMarkSchema>;

export type MarksByPubId = Record<string, PubMark>;

export type MarkChanges = Partial<Pick<PubMark, MarkKind | 'visitedAt'>>;

export function createEmptyMark(pubId: string, updatedAt: string): PubMark {
  return {
    pubId,
    favourite: false,
    visited: false,
    wantToVisit: false,
    visitedAt: null,
    updatedAt,
    saveUpdatedAt: null,
    synced: true,
  };
}

/** The fields that change when the user turns `kind` on or off. */
export function getToggleChanges(
  kind: MarkKind,
  isOn: boolean,
  now: Date,
): MarkChanges {
  if (kind !== 'visited') {
    return { [kind]: isOn };
  }
  return isOn
    ? { visited: true, visitedAt: now.toISOString(), wantToVisit: false }
    : { visited: false, visitedAt: null };
}

export function applyMarkChanges(
  mark: PubMark,
  changes: MarkChanges,
  updatedAt: string,
): PubMark {
  const changedMark = { ...mark, ...changes, updatedAt };
  // Queueing a change to `visited` alone would tell the server where the user has been.
  const isSaveUnchanged =
    changedMark.favourite === mark.favourite &&
    changedMark.wantToVisit === mark.wantToVisit;
  return isSaveUnchanged
    ? changedMark
    : { ...changedMark, saveUpdatedAt: updatedAt, synced: false };
}

export function hasAnyMark(mark: PubMark): boolean {
  return MARK_KINDS.some(kind => mark[kind]);
}

/** A save is Favourite or Want to visit. */
export function getSavedPubIds(marks: MarksByPubId): Set<string> {
  const savedMarks = Object.values(marks).filter(
    mark => mark.favourite || mark.wantToVisit,
  );
  return new Set(savedMarks.map(mark => mark.pubId));
}
