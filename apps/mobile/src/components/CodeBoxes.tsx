import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';

interface CodeBoxesProps {
  code: string;
  length: number;
  activeIndex?: number;
  hasError?: boolean;
}

/** One box per character. Decorative: the parent gives screen readers the code. */
export function CodeBoxes({
  code,
  length,
  activeIndex,
  hasError = false,
}: CodeBoxesProps) {
  const { colors } = useTheme();

  function getBorderColor(index: number) {
    if (hasError) {
      return colors.danger;
    }
    return index === activeIndex ? colors.primary : colors.transparent;
  }

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            {
              backgroundColor: colors.control,
              borderColor: getBorderColor(index),
            },
          ]}
        >
          <AppText
            variant="pageTitle"
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {code.charAt(index)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    maxWidth: 50,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
