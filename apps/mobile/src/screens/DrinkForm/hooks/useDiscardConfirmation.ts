import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back any navigation away from an edited form until the user confirms it. */
export function useDiscardConfirmation(hasChanges: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  function discardChanges() {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  function closeWithoutConfirmation() {
    isClosingRef.current = true;
    navigation.goBack();
  }

  return {
    isConfirming: pendingAction !== null,
    discardChanges,
    keepChanges: () => setPendingAction(null),
    closeWithoutConfirmation,
  };
}
