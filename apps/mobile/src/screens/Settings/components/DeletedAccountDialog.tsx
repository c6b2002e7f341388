import { useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { ClearDataDialog } from './ClearDataDialog';

/** Follows a deletion whose response was lost, which left the local data in place. */
export function DeletedAccountDialog() {
  const [openDialog, setOpenDialog] = useState<'notice' | 'clear' | null>(
    'notice',
  );
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      {openDialog === 'notice' && (
        <Dialog
          title="Your account seems to be deleted"
          message="Our server stopped recognising it after you asked to delete it. Your drinks, crawls and pubs are still on this phone."
          actions={[
            {
              label: 'Clear local data',
              onPress: () => setOpenDialog('clear'),
            },
          ]}
          closeLabel="Keep them"
          onClose={closeDialog}
        />
      )}
      {openDialog === 'clear' && <ClearDataDialog onClose={closeDialog} />}
    </>
  );
}
