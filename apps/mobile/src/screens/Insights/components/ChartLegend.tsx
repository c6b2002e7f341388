import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import {
  countWeeksOver,
  type WeekTotals,
} from '../../../domain/drinks/insights';
import {
  formatOverLimitLabel,
  GUIDELINE_UNITS,
  OVER_GUIDELINE_LABEL,
} from '../../../domain/drinks/units';
import { formatCount } from '../../../domain/formatting';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';
import { useTextSize } from '../../../theme/useTextSize';

interface LegendLineProps {
  color: ColorName;
  label: string;
  weekCount: number;
}

function LegendLine({ color, label, weekCount }: LegendLineProps) {
  const { fontScale } = useTextSize();
  const lineHeight = typography.metadata.lineHeight * fontScale;
  const countText = formatCount(weekCount, 'week');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${countText}`}
      style={styles.line}
    >
      <View style={[styles.dot, { height: lineHeight }]}>
        <Icon
          icon={faCircle}
          size={8}
          color={weekCount > 0 ? color : 'border'}
        />
      </View>
      <AppText variant="metadata" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" isTabular>
        {countText}
      </AppText>
    </View>
  );
}

interface ChartLegendProps {
  weeks: WeekTotals[];
  limitUnits: number | null;
}

export function ChartLegend({ weeks, limitUnits }: ChartLegendProps) {
  return (
    <View style={styles.legend}>
      <LegendLine
        color="warning"
        label={OVER_GUIDELINE_LABEL}
        weekCount={countWeeksOver(weeks, GUIDELINE_UNITS)}
      />
      {limitUnits !== null && (
        <LegendLine
          color="accent"
          label={formatOverLimitLabel(limitUnits)}
          weekCount={countWeeksOver(weeks, limitUnits)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs, marginTop: spacing.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  dot: { justifyContent: 'center' },
  label: { flex: 1 },
});
