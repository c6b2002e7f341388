import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { formatCount, formatInteger } from '../../../domain/formatting';
import { useDismissRejectedItemsMutation } from '../../../store/sync/syncApi';
import { useSyncStatus } from '../hooks/useSyncStatus';

const MAX_LISTED_ITEM_COUNT = 10;

/** Appears while the server has refused changes that the user has not yet seen. */
export function RejectedItemsRow() {
  const { rejectedItems } = useSyncStatus();
  const [dismissRejectedItems] = useDismissRejectedItemsMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleDismiss() {
    setIsDialogOpen(false);
    dismissRejectedItems();
  }

  if (rejectedItems.length === 0) {
    return null;
  }
  const title = `${formatCount(rejectedItems.length, 'change')} couldn't sync`;
  const unlistedCount = rejectedItems.length - MAX_LISTED_ITEM_COUNT;
  return (
    <>
      <ListRow
        icon={faTriangleExclamation}
        label={title}
        isDestructive
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={title}
          message="Everything else carries on syncing."
          actions={[{ label: 'Got it', onPress: handleDismiss }]}
          closeLabel="Keep for later"
          onClose={() => setIsDialogOpen(false)}
        >
          {rejectedItems.slice(0, MAX_LISTED_ITEM_COUNT).map(item => (
            <Banner
              key={item.id}
              icon={faTriangleExclamation}
              tone="warning"
              message={item.message}
            />
          ))}
          {unlistedCount > 0 && (
            <AppText color="textMuted">
              And {formatInteger(unlistedCount)} more
            </AppText>
          )}
        </Dialog>
      )}
    </>
  );
}
