import { classifyError } from '../../../api/errors';
import { Dialog } from '../../../components/Dialog';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useToast } from '../../../components/ToastProvider';
import { useRemoveServerCopyMutation } from '../../../store/sync/syncApi';

interface ServerCopyDialogProps {
  collection: 'drinks' | 'marks';
  noun: string;
  onClose: () => void;
}

/** Follows turning a sync off, and offers to remove what was uploaded. */
export function ServerCopyDialog({
  collection,
  noun,
  onClose,
}: ServerCopyDialogProps) {
  const showToast = useToast();
  const [removeServerCopy, { isLoading, error }] =
    useRemoveServerCopyMutation();

  async function handleRemove() {
    const result = await removeServerCopy(collection);
    if (!result.error) {
      onClose();
      showToast({ message: 'Removed from your account' });
    }
  }

  return (
    <Dialog
      title="Sync is off"
      message={`Your account still holds a copy of your ${noun}. Removing it deletes nothing from your phones.`}
      actions={[
        {
          label: 'Remove the copy',
          variant: 'danger',
          isBusy: isLoading,
          onPress: handleRemove,
        },
      ]}
      closeLabel="Keep the copy"
      onClose={onClose}
    >
      {error && (
        <ErrorBanner
          message={
            classifyError(error).kind === 'network'
              ? 'Needs connection. The copy is still there.'
              : "Couldn't remove the copy. Try again."
          }
        />
      )}
    </Dialog>
  );
}
