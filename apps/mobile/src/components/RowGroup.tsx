import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A glass card of list rows. */
export function RowGroup({ title, children }: RowGroupProps) {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <AppText role="heading" variant="row" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  title: { paddingTop: spacing.md },
});
