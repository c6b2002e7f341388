import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface NumberBadgeProps {
  value: number;
  /** Replaces the number. */
  icon?: IconDefinition;
  fillColor?: ColorName;
}

export function NumberBadge({
  value,
  icon,
  fillColor = 'primaryFill',
}: NumberBadgeProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[fillColor] }]}>
      {icon ? (
        <Icon icon={icon} size={12} color="onFill" />
      ) : (
        <AppText
          variant="label"
          color="onFill"
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
