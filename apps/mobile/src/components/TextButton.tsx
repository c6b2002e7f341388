import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { sizes } from '../theme/metrics';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconDefinition;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primaryText',
  isDisabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier = maxFontScale.default,
  style,
}: TextButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <AppText
        color={color}
        weight="semiBold"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
