import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

interface CardProps extends ViewProps {
  variant?: 'glass' | 'bordered';
  /** Makes a status card, with a left edge in this colour. */
  edgeColor?: ColorName;
}

export function Card({
  variant = 'glass',
  edgeColor,
  style,
  ...viewProps
}: CardProps) {
  const { colors, shadows } = useTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.elevated, borderColor: colors.border },
        variant === 'glass' && [
          styles.glass,
          shadows.card,
          { borderColor: colors.divider },
        ],
        edgeColor && [styles.status, { borderLeftColor: colors[edgeColor] }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderWidth: 1, borderRadius: radii.card },
  glass: { borderRadius: radii.glass },
  status: { borderLeftWidth: 4, borderRadius: radii.tile },
});
