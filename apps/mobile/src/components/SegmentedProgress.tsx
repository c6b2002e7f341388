import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

interface SegmentedProgressProps {
  segmentColors: ColorName[];
  accessibilityLabel: string;
}

export function SegmentedProgress({
  segmentColors,
  accessibilityLabel,
}: SegmentedProgressProps) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={styles.row}
    >
      {segmentColors.map((color, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radii.tag },
});
