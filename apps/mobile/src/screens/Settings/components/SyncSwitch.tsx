import { useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { SwitchRow } from '../../../components/SwitchRow';
import { useToast } from '../../../components/ToastProvider';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { useSession } from '../../../hooks/useSession';
import { useSettings } from '../../../hooks/useSettings';
import { useSetSyncEnabledMutation } from '../../../store/sync/syncApi';
import { ServerCopyDialog } from './ServerCopyDialog';

const COLLECTIONS = {
  drinks: {
    settingName: 'syncDrinks',
    noun: 'drink log',
    disclosure:
      'Every drink is uploaded to your account, with its time, pub, rating and notes. Nobody else sees them, but your ratings help to rank hidden gems.',
  },
  marks: {
    settingName: 'syncMarks',
    noun: 'saved pubs',
    disclosure:
      "Favourites and Want to visit are uploaded to your account, and count towards what's trending. Visited stays on this phone.",
  },
} as const;

interface SyncSwitchProps {
  collection: keyof typeof COLLECTIONS;
}

export function SyncSwitch({ collection }: SyncSwitchProps) {
  const { settingName, noun, disclosure } = COLLECTIONS[collection];
  const isOn = useSettings().settings[settingName];
  const { isSignedIn } = useSession();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const [setSyncEnabled] = useSetSyncEnabledMutation();
  const [overlay, setOverlay] = useState<'turnOn' | 'serverCopy' | null>(null);
  const closeOverlay = () => setOverlay(null);

  async function saveSwitch(isEnabled: boolean) {
    closeOverlay();
    const { error } = await setSyncEnabled({ collection, isEnabled });
    if (error) {
      showToast({ message: "Couldn't save that setting", isError: true });
    } else if (!isEnabled && isSignedIn) {
      setOverlay('serverCopy');
    }
  }

  function handleChange(isEnabled: boolean) {
    if (isEnabled) {
      requireSignIn('sync', () => setOverlay('turnOn'));
    } else {
      saveSwitch(false);
    }
  }

  return (
    <>
      <SwitchRow
        label={`Sync ${noun}`}
        hint={isOn && !isSignedIn ? 'Starts when you sign in' : undefined}
        isOn={isOn}
        onChange={handleChange}
      />
      {overlay === 'turnOn' && (
        <Dialog
          title={`Sync your ${noun}?`}
          message={disclosure}
          actions={[{ label: 'Turn on sync', onPress: () => saveSwitch(true) }]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'serverCopy' && (
        <ServerCopyDialog
          collection={collection}
          noun={noun}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
