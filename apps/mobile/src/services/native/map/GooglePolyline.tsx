import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { POLYLINE_STYLES } from '../../../components/map/appearance';
import { useTheme } from '../../../theme/ThemeContext';
import type { MapPolyline } from '../../map';
import { convertToLatLng } from './latLng';

interface GooglePolylineProps {
  polyline: MapPolyline;
  metresPerPoint: number;
}

export function GooglePolyline({
  polyline,
  metresPerPoint,
}: GooglePolylineProps) {
  const { colors } = useTheme();
  const { color, width, lineCap, dashPattern } =
    POLYLINE_STYLES[polyline.variant];
  // Google's map measures dashes in metres on iOS and in pixels on Android.
  const dashScale = Platform.OS === 'ios' ? metresPerPoint : PixelRatio.get();

  return (
    <Polyline
      coordinates={polyline.coordinates.map(convertToLatLng)}
      strokeColor={colors[color]}
      strokeWidth={width}
      lineCap={lineCap}
      lineJoin="round"
      lineDashPattern={dashPattern?.map(length => length * dashScale)}
    />
  );
}
