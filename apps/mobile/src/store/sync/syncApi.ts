import { saveCursor, type SyncCollection } from '../../storage/sync/cursors';
import { queueAllDrinks } from '../../storage/sync/drinkOutbox';
import { queueAllSaves } from '../../storage/sync/markOutbox';
import {
  deleteRejectedItems,
  listRejectedItems,
  type RejectedItem,
} from '../../storage/sync/rejectedItems';
import {
  countUnsyncedRecords,
  type UnsyncedCounts,
} from '../../sync/outboxStatus';
import type { SyncContext } from '../../sync/syncContext';
import { baseApi, createQueryFn } from '../baseApi';
import { saveSettings } from '../settingsSlice';

const SETTING_BY_COLLECTION = {
  marks: 'syncMarks',
  drinks: 'syncDrinks',
} as const;

/** Makes the next sync of `collection` upload and pull everything. */
async function resetCollection(
  { database, documents }: SyncContext,
  collection: SyncCollection,
) {
  await saveCursor(database, collection, null);
  await (collection === 'marks'
    ? queueAllSaves(documents)
    : queueAllDrinks(database));
}

export const syncApi = baseApi.injectEndpoints({
  endpoints: build => ({
    countUnsyncedRecords: build.query<UnsyncedCounts, void>({
      queryFn: createQueryFn((_, dependencies) =>
        countUnsyncedRecords(dependencies),
      ),
      providesTags: ['Sync'],
    }),
    listRejectedItems: build.query<RejectedItem[], void>({
      queryFn: createQueryFn((_, { database }) => listRejectedItems(database)),
      providesTags: ['Sync'],
    }),
    dismissRejectedItems: build.mutation<void, void>({
      queryFn: createQueryFn((_, { database }) =>
        deleteRejectedItems(database),
      ),
    }),
    syncNow: build.mutation<void, void>({
      queryFn: createQueryFn(async (_, { syncEngine }) => {
        const error = await syncEngine.runSync('pushAndPull');
        if (error) {
          throw error;
        }
      }),
    }),
    setSyncEnabled: build.mutation<
      void,
      { collection: SyncCollection; isEnabled: boolean }
    >({
      queryFn: createQueryFn(
        async ({ collection, isEnabled }, { syncEngine }, { dispatch }) => {
          if (isEnabled) {
            // Another phone may have removed the server's copy in the meantime.
            await syncEngine.runExclusive(context =>
              resetCollection(context, collection),
            );
          }
          await dispatch(
            saveSettings({ [SETTING_BY_COLLECTION[collection]]: isEnabled }),
          );
          syncEngine.requestSync('pushAndPull');
        },
      ),
    }),
    removeServerCopy: build.mutation<void, SyncCollection>({
      queryFn: createQueryFn((collection, { syncEngine }) =>
        syncEngine.runExclusive(async context => {
          // First, so that no row counts as synced after a lost response.
          await resetCollection(context, collection);
          await context.api.deleteServerCopy(collection);
        }),
      ),
    }),
  }),
});

export const {
  useCountUnsyncedRecordsQuery,
  useListRejectedItemsQuery,
  useDismissRejectedItemsMutation,
  useSyncNowMutation,
  useSetSyncEnabledMutation,
  useRemoveServerCopyMutation,
} = syncApi;
