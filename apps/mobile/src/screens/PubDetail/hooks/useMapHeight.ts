import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAP_HEIGHT_FRACTION = 0.2;

/** Includes the part of the map under the status bar. */
export function useMapHeight(): number {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return insets.top + height * MAP_HEIGHT_FRACTION;
}
