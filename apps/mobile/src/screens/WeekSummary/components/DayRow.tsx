import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Tag } from '../../../components/Tag';
import type { DayTotals } from '../../../domain/drinks/totals';
import { formatUnits } from '../../../domain/drinks/units';
import { formatUkDate, type UkDate } from '../../../domain/ukTime';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { useTextSize } from '../../../theme/useTextSize';

/** Column widths at the default text size, which align the bars of all rows. */
const DATE_WIDTH = 92;
const VALUE_WIDTH = 72;

interface DayRowProps {
  day: DayTotals;
  today: UkDate;
  /** The week's highest day, whose bar fills the track. */
  maxUnitTenths: number;
  isDrinkFree: boolean;
}

function describeDay({
  day,
  today,
  isDrinkFree,
}: Omit<DayRowProps, 'maxUnitTenths'>): string {
  const parts = [
    isDrinkFree && 'Drink-free',
    day.unitTenths > 0 && formatUnits(day.unitTenths),
  ];
  const emptyText = day.date > today ? 'Still to come' : 'No units logged';
  return parts.filter(Boolean).join(', ') || emptyText;
}

export function DayRow({
  day,
  today,
  maxUnitTenths,
  isDrinkFree,
}: DayRowProps) {
  const { colors } = useTheme();
  const { fontScale } = useTextSize();
  const description = describeDay({ day, today, isDrinkFree });
  const hasBar = day.unitTenths > 0 && !isDrinkFree;

  return (
    <View
      accessible
      role="group"
      aria-label={`${formatUkDate(day.date, 'long')}, ${description}`}
      style={[styles.row, { borderBottomColor: colors.divider }]}
    >
      <AppText
        weight="medium"
        color={day.date > today ? 'textMuted' : 'text'}
        style={{ minWidth: DATE_WIDTH * fontScale }}
      >
        {day.date === today ? 'Today' : formatUkDate(day.date, 'medium')}
      </AppText>
      <View style={styles.track}>
        {hasBar && (
          <View
            style={[
              styles.bar,
              {
                width: `${(day.unitTenths / maxUnitTenths) * 100}%`,
                backgroundColor: colors.primary,
              },
            ]}
          />
        )}
      </View>
      <View style={{ minWidth: VALUE_WIDTH * fontScale }}>
        {isDrinkFree ? (
          <Tag label={description} tone="success" icon={faCheck} />
        ) : (
          <AppText
            variant="small"
            weight={hasBar ? 'semiBold' : 'regular'}
            color={hasBar ? 'text' : 'textMuted'}
            align="right"
            isTabular
          >
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    borderBottomWidth: 1,
  },
  track: { flex: 1, minWidth: 12 },
  bar: { minWidth: 12, height: 12, borderRadius: radii.pill },
});
