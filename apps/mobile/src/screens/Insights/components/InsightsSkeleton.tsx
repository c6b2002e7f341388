import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme/metrics';
import { WEEKS_CARD_HEIGHT } from './WeeksCard';

export function InsightsSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.cards}
    >
      <Skeleton height={WEEKS_CARD_HEIGHT} borderRadius={radii.glass} />
      <Skeleton height={104} borderRadius={radii.glass} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
