import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { type Tone, TONES } from '../theme/tones';
import { Icon, type IconDefinition } from './Icon';

interface IconTileProps {
  icon: IconDefinition;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.42)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
