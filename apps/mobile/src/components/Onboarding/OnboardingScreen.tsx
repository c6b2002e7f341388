import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

interface OnboardingScreenProps {
  illustration: ReactNode;
  children: ReactNode;
}

/** The illustration takes whatever height the content leaves. */
export function OnboardingScreen({
  illustration,
  children,
}: OnboardingScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.screen}
    >
      {illustration}
      <View
        style={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.gutter },
        ]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  content: {
    gap: 10,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.section,
  },
});
