import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { getElement } from '../../../domain/arrays';
import type { WeekTotals } from '../../../domain/drinks/insights';
import { formatTotals, type Metric } from '../../../domain/drinks/totals';
import { formatExceededLimit } from '../../../domain/drinks/units';
import {
  formatUkDate,
  formatWeekRange,
  getWeekStart,
  type UkDate,
} from '../../../domain/ukTime';
import { radii } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { maxFontScale } from '../../../theme/typography';
import { LINE_LABEL_WIDTH, WeeksPlot } from './WeeksPlot';

/** Each label spans several of the 12 columns, and is aligned with its own week's bar. */
const AXIS_LABELS = [
  { weekIndex: 0, columnCount: 5, align: 'left' },
  { weekIndex: 6, columnCount: 3, align: 'center' },
  { weekIndex: 11, columnCount: 4, align: 'right' },
] as const;

interface WeeksChartProps {
  weeks: WeekTotals[];
  metric: Metric;
  limitUnits: number | null;
  today: UkDate;
  onSelectWeek: (weekStart: UkDate) => void;
}

/** The plot, with a button over each week that also speaks its figures. */
export function WeeksChart({ onSelectWeek, ...plotProps }: WeeksChartProps) {
  const { weeks, metric, limitUnits, today } = plotProps;
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);

  function formatAxisLabel({ weekStart }: WeekTotals): string {
    return weekStart === getWeekStart(today)
      ? 'This week'
      : formatUkDate(weekStart, 'short');
  }

  function describeWeek(week: WeekTotals): string {
    return [
      formatWeekRange(week.weekStart, today),
      formatTotals(week, metric),
      formatExceededLimit(week.unitTenths, limitUnits),
    ]
      .filter(Boolean)
      .join('. ');
  }

  return (
    <View>
      <WeeksPlot {...plotProps} plotWidth={plotWidth} />
      <View
        style={styles.buttons}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
      >
        {weeks.map(week => (
          <Touchable
            key={week.weekStart}
            accessibilityLabel={describeWeek(week)}
            accessibilityHint="Shows each day of this week"
            onPress={() => onSelectWeek(week.weekStart)}
            style={styles.button}
          >
            {({ pressed }) =>
              pressed && (
                <View
                  style={[styles.button, { backgroundColor: colors.divider }]}
                />
              )
            }
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {AXIS_LABELS.map(({ weekIndex, columnCount, align }) => (
          <AppText
            key={weekIndex}
            variant="caption"
            color="textMuted"
            align={align}
            maxFontSizeMultiplier={maxFontScale.compact}
            style={{ flex: columnCount }}
          >
            {formatAxisLabel(getElement(weeks, weekIndex))}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: LINE_LABEL_WIDTH,
    flexDirection: 'row',
  },
  button: { flex: 1, borderRadius: radii.control },
  axis: {
    flexDirection: 'row',
    marginTop: 6,
    marginRight: LINE_LABEL_WIDTH,
    pointerEvents: 'none',
  },
});
