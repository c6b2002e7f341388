import { useNavigation } from '@react-navigation/native';

import { Dialog } from '../../../components/Dialog';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useExportData } from '../../../hooks/useExportData';
import {
  useCancelSignInMutation,
  useSwitchAccountMutation,
} from '../../../store/account/signInApi';

interface OtherAccountDialogProps {
  previousEmail: string;
}

/** Holds a verified sign-in back while the phone has another account's data. */
export function OtherAccountDialog({ previousEmail }: OtherAccountDialogProps) {
  const navigation = useNavigation();
  const { exportData, isExporting } = useExportData();
  const [switchAccount, { isLoading, isError }] = useSwitchAccountMutation();
  const [cancelSignIn] = useCancelSignInMutation();

  function handleCancel() {
    if (!isLoading) {
      cancelSignIn();
      navigation.goBack();
    }
  }

  return (
    <Dialog
      title="This phone has another account's data"
      message={`The drinks, crawls and pubs here belong to ${previousEmail}. None of it has gone to this account. Remove it to carry on, and export it first if you want to keep it.`}
      actions={[
        { label: 'Export it', isBusy: isExporting, onPress: exportData },
        {
          label: 'Remove it and sign in',
          variant: 'danger',
          isBusy: isLoading,
          isDisabled: isExporting,
          onPress: () => switchAccount(),
        },
      ]}
      closeLabel="Cancel sign-in"
      onClose={handleCancel}
    >
      {isError && (
        <ErrorBanner message="Couldn't switch accounts. Try again." />
      )}
    </Dialog>
  );
}
