import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../../components/ChipRow';
import { spacing } from '../../../theme/metrics';

interface FieldChipRowProps {
  children: ReactNode;
}

/** Shortcuts for the field above, scrolling past the form's gutters. */
export function FieldChipRow({ children }: FieldChipRowProps) {
  return (
    <View style={styles.row}>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
