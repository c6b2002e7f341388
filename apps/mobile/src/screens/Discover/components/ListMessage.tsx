import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { IconDefinition } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/tones';

interface ListMessageProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  hint: string;
  /** Chips for the next steps. */
  children?: ReactNode;
}

/** A compact empty state, for the half-raised sheet. */
export function ListMessage({
  icon,
  tone = 'primary',
  title,
  hint,
  children,
}: ListMessageProps) {
  return (
    <Card variant="bordered" style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.text}>
          <AppText role="heading" variant="row">
            {title}
          </AppText>
          <AppText variant="small" color="textMuted">
            {hint}
          </AppText>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
