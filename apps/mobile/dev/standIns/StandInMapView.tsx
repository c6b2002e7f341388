import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/services/map';

/** Exposes the map's content to queries. `fireEvent(map, 'regionChange', …)` reaches the callback props. */
export function StandInMapView({
  accessibilityLabel,
  markers = [],
  polylines = [],
  userPosition,
  onPressMarker,
}: MapViewProps) {
  return (
    <View testID="map" aria-label={accessibilityLabel}>
      {polylines.map(polyline => (
        <View key={polyline.id} testID={`map-polyline-${polyline.variant}`} />
      ))}
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          testID={`map-marker-${marker.kind}`}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onPressMarker?.(marker.id)}
        />
      ))}
      {userPosition && <View testID="map-marker-user" />}
    </View>
  );
}
