import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StatisticRow } from '../../../components/StatisticRow';
import { formatRating } from '../../../domain/drinks/drinkText';
import {
  calculateWeeklyAverage,
  countDrinkFreeDays,
  type LogStatistics,
} from '../../../domain/drinks/insights';
import { formatUnitTenths } from '../../../domain/drinks/units';
import { formatInteger } from '../../../domain/formatting';
import { formatUkDate, type UkDate } from '../../../domain/ukTime';
import { spacing } from '../../../theme/metrics';

interface StatisticsCardProps {
  statistics: LogStatistics;
  today: UkDate;
}

export function StatisticsCard({ statistics, today }: StatisticsCardProps) {
  const { firstDate, unitTenths, averageRating } = statistics;
  const averageTenths = calculateWeeklyAverage(unitTenths, {
    startDate: firstDate,
    endDate: today,
  });
  return (
    <Card style={styles.card}>
      <AppText variant="metadata" color="textMuted">
        Since {formatUkDate(firstDate, 'dayMonth', today)}
      </AppText>
      <StatisticRow
        statistics={[
          {
            label: 'Drink-free days',
            value: formatInteger(countDrinkFreeDays(statistics, today)),
          },
          { label: 'Units a week', value: formatUnitTenths(averageTenths) },
          {
            label: 'Average rating',
            value: averageRating === null ? '–' : formatRating(averageRating),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
