import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';

import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { formatCount } from '../../../domain/formatting';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSettings } from '../../../hooks/useSettings';
import { useSyncNowMutation } from '../../../store/sync/syncApi';
import { useSyncStatus } from '../hooks/useSyncStatus';

export function SyncStatusRow() {
  const isOnline = useIsOnline();
  const { syncDrinks } = useSettings().settings;
  const { pendingCount, isSyncing, error } = useSyncStatus();
  const [syncNow] = useSyncNowMutation();
  const label =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} waiting to sync`
      : 'Nothing waiting to sync';

  if (!isOnline) {
    return (
      <ListRow
        icon={faCloud}
        label={label}
        hint="Sync resumes when you're online."
      />
    );
  }
  if (isSyncing) {
    return <ListRow icon={faArrowsRotate} label="Syncing…" />;
  }
  if (error || pendingCount > 0) {
    return (
      <ListRow
        icon={faCloudArrowUp}
        label={label}
        hint={error ? "Couldn't sync. We'll keep trying." : undefined}
        trailing={<TextButton label="Sync now" onPress={() => syncNow()} />}
      />
    );
  }
  return (
    <ListRow
      icon={faCircleCheck}
      label={label}
      hint={syncDrinks ? undefined : "Your drink log isn't synced."}
    />
  );
}
