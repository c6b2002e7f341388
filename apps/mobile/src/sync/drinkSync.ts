import type { DrinkChange } from '../api/schemas';
import { buildDrinkEntry, type DrinkEntry } from '../domain/drinks/drink';
import { formatUkDate, getUkDate } from '../domain/ukTime';
import type { DocumentStore } from '../storage/documents';
import { savePubs } from '../storage/pubs/pubRepository';
import { settingsDocument } from '../storage/settings';
import { getCursor, saveCursor } from '../storage/sync/cursors';
import {
  applyPulledDrinks,
  listUnsyncedDrinks,
  markDrinksSynced,
  type DrinkBatch,
} from '../storage/sync/drinkOutbox';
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

function encodeEntry(entry: DrinkEntry): DrinkChange {
  return {
    id: entry.id,
    updatedAt: entry.updatedAt,
    content: {
      type: entry.type,
      name: entry.name,
      volumeMl: entry.volumeMl,
      abv: entry.abv,
      rating: entry.rating,
      notes: entry.notes,
      pubId: entry.pubId,
      crawlId: entry.crawlId,
      loggedAt: entry.loggedAt,
    },
  };
}

function encodeBatch({ entries, deletions }: DrinkBatch): DrinkChange[] {
  return [
    ...entries.map(encodeEntry),
    ...deletions.map(deletion => ({ ...deletion, content: null })),
  ];
}

function decodeBatch(changes: DrinkChange[]): DrinkBatch {
  const batch: DrinkBatch = { entries: [], deletions: [] };
  for (const { content, ...version } of changes) {
    if (content) {
      batch.entries.push(buildDrinkEntry({ ...content, ...version }));
    } else {
      batch.deletions.push(version);
    }
  }
  return batch;
}

function describeRejection({ content }: DrinkChange, errorCode: string) {
  if (content === null) {
    return "A drink you deleted couldn't be removed from your account.";
  }
  const date = formatUkDate(getUkDate(content.loggedAt), 'medium');
  const cause =
    errorCode === 'sync_quota_reached' ? ': your account is full' : '';
  return `Your drink from ${date} couldn't be synced${cause}. It's still on this phone.`;
}

async function isDrinkSyncEnabled(documents: DocumentStore): Promise<boolean> {
  const settings = await documents.read(settingsDocument);
  return settings.syncDrinks;
}

export const syncDrinks: SyncStep = async (context, mode) => {
  const { api, database, documents, createTimestamp, onDataChanged } = context;
  if (!(await isDrinkSyncEnabled(documents))) {
    return { hasMore: false };
  }
  const changes = encodeBatch(
    await listUnsyncedDrinks(database, UPLOAD_BATCH_SIZE),
  );
  if (changes.length === 0 && mode === 'push') {
    return { hasMore: false };
  }
  const cursor = await getCursor(database, 'drinks');
  // Sync can be turned off while those reads wait for a long transaction, such as an import.
  if (!(await isDrinkSyncEnabled(documents))) {
    return { hasMore: false };
  }

  const page = await api.syncDrinks({
    changes,
    cursor,
    sentAt: createTimestamp(),
  });

  await database.transaction(async transaction => {
    await deleteRejectedRecords(
      transaction,
      changes.map(change => change.id),
    );
    for (const { change, errorCode } of selectRejectedChanges(changes, page)) {
      await addRejectedRecord(transaction, change.id);
      await addRejectedItem(transaction, describeRejection(change, errorCode));
    }
    await markDrinksSynced(transaction, changes);
    await savePubs(transaction, page.pubs, createTimestamp());
    await applyPulledDrinks(transaction, decodeBatch(page.changes));
    await saveCursor(transaction, 'drinks', page.cursor);
  });
  onDataChanged(page.changes.length > 0 ? ['Pub', 'Drink'] : []);
  return { hasMore: page.hasMore || changes.length === UPLOAD_BATCH_SIZE };
};
