import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DrinkFigure } from '../../components/DrinkFigure';
import { ErrorState } from '../../components/ErrorState';
import { Pager } from '../../components/Pager';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { StackScreen } from '../../components/StackScreen';
import { StatisticRow } from '../../components/StatisticRow';
import { ExceededLimitTag } from '../../containers/ExceededLimitTag';
import { getWeekRange, isDrinkFreeDay } from '../../domain/drinks/insights';
import {
  formatMetricValue,
  getMetricTenths,
  sumTotals,
} from '../../domain/drinks/totals';
import { formatCount } from '../../domain/formatting';
import {
  addUkDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  formatWeekRange,
  getWeekStart,
  type UkDate,
} from '../../domain/ukTime';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/types';
import {
  useGetLogStatisticsQuery,
  useListDaysQuery,
} from '../../store/drinks/insightsApi';
import { spacing } from '../../theme/metrics';
import { DayRow } from './components/DayRow';

export function WeekSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'WeekSummary'>) {
  const { weekStart } = route.params;
  const today = useToday();
  const {
    data: days,
    isError,
    refetch,
  } = useListDaysQuery(getWeekRange(weekStart));
  const firstDate = useGetLogStatisticsQuery(today).data?.firstDate ?? null;

  if (isError || !days) {
    return (
      <StackScreen title="Week summary">
        {isError ? (
          <ErrorState title="Couldn't load this week" onRetry={refetch} />
        ) : (
          <SkeletonList />
        )}
      </StackScreen>
    );
  }

  const totals = sumTotals(days);
  const drinkFreeDays = days.filter(day =>
    isDrinkFreeDay(day, firstDate, today),
  );
  const maxUnitTenths = Math.max(...days.map(day => day.unitTenths));
  return (
    <StackScreen title="Week summary">
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <AppText
            variant="metadata"
            color="textMuted"
            accessibilityLiveRegion="polite"
          >
            {formatWeekRange(weekStart, today)}
          </AppText>
          <DrinkFigure tenths={totals.unitTenths} metric="units" />
          <ExceededLimitTag weekUnitTenths={totals.unitTenths} />
          <View style={styles.statistics}>
            <StatisticRow
              statistics={[
                {
                  label: 'Drink-free days',
                  value: String(drinkFreeDays.length),
                },
                { label: 'Drinks', value: String(totals.drinkCount) },
                {
                  label: 'Pints',
                  value: formatMetricValue(
                    getMetricTenths(totals, 'pints'),
                    'pints',
                  ),
                },
              ]}
            />
          </View>
          <Pager
            label={formatWeeksAgo(weekStart, today)}
            pageName="week"
            hasEarlier={firstDate !== null && firstDate < weekStart}
            hasLater={weekStart < getWeekStart(today)}
            onStep={step =>
              navigation.setParams({
                weekStart: addUkDays(weekStart, step * DAYS_PER_WEEK),
              })
            }
          />
        </Card>
        <SectionHeader title="Day by day" style={styles.heading} />
        {days.map(day => (
          <DayRow
            key={day.date}
            day={day}
            today={today}
            maxUnitTenths={maxUnitTenths}
            isDrinkFree={drinkFreeDays.includes(day)}
          />
        ))}
      </ScrollView>
    </StackScreen>
  );
}

function formatWeeksAgo(weekStart: UkDate, today: UkDate): string {
  const weekCount =
    countDaysBetween(weekStart, getWeekStart(today)) / DAYS_PER_WEEK;
  return weekCount === 0
    ? 'This week'
    : `${formatCount(weekCount, 'week')} ago`;
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.xs },
  statistics: { marginTop: spacing.gutter, marginBottom: spacing.xs },
  heading: { marginTop: spacing.section, marginBottom: spacing.xs },
});
