import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { drawAppIcon } from '../theme/appIconArtwork';

interface AppIconProps {
  size: number;
}

export function AppIcon({ size }: AppIconProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={drawAppIcon()} width={size} height={size} />
    </View>
  );
}
