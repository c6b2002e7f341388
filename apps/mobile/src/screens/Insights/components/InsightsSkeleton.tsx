import { StyleSheet } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { radii, spacing } from '../../../theme/metrics';
import { WEEKS_CARD_HEIGHT } from './WeeksCard';

export function InsightsSkeleton() {
  return (
    <SkeletonGroup style={styles.cards}>
      <Skeleton height={WEEKS_CARD_HEIGHT} borderRadius={radii.glass} />
      <Skeleton height={104} borderRadius={radii.glass} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
