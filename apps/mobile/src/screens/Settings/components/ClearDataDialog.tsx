import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

import { Banner } from '../../../components/Banner';
import { Dialog } from '../../../components/Dialog';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { formatCount } from '../../../domain/formatting';
import { useExportData } from '../../../hooks/useExportData';
import { useSession } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useClearLocalDataMutation } from '../../../store/account/deletionApi';

interface ClearDataDialogProps {
  onClose: () => void;
}

export function ClearDataDialog({ onClose }: ClearDataDialogProps) {
  const { isSignedIn } = useSession();
  const { drinks, crawls, marks, reports } = useSyncStatus().unsyncedCounts;
  const { exportData, isExporting } = useExportData();
  const [clearLocalData, { isLoading, isError }] = useClearLocalDataMutation();
  const unsyncedParts = [
    drinks > 0 && formatCount(drinks, 'drink'),
    marks > 0 && formatCount(marks, 'saved pub'),
    crawls > 0 && formatCount(crawls, 'crawl'),
    reports > 0 && formatCount(reports, 'report'),
  ].filter(Boolean);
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
      {unsyncedParts.length > 0 && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          message={`Not synced, so lost for good: ${unsyncedParts.join(', ')}.`}
        />
      )}
      {isError && (
        <ErrorBanner message="Couldn't clear everything. Try again." />
      )}
    </Dialog>
  );
}
