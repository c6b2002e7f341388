import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { type Tone, TONES } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { TextButton } from './TextButton';

interface BannerProps {
  icon: IconDefinition;
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with at most one action. */
export function Banner({
  icon,
  message,
  title,
  tone = 'primary',
  action,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && <AppText weight="semiBold">{title}</AppText>}
        <AppText variant="small">{message}</AppText>
      </View>
      {action && (
        <TextButton {...action} color={foreground} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '40%' },
});
