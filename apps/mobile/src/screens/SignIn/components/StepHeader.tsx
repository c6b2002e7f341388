import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme/metrics';
import { maxFontScale } from '../../../theme/typography';

interface StepHeaderProps {
  icon: ReactNode;
  title: string;
  children: ReactNode;
}

export function StepHeader({ icon, title, children }: StepHeaderProps) {
  return (
    <View style={styles.header}>
      {icon}
      <AppText
        role="heading"
        variant="pageTitle"
        align="center"
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.description}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
  description: { alignSelf: 'stretch' },
});
