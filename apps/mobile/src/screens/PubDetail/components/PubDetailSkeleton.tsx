import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { useMapHeight } from '../hooks/useMapHeight';
import { FloatingHeader } from './FloatingHeader';

/** Has the layout of `PubDetails`, because every opening shows it while the cache is read. */
export function PubDetailSkeleton() {
  const { colors } = useTheme();
  const mapHeight = useMapHeight();
  const scrollOffset = useSharedValue(0);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <FloatingHeader title="" scrollOffset={scrollOffset} />
      <View style={{ height: mapHeight, backgroundColor: colors.mapLand }} />
      <SkeletonGroup style={styles.content}>
        <Skeleton width="55%" height={26} />
        <Skeleton width="75%" height={14} />
        <Skeleton height={68} borderRadius={radii.card} />
        <Skeleton width="45%" height={14} />
        <Skeleton width="35%" height={14} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: 2 * spacing.section,
  },
});
