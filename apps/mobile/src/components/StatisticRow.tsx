import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { maxFontScale } from '../theme/typography';
import { useTextSize } from '../theme/useTextSize';
import { AppText } from './AppText';

interface StatisticRowProps {
  statistics: { label: string; value: string }[];
}

/** Figures side by side, each above its label, across the full width of a card. */
export function StatisticRow({ statistics }: StatisticRowProps) {
  const { isLargeText } = useTextSize();

  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={[styles.statistic, isLargeText && styles.padded]}
        >
          <AppText
            variant="title"
            align="center"
            isTabular
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  statistic: { flex: 1, gap: 2 },
  padded: { paddingHorizontal: spacing.xs },
});
