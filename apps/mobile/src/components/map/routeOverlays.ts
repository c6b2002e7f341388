import { decodePath, type Leg } from '../../domain/crawls/leg';
import { getCoordinate } from '../../domain/geo';
import type { Pub } from '../../domain/pubs/pub';
import type { MapPolyline, StopMarker } from '../../services/map';

export function createLegPolyline(id: string, leg: Leg): MapPolyline {
  return {
    id,
    coordinates: decodePath(leg.polyline),
    variant: leg.isEstimate ? 'estimate' : 'solid',
  };
}

/** A marker's id is its pub's id. */
export function createStopMarkers(
  pubs: readonly Pub[],
  statuses: readonly StopMarker['status'][],
): StopMarker[] {
  return pubs.map((pub, index) => ({
    kind: 'stop',
    id: pub.id,
    coordinate: getCoordinate(pub),
    accessibilityLabel: `Stop ${index + 1}: ${pub.name}`,
    stopNumber: index + 1,
    status: statuses[index] ?? 'pending',
  }));
}
