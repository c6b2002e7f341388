import { View } from 'react-native';
import { G, Line, Rect, Svg, Text as SvgText } from 'react-native-svg';

import type { WeekTotals } from '../../../domain/drinks/insights';
import { getMetricTenths, type Metric } from '../../../domain/drinks/totals';
import { GUIDELINE_UNITS, isOverLimit } from '../../../domain/drinks/units';
import { getWeekStart, type UkDate } from '../../../domain/ukTime';
import { useTheme } from '../../../theme/ThemeContext';
import { fonts } from '../../../theme/typography';

/** The space right of the bars for the labels of the reference lines. */
export const LINE_LABEL_WIDTH = 20;

const HEIGHT = 164;
const MAX_BAR_HEIGHT = 144;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.68;
const FONT_SIZE = 11;

interface WeeksPlotProps {
  weeks: WeekTotals[];
  metric: Metric;
  limitUnits: number | null;
  today: UkDate;
  plotWidth: number;
}

export function WeeksPlot({
  weeks,
  metric,
  limitUnits,
  today,
  plotWidth,
}: WeeksPlotProps) {
  const { colors } = useTheme();
  const values = weeks.map(week => getMetricTenths(week, metric));
  const maxTenths = Math.max(
    metric === 'units' ? GUIDELINE_UNITS * 10 : 10,
    ...values,
  );
  const columnWidth = plotWidth / weeks.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const calculateY = (tenths: number) =>
    HEIGHT - (tenths / maxTenths) * MAX_BAR_HEIGHT;
  const guidelineY = calculateY(GUIDELINE_UNITS * 10);

  function renderLine(units: number, color: string, minLabelY: number) {
    const y = calculateY(units * 10);
    return (
      <G>
        <Line
          x1={0}
          x2={plotWidth}
          y1={y}
          y2={y}
          stroke={color}
          strokeDasharray="4 4"
        />
        <SvgText
          x={plotWidth + LINE_LABEL_WIDTH}
          y={Math.max(y, minLabelY) + FONT_SIZE / 3}
          textAnchor="end"
          fill={color}
          fontFamily={fonts.medium}
          fontSize={FONT_SIZE}
        >
          {units}
        </SvgText>
      </G>
    );
  }

  function getBarColor(week: WeekTotals, tenths: number): string {
    if (isOverLimit(week.unitTenths, GUIDELINE_UNITS)) {
      return colors.warning;
    }
    if (limitUnits !== null && isOverLimit(week.unitTenths, limitUnits)) {
      return colors.accent;
    }
    if (week.weekStart === getWeekStart(today)) {
      return colors.primary;
    }
    return tenths === 0 ? colors.border : colors.primaryMuted;
  }

  function renderBar(week: WeekTotals, index: number) {
    const tenths = getMetricTenths(week, metric);
    const centerX = (index + 0.5) * columnWidth;
    const y = Math.min(calculateY(tenths), HEIGHT - MIN_BAR_HEIGHT);
    const isOver = isOverLimit(week.unitTenths, GUIDELINE_UNITS);
    // Pints have no reference line to give the scale, so each bar shows its value.
    const hasLabel = isOver || (metric === 'pints' && tenths > 0);
    return (
      <G key={week.weekStart}>
        <Rect
          x={centerX - barWidth / 2}
          y={y}
          width={barWidth}
          height={HEIGHT - y}
          rx={Math.min(barWidth / 3, (HEIGHT - y) / 2)}
          fill={getBarColor(week, tenths)}
        />
        {hasLabel && (
          <SvgText
            x={centerX}
            y={y - FONT_SIZE / 2}
            textAnchor="middle"
            fill={isOver ? colors.warningText : colors.textMuted}
            fontFamily={isOver ? fonts.semiBold : fonts.regular}
            // Four characters are about 2.2 em wide and must fit one column.
            fontSize={Math.min(FONT_SIZE, columnWidth / 2.2)}
          >
            {tenths / 10}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View aria-hidden>
      <Svg width={plotWidth + LINE_LABEL_WIDTH} height={HEIGHT}>
        {metric === 'units' && renderLine(GUIDELINE_UNITS, colors.textMuted, 0)}
        {metric === 'units' &&
          limitUnits !== null &&
          renderLine(limitUnits, colors.accent, guidelineY + FONT_SIZE)}
        {plotWidth > 0 && weeks.map(renderBar)}
      </Svg>
    </View>
  );
}
