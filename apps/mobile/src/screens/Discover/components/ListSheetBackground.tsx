import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

/** Replaces the library's background, which screen readers announce as a slider. */
export function ListSheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors, shadows } = useTheme();

  return (
    <View
      style={[
        style,
        styles.background,
        shadows.floating,
        { backgroundColor: colors.elevated },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.glass, pointerEvents: 'none' },
});
