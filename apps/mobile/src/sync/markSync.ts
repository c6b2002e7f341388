import { getPub, savePubs } from '../storage/pubs/pubRepository';
import { settingsDocument } from '../storage/settings';
import { getCursor, saveCursor } from '../storage/sync/cursors';
import {
  applySyncedSaves,
  listUnsyncedSaves,
} from '../storage/sync/markOutbox';
import { addRejectedItem } from '../storage/sync/rejectedItems';
import {
  addRejectedRecord,
  deleteRejectedRecords,
} from '../storage/sync/rejectedRecords';
import {
  selectRejectedChanges,
  UPLOAD_BATCH_SIZE,
  type SyncStep,
} from './syncContext';

export const syncMarks: SyncStep = async (context, mode) => {
  const { api, database, documents, createTimestamp, onDataChanged } = context;
  // Read before the switch, which can be turned off while this waits for a long transaction.
  const cursor = await getCursor(database, 'marks');
  const settings = await documents.read(settingsDocument);
  if (!settings.syncMarks) {
    return { hasMore: false };
  }
  const unsyncedSaves = await listUnsyncedSaves(documents);
  const changes = unsyncedSaves.slice(0, UPLOAD_BATCH_SIZE);
  if (changes.length === 0 && mode === 'push') {
    return { hasMore: false };
  }

  const page = await api.syncMarks({
    changes,
    cursor,
    sentAt: createTimestamp(),
  });

  // No transaction spans both stores. In this order, an interruption only repeats the page.
  await savePubs(database, page.pubs, createTimestamp());
  await deleteRejectedRecords(
    database,
    changes.map(change => change.pubId),
  );
  for (const { change } of selectRejectedChanges(changes, page)) {
    await addRejectedRecord(database, change.pubId);
    const pub = await getPub(database, change.pubId);
    await addRejectedItem(
      database,
      `${pub?.name ?? 'A saved pub'} couldn't be synced. It's still on this phone.`,
    );
  }
  await applySyncedSaves(documents, changes, page.changes);
  onDataChanged(page.changes.length > 0 ? ['Pub', 'Mark'] : []);
  await saveCursor(database, 'marks', page.cursor);
  return { hasMore: page.hasMore || changes.length === UPLOAD_BATCH_SIZE };
};
