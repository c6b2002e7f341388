import { StyleSheet, View } from 'react-native';

import { TownIllustration } from '../../../components/Onboarding/TownIllustration';
import { usePosition } from '../../../hooks/usePosition';
import { useTheme } from '../../../theme/ThemeContext';

interface MapPlaceholderProps {
  illustrationHeight: number;
}

/** Replaces the map until there is a centre. It stays plain during the first fix, which is usually brief. */
export function MapPlaceholder({ illustrationHeight }: MapPlaceholderProps) {
  const { colors } = useTheme();
  const { failure } = usePosition();

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}
    >
      {failure !== null && (
        <View style={{ height: illustrationHeight }}>
          <TownIllustration overlay="route" zoom={0.8} />
        </View>
      )}
    </View>
  );
}
