import { useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { ClearDataDialog } from './ClearDataDialog';

/** Follows a deletion that was made elsewhere, or whose response was lost. */
export function DeletedAccountDialog() {
  const [overlay, setOverlay] = useState<'notice' | 'clear' | null>('notice');
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      {overlay === 'notice' && (
        <Dialog
          title="Your account has been deleted"
          message="Your drinks, crawls and pubs are still on this phone, but they can't be restored from our server."
          actions={[
            {
              label: 'Clear local data',
              onPress: () => setOverlay('clear'),
            },
          ]}
          closeLabel="Keep them"
          onClose={closeOverlay}
        />
      )}
      {overlay === 'clear' && <ClearDataDialog onClose={closeOverlay} />}
    </>
  );
}
