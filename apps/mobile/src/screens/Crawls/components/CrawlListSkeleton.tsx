import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme/metrics';

const CARD_HEIGHT = 116;

export function CrawlListSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.container}
    >
      <Skeleton height={CARD_HEIGHT} borderRadius={radii.tile} />
      <Skeleton height={CARD_HEIGHT} borderRadius={radii.tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
