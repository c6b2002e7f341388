import { defineRoute } from './route';
import type { FakeState, StoredChange } from './state';

const PAGE_SIZE = 500;
const CLOCK_TOLERANCE_MS = 60_000;

interface Collection<Change> {
  rows: Map<string, StoredChange<Change>>;
  getKey: (change: Change) => string;
  getPubId: (change: Change) => string | null | undefined;
}

interface SyncRequest<Change> {
  changes: Change[];
  cursor?: string | null;
  sentAt?: string | null;
}

/** The amount to add to the phone's times to get the server's. */
function calculateClockOffsetMs(state: FakeState, sentAt?: string | null) {
  const offsetMs = sentAt
    ? state.clock.getNow().getTime() - Date.parse(sentAt)
    : 0;
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
}

function shiftUpdatedAt<Change extends { updatedAt: string }>(
  change: Change,
  offsetMs: number,
): Change {
  const updatedAt = new Date(Date.parse(change.updatedAt) + offsetMs);
  return { ...change, updatedAt: updatedAt.toISOString() };
}

function syncCollection<Change extends { updatedAt: string }>(
  state: FakeState,
  { rows, getKey, getPubId }: Collection<Change>,
  request: SyncRequest<Change>,
) {
  const offsetMs = calculateClockOffsetMs(state, request.sentAt);
  const rejectedIndexes: number[] = [];
  const winningRows: StoredChange<Change>[] = [];
  for (const [index, sentChange] of request.changes.entries()) {
    const change = shiftUpdatedAt(sentChange, offsetMs);
    const pubId = getPubId(change);
    const row = rows.get(getKey(change));
    if (pubId && !state.pubs.some(pub => pub.id === pubId)) {
      rejectedIndexes.push(index);
    } else if (row && row.change.updatedAt >= change.updatedAt) {
      winningRows.push(row);
    } else {
      state.revision += 1;
      rows.set(getKey(change), { change, revision: state.revision });
    }
  }

  const cursor = Number(request.cursor ?? 0);
  const newRows = [...rows.values()]
    .filter(row => row.revision > cursor)
    .sort((first, second) => first.revision - second.revision);
  const page = newRows.slice(0, PAGE_SIZE);
  const changes = [...new Set([...winningRows, ...page])].map(row =>
    shiftUpdatedAt(row.change, -offsetMs),
  );
  const pubIds = new Set(changes.map(getPubId));
  return {
    changes,
    pubs: state.pubs.filter(pub => pubIds.has(pub.id)),
    rejected: rejectedIndexes.map(index => ({
      index,
      errorCode: 'pub_not_found' as const,
      message: `changes[${index}] refers to an unknown pub`,
    })),
    cursor: String(page.at(-1)?.revision ?? cursor),
    hasMore: newRows.length > PAGE_SIZE,
  };
}

export const syncRoutes = [
  defineRoute('post', '/marks/sync', ({ state, body, getUser }) =>
    syncCollection(
      state,
      {
        rows: getUser().marks,
        getKey: mark => mark.pubId,
        getPubId: mark => mark.pubId,
      },
      body,
    ),
  ),
  defineRoute('post', '/drinks/sync', ({ state, body, getUser }) =>
    syncCollection(
      state,
      {
        rows: getUser().drinks,
        getKey: drink => drink.id,
        getPubId: drink => drink.content?.pubId,
      },
      body,
    ),
  ),
  defineRoute('delete', '/marks', ({ getUser }) => getUser().marks.clear()),
  defineRoute('delete', '/drinks', ({ getUser }) => getUser().drinks.clear()),
];
