import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatTotals, type DayTotals } from '../../../domain/drinks/totals';
import { formatRelativeDate } from '../../../domain/ukTime';
import { useSettings } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/metrics';

interface DayHeaderProps {
  day: DayTotals;
}

export function DayHeader({ day }: DayHeaderProps) {
  const today = useToday();
  const { unitsDisplay } = useSettings().settings;
  return (
    <SectionHeader
      title={formatRelativeDate(day.date, 'long', today)}
      trailing={
        <AppText variant="metadata" color="textMuted" isTabular>
          {formatTotals(day, unitsDisplay)}
        </AppText>
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.gutter },
});
