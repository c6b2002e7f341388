import { type ReactNode, useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import {
  type Appearance,
  ThemeProvider,
  useTheme,
} from '../theme/ThemeContext';
import { ToastProvider } from './ToastProvider';

interface UiProvidersProps {
  appearance: Appearance;
  children: ReactNode;
}

export function UiProviders({ appearance, children }: UiProvidersProps) {
  const { systemUi } = useServices();

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [appearance, systemUi]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance}>
          <ThemedStatusBar />
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar() {
  const { isDark } = useTheme();

  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
