import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { listArrivedStops, type Crawl } from '../../../domain/crawls/crawl';
import type { Walk } from '../../../domain/crawls/leg';
import { formatUnitTenths } from '../../../domain/drinks/units';
import { formatDistance } from '../../../domain/formatting';
import { useSettings } from '../../../hooks/useSettings';
import { useGetCrawlDrinkTotalsQuery } from '../../../store/drinks/drinksApi';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { maxFontScale } from '../../../theme/typography';

interface SummaryFiguresProps {
  crawl: Crawl;
  walk: Walk;
}

export function SummaryFigures({ crawl, walk }: SummaryFiguresProps) {
  const { colors } = useTheme();
  const { distanceUnit } = useSettings().settings;
  const { data: drinkTotals } = useGetCrawlDrinkTotalsQuery(crawl.id);
  const figures = [
    {
      value: `${listArrivedStops(crawl).length} of ${crawl.stops.length}`,
      label: 'stops reached',
    },
    {
      value: formatDistance(walk.distanceM, distanceUnit),
      label: walk.isEstimate ? 'walked, roughly' : 'walked',
    },
    {
      value: drinkTotals ? formatUnitTenths(drinkTotals.unitTenths) : '–',
      label: 'units logged',
    },
  ];

  return (
    <Card style={styles.card}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[
            styles.figure,
            index > 0 && [styles.divided, { borderLeftColor: colors.divider }],
          ]}
        >
          <AppText
            variant="title"
            align="center"
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0 },
  figure: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1 },
});
