import { useEffect, useRef } from 'react';

import { useToast } from '../components/ToastProvider';
import { useAppSelector } from '../store/hooks';
import { selectSignOutCause } from '../store/sessionSlice';
import { useListRejectedItemsQuery } from '../store/sync/syncApi';

const SIGN_OUT_MESSAGES = {
  tokenRefused: "You've been signed out. Everything is still on this phone.",
  accountDeleted:
    'Your account has been deleted. To empty this phone, use Clear local data in Settings.',
};

/** Tells the user, on whichever screen is open, what went wrong in the background. */
export function SyncNotices() {
  const showToast = useToast();
  const signOutCause = useAppSelector(selectSignOutCause);
  const { data: rejectedItems } = useListRejectedItemsQuery();
  const knownItemsRef = useRef(rejectedItems);

  useEffect(() => {
    if (signOutCause) {
      showToast({ message: SIGN_OUT_MESSAGES[signOutCause], isError: true });
    }
  }, [signOutCause, showToast]);

  useEffect(() => {
    // The items found at launch were announced when they were rejected.
    const newItem = rejectedItems
      ?.slice(knownItemsRef.current?.length ?? rejectedItems.length)
      .at(-1);
    knownItemsRef.current = rejectedItems;
    if (newItem) {
      showToast({ message: newItem.message, isError: true });
    }
  }, [rejectedItems, showToast]);

  return null;
}
