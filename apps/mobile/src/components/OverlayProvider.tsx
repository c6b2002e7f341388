import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open overlay and returns the function that unregisters it. */
export const OverlayContext = createContext<(() => () => void) | null>(null);

interface OverlayProviderProps {
  children: ReactNode;
}

/**
 * Hosts sheets and dialogs in the React tree. Native modals would cover
 * toasts, and iOS refuses to present one while another is being dismissed.
 */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <View collapsable={false} style={styles.fill}>
        <PortalProvider>
          <View
            collapsable={false}
            aria-hidden={overlayCount > 0}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
