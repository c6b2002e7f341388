import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../services/map';
import { useTheme } from '../../theme/ThemeContext';
import type { MapSize } from './camera';

interface MapFrameProps extends Pick<
  MapViewProps,
  'accessibilityLabel' | 'isInteractive' | 'style'
> {
  renderMap: (size: MapSize) => ReactNode;
}

/** Mounts the map once its size is known, so that its first frame has the right camera. */
export function MapFrame({
  accessibilityLabel,
  isInteractive = true,
  style,
  renderMap,
}: MapFrameProps) {
  const { colors } = useTheme();
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return (
    <View
      testID="map"
      role={isInteractive ? 'group' : 'img'}
      accessible={!isInteractive}
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={[
        styles.frame,
        !isInteractive && styles.nonInteractive,
        { backgroundColor: colors.mapLand },
        style,
      ]}
    >
      {size && renderMap(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  nonInteractive: { pointerEvents: 'none' },
});
