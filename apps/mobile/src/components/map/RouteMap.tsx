import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Leg } from '../../domain/crawls/leg';
import { formatCount } from '../../domain/formatting';
import { getCoordinate } from '../../domain/geo';
import type { Pub } from '../../domain/pubs/pub';
import type { StopMarker } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { createLegPolyline, createStopMarkers } from './routeOverlays';

const HEIGHT_FRACTION = 0.2;
const MIN_HEIGHT = 150;

interface RouteMapProps {
  pubs: readonly Pub[];
  legs: readonly Leg[];
  /** By position. A stop without one is pending. */
  statuses?: readonly StopMarker['status'][];
}

/** A still overview of a whole crawl. */
export function RouteMap({ pubs, legs, statuses = [] }: RouteMapProps) {
  const { MapView } = useServices();
  const { height } = useWindowDimensions();
  const polylines = useMemo(
    () => legs.map((leg, index) => createLegPolyline(`leg-${index}`, leg)),
    [legs],
  );

  return (
    <MapView
      accessibilityLabel={`Map of the route, with ${formatCount(pubs.length, 'stop')}`}
      camera={{
        kind: 'fit',
        coordinates: [
          ...pubs.map(getCoordinate),
          ...polylines.flatMap(polyline => polyline.coordinates),
        ],
      }}
      markers={createStopMarkers(pubs, statuses)}
      polylines={polylines}
      isInteractive={false}
      style={{
        height: Math.max(MIN_HEIGHT, Math.round(height * HEIGHT_FRACTION)),
      }}
    />
  );
}
