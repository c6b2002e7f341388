import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { SignInReason } from '../domain/signIn';
import { useSession } from './useSession';

/**
 * Returns a function that runs `action` at once when signed in, and otherwise
 * after a successful sign-in, back on the calling screen. The calling component
 * must stay mounted meanwhile.
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (isSignedIn) {
        pendingAction?.();
      }
    }, [isSignedIn]),
  );

  return function requireSignIn(reason: SignInReason, action: () => void) {
    if (isSignedIn) {
      action();
      return;
    }
    pendingActionRef.current = action;
    navigation.navigate('SignIn', { reason });
  };
}
