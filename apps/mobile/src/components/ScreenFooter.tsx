import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { useToastOffset } from './ToastProvider';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Holds a screen's main actions above the home indicator and below any toast. */
export function ScreenFooter({ children }: ScreenFooterProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastOffset(height);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          backgroundColor: colors.background,
          borderTopColor: colors.divider,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
