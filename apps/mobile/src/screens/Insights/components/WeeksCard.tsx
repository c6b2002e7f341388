import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DrinkFigure } from '../../../components/DrinkFigure';
import { ErrorState } from '../../../components/ErrorState';
import { Pager } from '../../../components/Pager';
import { Skeleton } from '../../../components/Skeleton';
import {
  calculateWeeklyAverage,
  getPeriodRange,
  groupDaysByWeek,
  type DateRange,
} from '../../../domain/drinks/insights';
import {
  getMetricTenths,
  sumTotals,
  type DayTotals,
  type Metric,
} from '../../../domain/drinks/totals';
import {
  DAYS_PER_WEEK,
  formatUkDate,
  formatWeekRange,
  getWeekStart,
  type UkDate,
} from '../../../domain/ukTime';
import { useSettings } from '../../../hooks/useSettings';
import { useListDaysQuery } from '../../../store/drinks/insightsApi';
import { radii, spacing } from '../../../theme/metrics';
import { ChartLegend } from './ChartLegend';
import { WeeksChart } from './WeeksChart';

/** The loaded card's height at the default text size, for its skeleton. */
export const WEEKS_CARD_HEIGHT = 360;

interface WeeksCardProps {
  /** The date of the log's first entry. */
  firstDate: UkDate;
  today: UkDate;
}

/** This week's total, or the weekly average of an earlier period. */
function getHeadline(
  days: DayTotals[],
  range: DateRange,
  metric: Metric,
  { firstDate, today }: WeeksCardProps,
) {
  const { endDate } = range;
  if (endDate >= today) {
    return {
      caption: `This week, ${formatWeekRange(getWeekStart(today), today)}`,
      tenths: getMetricTenths(sumTotals(days.slice(-DAYS_PER_WEEK)), metric),
    };
  }
  const startDate = firstDate > range.startDate ? firstDate : range.startDate;
  const totalTenths = getMetricTenths(sumTotals(days), metric);
  return {
    caption: `Weekly average, ${formatUkDate(startDate, 'short')} to ${formatUkDate(endDate, 'short', today)}`,
    tenths: calculateWeeklyAverage(totalTenths, { startDate, endDate }),
  };
}

export function WeeksCard({ firstDate, today }: WeeksCardProps) {
  const navigation = useNavigation();
  const { unitsDisplay, weeklyLimitUnits } = useSettings().settings;
  const [metric, setMetric] = useState<Metric>(unitsDisplay);
  const [periodIndex, setPeriodIndex] = useState(0);
  const range = getPeriodRange(today, periodIndex);
  const { data: days, isError, refetch } = useListDaysQuery(range);

  if (isError) {
    return <ErrorState title="Couldn't load your weeks" onRetry={refetch} />;
  }
  if (!days) {
    return <Skeleton height={WEEKS_CARD_HEIGHT} borderRadius={radii.glass} />;
  }
  const weeks = groupDaysByWeek(days);
  const headline = getHeadline(days, range, metric, { firstDate, today });
  return (
    <Card>
      <AppText variant="metadata" color="textMuted">
        {headline.caption}
      </AppText>
      <View style={styles.headline}>
        <DrinkFigure tenths={headline.tenths} metric={metric} />
        <View role="radiogroup" aria-label="Chart" style={styles.metrics}>
          <Chip
            role="radio"
            label="Units"
            isSelected={metric === 'units'}
            onPress={() => setMetric('units')}
          />
          <Chip
            role="radio"
            label="Pints"
            isSelected={metric === 'pints'}
            onPress={() => setMetric('pints')}
          />
        </View>
      </View>
      <WeeksChart
        weeks={weeks}
        metric={metric}
        limitUnits={weeklyLimitUnits}
        today={today}
        onSelectWeek={weekStart =>
          navigation.navigate('WeekSummary', { weekStart })
        }
      />
      <ChartLegend weeks={weeks} limitUnits={weeklyLimitUnits} />
      <Pager
        label="Tap a week to see its days"
        pageName="weeks"
        hasEarlier={firstDate < range.startDate}
        hasLater={periodIndex > 0}
        onStep={step => setPeriodIndex(periodIndex - step)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  metrics: { flexDirection: 'row', gap: spacing.xs },
});
