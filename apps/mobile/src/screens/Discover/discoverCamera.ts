import { calculateAreaBounds, calculateDistanceM } from '../../domain/geo';
import type { Pub } from '../../domain/pubs/pub';
import type { MapCamera } from '../../services/map';
import type { DiscoverArea } from './hooks/useDiscoverArea';

const FRAMED_PUB_COUNT = 3;
const MIN_FRAMED_RADIUS_FRACTION = 0.1;

/** Frames the nearest few of `pubs`: the whole radius would show a city centre as one cluster. */
export function getDiscoverCamera(
  { center, area }: DiscoverArea,
  pubs: readonly Pub[],
): MapCamera {
  if (center.kind === 'map') {
    return { kind: 'center', center, zoom: center.zoom };
  }
  const radiusM = Math.max(
    area.radiusM * MIN_FRAMED_RADIUS_FRACTION,
    ...pubs
      .slice(0, FRAMED_PUB_COUNT)
      .map(pub => calculateDistanceM(area, pub)),
  );
  const { south, west, north, east } = calculateAreaBounds({
    ...area,
    radiusM,
  });
  return {
    kind: 'fit',
    coordinates: [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ],
  };
}
