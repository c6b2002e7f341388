import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { useToast } from '../../../components/ToastProvider';
import { formatCount } from '../../../domain/formatting';
import { useSession } from '../../../hooks/useSession';
import { useSignOutMutation } from '../../../store/account/signInApi';
import { useSyncStatus } from '../hooks/useSyncStatus';

export function AccountRow() {
  const navigation = useNavigation();
  const showToast = useToast();
  const { session } = useSession();
  const { pendingCount } = useSyncStatus();
  const [signOut] = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleSignOut() {
    setIsConfirming(false);
    const { error } = await signOut();
    if (error) {
      showToast({ message: "Couldn't sign out. Try again.", isError: true });
    }
  }

  if (session === null) {
    return (
      <ListRow
        label="Not signed in"
        hint="Only needed to share crawls, send reports and sync."
        trailing={
          <TextButton
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        }
      />
    );
  }
  const pendingText =
    pendingCount > 0
      ? ` ${formatCount(pendingCount, 'change')} will sync when you sign in again.`
      : '';
  return (
    <>
      <ListRow
        label={session.email}
        trailing={
          <TextButton label="Sign out" onPress={() => setIsConfirming(true)} />
        }
      />
      {isConfirming && (
        <Dialog
          title="Sign out?"
          message={`Your drinks, crawls and saved pubs stay on this phone.${pendingText}`}
          actions={[{ label: 'Sign out', onPress: handleSignOut }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
