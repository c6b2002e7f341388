import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconDefinition } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Further actions, shown under `action`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'primary',
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText
        role="heading"
        variant="section"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="textMuted" align="center" style={styles.hint}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.section,
  },
  title: { marginTop: spacing.md },
  hint: { maxWidth: 300 },
  action: { marginTop: spacing.gutter, paddingHorizontal: spacing.section },
});
