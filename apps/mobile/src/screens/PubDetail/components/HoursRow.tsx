import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { OpeningStatus } from '../../../containers/OpeningStatus';
import { getWeekday, listWeekHours } from '../../../domain/pubs/openingText';
import { WEEKDAY_NAMES, type Pub } from '../../../domain/pubs/pub';
import { getUkMinuteOfWeek } from '../../../domain/ukTime';
import { useNow } from '../../../hooks/useNow';
import { useOpeningText } from '../../../hooks/useOpeningText';
import { ANIMATION_DURATION_MS, sizes, spacing } from '../../../theme/metrics';

interface HoursRowProps {
  pub: Pub;
}

export function HoursRow({ pub }: HoursRowProps) {
  const openingText = useOpeningText(pub);
  const today = getWeekday(getUkMinuteOfWeek(useNow()));
  const [isExpanded, setIsExpanded] = useState(false);

  if (pub.openingPeriods === null || openingText === null) {
    return (
      <ListRow
        hasDivider
        icon={faClock}
        label={pub.openingHours ?? 'Hours unknown'}
      />
    );
  }
  return (
    <>
      <Touchable
        accessibilityLabel={`Opening hours, ${openingText.headline}${openingText.detail}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Icon icon={faClock} color="textMuted" />
        <View style={styles.fill}>
          <OpeningStatus pub={pub} variant="body" color="text" />
        </View>
        <Icon
          icon={isExpanded ? faChevronUp : faChevronDown}
          size={12}
          color="textMuted"
        />
      </Touchable>
      {isExpanded && (
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          style={styles.week}
        >
          {listWeekHours(pub.openingPeriods).map(({ day, text }) => {
            const weight = day === today ? 'semiBold' : 'regular';
            const color = day === today ? 'text' : 'textMuted';
            return (
              <View key={day} accessible style={styles.day}>
                <AppText variant="small" weight={weight} color={color}>
                  {WEEKDAY_NAMES[day]}
                </AppText>
                <AppText
                  isTabular
                  variant="small"
                  align="right"
                  weight={weight}
                  color={color}
                  style={styles.fill}
                >
                  {text}
                </AppText>
              </View>
            );
          })}
        </Animated.View>
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
  },
  fill: { flex: 1 },
  week: { gap: 6, paddingLeft: 28, paddingBottom: spacing.md },
  day: { flexDirection: 'row', gap: spacing.md },
});
