import { View } from 'react-native';
import type { BlurViewProps } from '../../src/services/blur';
import { useTheme } from '../../src/theme/ThemeContext';

/** Solid, as on Android. */
export function PreviewBlurView({ style }: BlurViewProps) {
  const { colors } = useTheme();

  return <View style={[{ backgroundColor: colors.surface }, style]} />;
}
