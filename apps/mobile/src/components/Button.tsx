import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primaryFill', border: 'primaryFill', content: 'onFill' },
  secondary: { fill: 'control', border: 'border', content: 'text' },
  success: { fill: 'successFill', border: 'successFill', content: 'onFill' },
  danger: { fill: 'dangerFill', border: 'dangerFill', content: 'onFill' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconDefinition;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[variant];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        <>
          {icon && <Icon icon={icon} size={15} color={content} />}
          <AppText
            variant="row"
            color={content}
            align="center"
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
