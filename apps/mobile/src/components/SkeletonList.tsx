import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({ rowCount = 5 }: SkeletonListProps) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} borderRadius={radii.card} />
          <View style={styles.lines}>
            <Skeleton width="65%" height={14} />
            <Skeleton width="40%" height={11} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.section, padding: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
