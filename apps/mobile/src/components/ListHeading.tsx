import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface ListHeadingProps {
  title: string;
  trailing?: ReactNode;
}

/** A small heading over a run of rows. It adds its own gutter. */
export function ListHeading({ title, trailing }: ListHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="label"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
});
