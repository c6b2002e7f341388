import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DrinksPlaceholder } from '../../components/DrinksPlaceholder';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/StackScreen';
import { SettingRow } from '../../containers/SettingRow';
import { GUIDELINE_UNITS } from '../../domain/drinks/units';
import { formatCount } from '../../domain/formatting';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/types';
import { useGetLogStatisticsQuery } from '../../store/drinks/insightsApi';
import { spacing } from '../../theme/metrics';
import { InsightsSkeleton } from './components/InsightsSkeleton';
import { StatisticsCard } from './components/StatisticsCard';
import { TopPubList } from './components/TopPubList';
import { WeeksCard } from './components/WeeksCard';

const LIMIT_OPTIONS = [
  { value: null, label: 'None' },
  ...Array.from({ length: GUIDELINE_UNITS - 1 }, (_, index) => {
    const value = GUIDELINE_UNITS - 1 - index;
    return { value, label: formatCount(value, 'unit') };
  }),
];

export function InsightsScreen({ navigation }: RootScreenProps<'Insights'>) {
  const today = useToday();
  const statisticsQuery = useGetLogStatisticsQuery(today);
  const statistics = statisticsQuery.data;

  return (
    <StackScreen title="Insights">
      <ScrollView contentContainerStyle={styles.content}>
        {statisticsQuery.isLoading && <InsightsSkeleton />}
        {statistics && (
          <>
            <WeeksCard firstDate={statistics.firstDate} today={today} />
            <StatisticsCard statistics={statistics} today={today} />
            <TopPubList />
          </>
        )}
        {!statistics && !statisticsQuery.isLoading && (
          <DrinksPlaceholder
            query={statisticsQuery}
            icon={faChartSimple}
            title="Nothing to chart yet"
            hint="See your weekly units, drink-free days and top pubs."
            action={{
              label: 'Start your log',
              onPress: () => navigation.navigate('DrinkForm'),
            }}
          />
        )}
        <RowGroup>
          <SettingRow
            name="weeklyLimitUnits"
            label="Your weekly limit"
            description="A private line on your chart. It never stops you logging."
            options={LIMIT_OPTIONS}
          />
          <LinkRow
            label="NHS alcohol support"
            url="https://www.nhs.uk/live-well/alcohol-advice/alcohol-support/"
          />
        </RowGroup>
        <View style={styles.footnote}>
          <Icon icon={faLock} size={12} color="textMuted" />
          <AppText
            variant="metadata"
            color="textMuted"
            style={styles.footnoteText}
          >
            Worked out on this phone
          </AppText>
        </View>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  footnoteText: { flexShrink: 1 },
});
