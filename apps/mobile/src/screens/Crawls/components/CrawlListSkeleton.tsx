import { StyleSheet } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { radii, spacing } from '../../../theme/metrics';

const CARD_HEIGHT = 116;

export function CrawlListSkeleton() {
  return (
    <SkeletonGroup style={styles.container}>
      <Skeleton height={CARD_HEIGHT} borderRadius={radii.tile} />
      <Skeleton height={CARD_HEIGHT} borderRadius={radii.tile} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
