import {
  divIcon,
  type Map as LeafletMap,
  marker as createMarker,
} from 'leaflet';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import {
  getMarkerZIndex,
  getPinName,
  PIN_SIZES,
} from '../../../src/components/map/appearance';
import { MarkerBadge } from '../../../src/components/map/MarkerBadge';
import { UserPositionDot } from '../../../src/components/map/UserPositionDot';
import type { Coordinate } from '../../../src/domain/geo';
import type { MapMarker, PubMarker } from '../../../src/services/map';
import './markers.css';

/** Leaflet adds a marker's y position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

interface MarkerAnchorProps {
  map: LeafletMap;
  coordinate: Coordinate;
  zIndex?: number;
  onPress?: () => void;
  children: ReactNode;
}

/** Renders `children` in a zero-sized element that follows `coordinate`. */
function MarkerAnchor({
  map,
  coordinate: { lat, lon },
  zIndex = 0,
  onPress,
  children,
}: MarkerAnchorProps) {
  const [element] = useState(() => document.createElement('div'));
  const handleClick = useEffectEvent(() => onPress?.());

  useEffect(() => {
    const layer = createMarker([lat, lon], {
      icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    }).addTo(map);
    layer.on('click', () => handleClick());
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lon, zIndex]);

  return createPortal(children, element);
}

function PinImage({ marker }: { marker: PubMarker }) {
  const name = getPinName(marker);
  const url = new URL(
    `../../../src/assets/markers/${name}@3x.png`,
    import.meta.url,
  );

  return <img src={url.href} alt="" style={PIN_SIZES[name]} />;
}

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export function LeafletMarker({ map, marker, onPress }: LeafletMarkerProps) {
  return (
    <MarkerAnchor
      map={map}
      coordinate={marker.coordinate}
      zIndex={getMarkerZIndex(marker)}
      onPress={() => onPress?.(marker.id)}
    >
      <div
        className={`map-marker map-marker-${marker.kind}`}
        data-testid={`map-marker-${marker.kind}`}
        role={onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
      >
        {marker.kind === 'pub' ? (
          <PinImage marker={marker} />
        ) : (
          <MarkerBadge marker={marker} />
        )}
      </div>
    </MarkerAnchor>
  );
}

export function LeafletUserMarker(
  props: Pick<MarkerAnchorProps, 'map' | 'coordinate'>,
) {
  return (
    <MarkerAnchor {...props}>
      <div className="map-marker" data-testid="map-marker-user">
        <UserPositionDot />
      </div>
    </MarkerAnchor>
  );
}
