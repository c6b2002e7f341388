import Supercluster from 'supercluster';

import { TILE_SIZE_POINTS, type Bounds, type Coordinate } from '../geo';
import type { Pub } from './pub';

const CLUSTER_RADIUS_POINTS = 44;

/** Above this zoom level every pub has its own marker. */
const MAX_CLUSTER_ZOOM = 18;

type ClusterIndex = Supercluster<{ pub: Pub }, object>;

export type MapItem =
  | { kind: 'pub'; pub: Pub }
  | {
      kind: 'cluster';
      clusterId: number;
      coordinate: Coordinate;
      pubCount: number;
    };

export function createClusterIndex(pubs: readonly Pub[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE_POINTS,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    pubs.map(pub => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pub.lon, pub.lat] },
      properties: { pub },
    })),
  );
}

/** Includes a margin of one viewport, so that a pan uncovers markers that are already drawn. */
export function listMapItems(
  index: ClusterIndex,
  { south, west, north, east }: Bounds,
  zoom: number,
): MapItem[] {
  const height = north - south;
  const width = east - west;
  const features = index.getClusters(
    [west - width, south - height, east + width, north + height],
    Math.round(zoom),
  );
  return features.map(({ geometry, properties }) => {
    if ('pub' in properties) {
      return { kind: 'pub', pub: properties.pub };
    }
    const [lon = 0, lat = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      clusterId: properties.cluster_id,
      coordinate: { lat, lon },
      pubCount: properties.point_count,
    };
  });
}
