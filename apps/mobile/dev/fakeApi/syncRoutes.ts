import { defineRoute } from './route';
import type { FakeState, Schemas, StoredChange } from './state';

const PAGE_SIZE = 500;

interface Collection<Change> {
  rows: Map<string, StoredChange<Change>>;
  getKey: (change: Change) => string;
  getPubId: (change: Change) => string | null | undefined;
}

interface SyncRequest<Change> {
  changes: Change[];
  cursor?: string | null;
}

function syncCollection<Change extends { updatedAt: string }>(
  state: FakeState,
  { rows, getKey, getPubId }: Collection<Change>,
  request: SyncRequest<Change>,
) {
  const rejected: Schemas['RejectedChange'][] = [];
  const winningRows: StoredChange<Change>[] = [];
  for (const [index, change] of request.changes.entries()) {
    const pubId = getPubId(change);
    const row = rows.get(getKey(change));
    if (pubId && !state.pubs.some(pub => pub.id === pubId)) {
      rejected.push({ index, errorCode: 'pub_not_found', message: '' });
    } else if (!row && rows.size >= state.recordQuota) {
      rejected.push({ index, errorCode: 'sync_quota_reached', message: '' });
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
  const changes = [...new Set([...winningRows, ...page])].map(
    row => row.change,
  );
  const pubIds = new Set(changes.map(getPubId));
  return {
    changes,
    pubs: state.pubs.filter(pub => pubIds.has(pub.id)),
    rejected,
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
