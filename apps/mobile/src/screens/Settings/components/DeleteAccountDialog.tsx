import { classifyError } from '../../../api/errors';
import { Dialog } from '../../../components/Dialog';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useToast } from '../../../components/ToastProvider';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDeleteAccountMutation } from '../../../store/account/deletionApi';

interface DeleteAccountDialogProps {
  onClearInstead: () => void;
  onClose: () => void;
}

export function DeleteAccountDialog({
  onClearInstead,
  onClose,
}: DeleteAccountDialogProps) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();

  async function handleDelete() {
    const result = await deleteAccount();
    // A 401 signs the user out and closes this dialog, which would look like success.
    if (result.error && classifyError(result.error).kind === 'unauthorized') {
      showToast({
        message:
          "Your account hasn't been deleted. Sign in again to delete it.",
        isError: true,
      });
    }
  }

  if (!isOnline || (error && classifyError(error).kind === 'network')) {
    return (
      <Dialog
        title="Needs connection"
        message="Deleting your account needs our server to confirm it, and we can't reach it. Try again later, or clear just this phone now."
        actions={[{ label: 'Clear local data', onPress: onClearInstead }]}
        closeLabel="Not now"
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Delete your account?"
      message="This phone is cleared straight away, and your data leaves our servers within 30 days. Friends keep their own copy of crawls you shared. It can't be undone."
      actions={[
        {
          label: 'Delete everything',
          variant: 'danger',
          isBusy: isLoading,
          onPress: handleDelete,
        },
      ]}
      onClose={onClose}
    >
      {error && <ErrorBanner message="Couldn't finish deleting. Try again." />}
    </Dialog>
  );
}
