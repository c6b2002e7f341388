import { useEffect, useRef } from 'react';

import { useToast } from '../components/ToastProvider';
import { useAppSelector } from '../store/hooks';
import { selectHasSessionExpired } from '../store/sessionSlice';
import { useListRejectedItemsQuery } from '../store/sync/syncApi';

/** Tells the user, on whichever screen is open, what went wrong in the background. */
export function SyncNotices() {
  const showToast = useToast();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const { data: rejectedItems } = useListRejectedItemsQuery();
  const knownItems = useRef(rejectedItems);

  useEffect(() => {
    if (hasSessionExpired) {
      showToast({
        message: "You've been signed out. Everything is still on this phone.",
      });
    }
  }, [hasSessionExpired, showToast]);

  useEffect(() => {
    // The items found at launch were announced when they were rejected.
    const newItem = rejectedItems
      ?.slice(knownItems.current?.length ?? rejectedItems.length)
      .at(-1);
    knownItems.current = rejectedItems;
    if (newItem) {
      showToast({ message: newItem.message, isError: true });
    }
  }, [rejectedItems, showToast]);

  return null;
}
