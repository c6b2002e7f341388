import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useToast } from '../../../components/ToastProvider';
import { baseApi } from '../../../store/baseApi';
import { useAppDispatch } from '../../../store/hooks';
import { refreshPosition } from '../../../store/pubs/positionSlice';

/** Returns the function that refreshes Discover, and offers it in a toast after each failure. */
export function useRefreshDiscover(hasRefreshFailed: boolean) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const showToast = useToast();

  function refreshDiscover() {
    dispatch(refreshPosition());
    dispatch(baseApi.util.invalidateTags(['Pub', 'PubList']));
  }

  const announceFailure = useEffectEvent(() => {
    if (isFocused) {
      showToast({
        message: "Couldn't refresh",
        isError: true,
        action: { label: 'Retry', onPress: refreshDiscover },
      });
    }
  });

  useEffect(() => {
    if (hasRefreshFailed) {
      announceFailure();
    }
  }, [hasRefreshFailed]);

  return refreshDiscover;
}
