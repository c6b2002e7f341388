import { View } from 'react-native';
import type { BlurViewProps } from '../blur';
import { useTheme } from '../../theme/ThemeContext';

/** For Android, where the blur library has unresolved crashes. */
export function SolidBlurView({ style }: BlurViewProps) {
  const { colors } = useTheme();

  return <View style={[{ backgroundColor: colors.surface }, style]} />;
}
