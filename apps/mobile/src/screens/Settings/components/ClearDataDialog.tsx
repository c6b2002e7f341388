import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

import { Banner } from '../../../components/Banner';
import { Dialog } from '../../../components/Dialog';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { formatCount } from '../../../domain/formatting';
import { useExportData } from '../../../hooks/useExportData';
import { useSession } from '../../../hooks/useSession';
import { useClearLocalDataMutation } from '../../../store/account/deletionApi';
import { useSyncStatus } from '../hooks/useSyncStatus';

interface ClearDataDialogProps {
  onClose: () => void;
}

export function ClearDataDialog({ onClose }: ClearDataDialogProps) {
  const { isSignedIn } = useSession();
  const { unsyncedCounts } = useSyncStatus();
  const { exportData, isExporting } = useExportData();
  const [clearLocalData, { isLoading, isError }] = useClearLocalDataMutation();
  const { drinks, crawls, marks, reports, rejected } = unsyncedCounts;
  const unsyncedCount = drinks + crawls + marks + reports + rejected;
  const signOutText = isSignedIn ? ', and signs you out' : '';

  return (
    <Dialog
      title="Clear local data?"
      message={`This removes your drinks, crawls, pubs and settings from this phone${signOutText}. It can't be undone.`}
      actions={[
        {
          label: 'Clear everything',
          variant: 'danger',
          isBusy: isLoading,
          isDisabled: isExporting,
          onPress: () => clearLocalData(),
        },
        {
          label: 'Export first',
          variant: 'secondary',
          isBusy: isExporting,
          onPress: exportData,
        },
      ]}
      onClose={onClose}
    >
      {unsyncedCount > 0 && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          title={`${formatCount(unsyncedCount, 'change')} not synced`}
          message="What's only on this phone will be lost, unless you export it first."
        />
      )}
      {isError && (
        <ErrorBanner message="Couldn't clear everything. Try again." />
      )}
    </Dialog>
  );
}
