import { useSettings } from '../../../hooks/useSettings';
import { useAppSelector } from '../../../store/hooks';
import {
  useCountUnsyncedRecordsQuery,
  useListRejectedItemsQuery,
} from '../../../store/sync/syncApi';
import { selectSyncActivity } from '../../../store/sync/syncSlice';

const ZERO_COUNTS = { marks: 0, drinks: 0, crawls: 0, reports: 0, rejected: 0 };

/** `pendingCount` leaves out a collection whose sync is off. `unsyncedCounts` does not. */
export function useSyncStatus() {
  const { settings } = useSettings();
  const { isSyncing, error } = useAppSelector(selectSyncActivity);
  const { data: unsyncedCounts = ZERO_COUNTS } = useCountUnsyncedRecordsQuery();
  const { data: rejectedItems = [] } = useListRejectedItemsQuery();
  const pendingCount =
    unsyncedCounts.crawls +
    unsyncedCounts.reports +
    (settings.syncMarks ? unsyncedCounts.marks : 0) +
    (settings.syncDrinks ? unsyncedCounts.drinks : 0);
  return { pendingCount, unsyncedCounts, rejectedItems, isSyncing, error };
}
