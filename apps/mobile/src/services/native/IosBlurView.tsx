import { BlurView } from '@react-native-community/blur';
import { useTheme } from '../../theme/ThemeContext';
import type { BlurViewProps } from '../blur';

export function IosBlurView({ style }: BlurViewProps) {
  const { colors, isDark } = useTheme();

  return (
    <BlurView
      blurType={isDark ? 'chromeMaterialDark' : 'chromeMaterialLight'}
      blurAmount={24}
      reducedTransparencyFallbackColor={colors.surface}
      style={style}
    />
  );
}
