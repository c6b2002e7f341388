import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` for a filter, `radio` for one choice of several. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onFill' : 'text';

  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor: isSelected ? colors.primaryFill : colors.elevated,
            borderColor: isSelected ? colors.primaryFill : colors.border,
          },
        ]}
      >
        {icon && <Icon icon={icon} size={13} color={contentColor} />}
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={10} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
