import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, sizes } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a disc with a shadow, for use over a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isFloating = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { colors, shadows } = useTheme();

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFloating && [
          styles.floating,
          shadows.floating,
          { backgroundColor: colors.elevated, borderColor: colors.border },
        ],
        style,
      ]}
    >
      <Icon icon={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { borderWidth: 1 },
});
