import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { ExceededLimitTag } from '../../../containers/ExceededLimitTag';
import { getWeekRange } from '../../../domain/drinks/insights';
import {
  formatMetricValue,
  formatTotals,
  getMetricNoun,
  getMetricTenths,
  getTonightStart,
  sumTotals,
  ZERO_TOTALS,
  type DrinkTotals,
  type Metric,
} from '../../../domain/drinks/totals';
import { getUkDate } from '../../../domain/ukTime';
import { useNow } from '../../../hooks/useNow';
import { useSettings } from '../../../hooks/useSettings';
import {
  useGetTotalsSinceQuery,
  useListDaysQuery,
} from '../../../store/drinks/insightsApi';
import { spacing } from '../../../theme/metrics';
import { maxFontScale } from '../../../theme/typography';

interface TotalsProps {
  /** Undefined until loaded. */
  totals: DrinkTotals | undefined;
  metric: Metric;
}

function TodayFigure({ totals, metric }: TotalsProps) {
  const tenths = getMetricTenths(totals ?? ZERO_TOTALS, metric);
  const value = totals ? formatMetricValue(tenths, metric) : '–';
  const caption = `${getMetricNoun(tenths, metric)} today`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${caption}`}
      style={styles.figure}
    >
      <AppText
        variant="figure"
        isTabular
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {value}
      </AppText>
      <AppText variant="metadata" color="textMuted">
        {caption}
      </AppText>
    </View>
  );
}

function TotalsLine({
  label,
  totals,
  metric,
}: TotalsProps & { label: string }) {
  // Units stay visible when pints come first, because wine and spirits add no pints.
  const metrics: Metric[] = metric === 'pints' ? ['pints', 'units'] : ['units'];
  const value = totals
    ? metrics.map(item => formatTotals(totals, item)).join(' · ')
    : '–';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={styles.line}
    >
      <AppText variant="small" color="textMuted">
        {label}
      </AppText>
      <AppText variant="small" weight="bold" isTabular>
        {value}
      </AppText>
    </View>
  );
}

export function TodayCard() {
  const now = useNow();
  const today = getUkDate(now);
  const tonightStart = getTonightStart(now);
  const metric = useSettings().settings.unitsDisplay;
  const { currentData: days } = useListDaysQuery(getWeekRange(today));
  const { currentData: tonight } = useGetTotalsSinceQuery(
    tonightStart ?? skipToken,
  );
  const todayTotals = days?.find(day => day.date === today);
  const weekTotals = days && sumTotals(days);

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <TodayFigure totals={todayTotals} metric={metric} />
        <TodayFigure
          totals={todayTotals}
          metric={metric === 'units' ? 'pints' : 'units'}
        />
        <IconTile icon={faBeerMugEmpty} tone="warning" size={56} />
      </View>
      <Divider />
      {tonight && tonight.drinkCount > 0 && (
        <TotalsLine label="Tonight" totals={tonight} metric={metric} />
      )}
      <TotalsLine label="This week" totals={weekTotals} metric={metric} />
      {weekTotals && (
        <ExceededLimitTag weekUnitTenths={weekTotals.unitTenths} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', alignItems: 'center' },
  figure: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
