import { StyleSheet } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';

interface OsmCreditProps {
  /** Makes a small label with its own background instead of a list footer. */
  isOverMap?: boolean;
}

export function OsmCredit({ isOverMap = false }: OsmCreditProps) {
  const { colors } = useTheme();

  return (
    <AppText
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={maxFontScale.compact}
      style={
        isOverMap
          ? [styles.label, { backgroundColor: colors.mapLand }]
          : styles.footer
      }
    >
      © OpenStreetMap contributors
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.gutter },
  label: {
    fontSize: 10,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tag,
  },
});
