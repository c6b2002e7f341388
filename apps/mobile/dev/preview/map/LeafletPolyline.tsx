import { type Map as LeafletMap, polyline as createPolyline } from 'leaflet';
import { useEffect } from 'react';
import { POLYLINE_STYLES } from '../../../src/components/map/appearance';
import type { MapPolyline } from '../../../src/services/map';
import { useTheme } from '../../../src/theme/ThemeContext';

interface LeafletPolylineProps {
  map: LeafletMap;
  polyline: MapPolyline;
}

export function LeafletPolyline({
  map,
  polyline: { coordinates, variant },
}: LeafletPolylineProps) {
  const { colors } = useTheme();

  useEffect(() => {
    const { color, width, lineCap, dashPattern } = POLYLINE_STYLES[variant];
    const layer = createPolyline(
      coordinates.map(({ lat, lon }) => ({ lat, lng: lon })),
      {
        color: colors[color],
        weight: width,
        lineCap,
        dashArray: dashPattern,
        interactive: false,
        noClip: true,
      },
    ).addTo(map);
    layer.getElement()?.setAttribute('data-testid', `map-polyline-${variant}`);
    return () => {
      layer.remove();
    };
  }, [map, coordinates, variant, colors]);

  return null;
}
