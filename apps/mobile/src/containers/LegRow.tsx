import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { formatLeg } from '../domain/crawls/crawlText';
import type { Leg } from '../domain/crawls/leg';
import { useSettings } from '../hooks/useSettings';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

const HEIGHT = 24;
const BADGE_WIDTH = 28;
/** Aligns the text with the pub's name in `StopRow`. */
const TEXT_INDENT = 92;

interface LegRowProps {
  leg: Leg;
}

/** The walk between two `StopRow`s. */
export function LegRow({ leg }: LegRowProps) {
  const { colors } = useTheme();
  const { distanceUnit } = useSettings().settings;
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.connector}>
        <Svg width={BADGE_WIDTH} height={HEIGHT}>
          <Line
            x1="50%"
            x2="50%"
            y1={2}
            y2={HEIGHT}
            stroke={colors.mapUpcomingRoute}
            strokeOpacity={0.6}
            strokeWidth={2}
            strokeDasharray="0.1 4.9"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Icon icon={faPersonWalking} size={11} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {formatLeg(leg, distanceUnit)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  connector: { width: TEXT_INDENT },
  text: { flex: 1, marginLeft: spacing.xs },
});
