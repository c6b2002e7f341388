import { StyleSheet, View } from 'react-native';

import type { DrinkTemplate } from '../domain/drinks/drink';
import { formatDrinkTitle, formatServing } from '../domain/drinks/drinkText';
import {
  calculateUnitTenths,
  formatUnits,
  formatUnitTenths,
} from '../domain/drinks/units';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { useTextSize } from '../theme/useTextSize';
import { AppText } from './AppText';
import { DrinkTile } from './DrinkTile';
import { StarRating } from './StarRating';
import { Touchable, type TouchableProps } from './Touchable';

interface DrinkRowProps extends Omit<
  TouchableProps,
  'accessibilityLabel' | 'style'
> {
  drink: DrinkTemplate;
  rating?: number | null;
  /** Follows the measure and ABV, and is shortened first. With large text it has its own line. */
  pubName?: string | null;
  timeText?: string;
  notes?: string | null;
  accessibilityLabel?: string;
}

export function DrinkRow({
  drink,
  rating,
  pubName,
  timeText,
  notes,
  ...touchableProps
}: DrinkRowProps) {
  const { colors } = useTheme();
  const { isLargeText } = useTextSize();
  const title = formatDrinkTitle(drink);
  const serving = formatServing(drink);
  const details = [serving, pubName].filter(Boolean).join(' · ');
  const unitTenths = calculateUnitTenths(drink.volumeMl, drink.abv);
  const labelParts = [
    title,
    formatUnits(unitTenths),
    details,
    timeText,
    rating && `rated ${rating} out of 5`,
    notes,
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      {...touchableProps}
      style={[styles.container, { borderBottomColor: colors.divider }]}
    >
      <View style={styles.row}>
        <DrinkTile drink={drink} />
        <View style={styles.description}>
          <View style={styles.line}>
            <AppText variant="row" numberOfLines={1} style={styles.shrink}>
              {title}
            </AppText>
            {rating ? <StarRating rating={rating} /> : null}
          </View>
          <View style={styles.line}>
            <AppText
              variant="metadata"
              color="textMuted"
              numberOfLines={1}
              style={styles.shrink}
            >
              {isLargeText ? serving : details}
            </AppText>
            {timeText !== undefined && (
              <AppText variant="metadata" color="textMuted" style={styles.time}>
                · {timeText}
              </AppText>
            )}
          </View>
          {isLargeText && pubName ? (
            <AppText variant="metadata" color="textMuted" numberOfLines={1}>
              {pubName}
            </AppText>
          ) : null}
        </View>
        <View style={styles.units}>
          <AppText variant="row" isTabular>
            {formatUnitTenths(unitTenths)}
          </AppText>
          <AppText variant="metadata" color="textMuted">
            units
          </AppText>
        </View>
      </View>
      {notes ? (
        <AppText
          variant="small"
          style={[styles.notes, { backgroundColor: colors.surface }]}
        >
          {notes}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
  time: { flexShrink: 0 },
  units: { alignItems: 'flex-end', gap: 1 },
  notes: { padding: spacing.md, borderRadius: radii.card },
});
