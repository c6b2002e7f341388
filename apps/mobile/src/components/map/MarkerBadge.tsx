import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { StyleSheet, View } from 'react-native';
import type { ClusterMarker, StopMarker } from '../../services/map';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconDefinition } from '../Icon';

interface BadgeStyle {
  diameter: number;
  color: ColorName;
  /** Replaces the number. */
  icon?: IconDefinition;
}

const STOP_STYLES: Record<StopMarker['status'], BadgeStyle> = {
  pending: { diameter: 28, color: 'primaryFill' },
  current: { diameter: 36, color: 'primaryFill' },
  arrived: { diameter: 28, color: 'successFill', icon: faCheck },
  skipped: { diameter: 24, color: 'mapUpcomingRoute', icon: faMinus },
};

function getClusterStyle(pubCount: number): BadgeStyle {
  const digitCount = String(pubCount).length;
  return { diameter: 24 + 5 * digitCount, color: 'primaryFill' };
}

interface MarkerBadgeProps {
  marker: ClusterMarker | StopMarker;
}

export function MarkerBadge({ marker }: MarkerBadgeProps) {
  const { colors } = useTheme();
  const { diameter, color, icon } =
    marker.kind === 'stop'
      ? STOP_STYLES[marker.status]
      : getClusterStyle(marker.pubCount);

  return (
    <View
      collapsable={false}
      style={[
        styles.badge,
        {
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          borderColor: colors.onFill,
          backgroundColor: colors[color],
        },
      ]}
    >
      {icon ? (
        <Icon icon={icon} size={12} color="onFill" />
      ) : (
        <AppText variant="label" color="onFill" allowFontScaling={false}>
          {marker.kind === 'stop' ? marker.stopNumber : marker.pubCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
