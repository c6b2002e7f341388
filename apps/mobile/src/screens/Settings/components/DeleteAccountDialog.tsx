import { classifyError, type AppError } from '../../../api/errors';
import { Dialog } from '../../../components/Dialog';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useToast } from '../../../components/ToastProvider';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDeleteAccountMutation } from '../../../store/account/deletionApi';

/** These failures sign the user out and so close the dialog, which would look like success. */
const SIGNED_OUT_FAILURE_MESSAGES: Partial<Record<AppError['kind'], string>> = {
  unauthorized: "Your account hasn't been deleted. Sign in again to delete it.",
  local:
    "Your account is deleted, but this phone wasn't cleared. Use Clear local data.",
};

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
  const [deleteAccount, { isUninitialized, isLoading, error }] =
    useDeleteAccountMutation();

  async function handleDelete() {
    const result = await deleteAccount();
    const message =
      result.error &&
      SIGNED_OUT_FAILURE_MESSAGES[classifyError(result.error).kind];
    if (message) {
      showToast({ message, isError: true });
    }
  }

  if (!isOnline || (error && classifyError(error).kind === 'network')) {
    const explanation = isUninitialized
      ? "Deleting your account needs our server to confirm it, and we can't reach it."
      : "Our server didn't answer, so we can't confirm whether your account was deleted.";
    return (
      <Dialog
        title="Needs connection"
        message={`${explanation} Try again later, or clear just this phone now.`}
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
      {error && (
        <ErrorBanner message="Couldn't confirm the deletion. Try again." />
      )}
    </Dialog>
  );
}
