import {
  calculateAreaBounds,
  calculateDistanceM,
  type Bounds,
} from '../../domain/geo';
import type { Pub } from '../../domain/pubs/pub';
import type { MapCamera } from '../../services/map';
import type { DiscoverArea } from './hooks/useDiscoverArea';

const UK_BOUNDS: Bounds = { south: 50, west: -7.5, north: 58.6, east: 1.7 };
const FRAMED_PUB_COUNT = 3;
const MIN_FRAMED_RADIUS_FRACTION = 0.15;

function fitBounds({ south, west, north, east }: Bounds): MapCamera {
  return {
    kind: 'fit',
    coordinates: [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ],
  };
}

/** Frames the nearest few of `pubs`: the whole radius would show a city centre as one cluster. */
export function getDiscoverCamera(
  discoverArea: DiscoverArea | null,
  pubs: readonly Pub[],
): MapCamera {
  if (discoverArea === null) {
    return fitBounds(UK_BOUNDS);
  }
  const { center, area } = discoverArea;
  if (center.kind === 'map') {
    return { kind: 'center', center, zoom: center.zoom };
  }
  const radiusM = Math.max(
    area.radiusM * MIN_FRAMED_RADIUS_FRACTION,
    ...pubs
      .slice(0, FRAMED_PUB_COUNT)
      .map(pub => calculateDistanceM(area, pub)),
  );
  return fitBounds(calculateAreaBounds({ ...area, radiusM }));
}
