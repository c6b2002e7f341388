import { Map as LeafletMap, point } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type {
  CameraPosition,
  MapSize,
} from '../../../src/components/map/camera';
import { MapFrame } from '../../../src/components/map/MapFrame';
import { useMapCamera } from '../../../src/components/map/useMapCamera';
import type { MapViewProps } from '../../../src/services/map';
import { LeafletMarker, LeafletUserMarker } from './LeafletMarker';
import { LeafletPolyline } from './LeafletPolyline';
import { StreetLayer } from './StreetLayer';

const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  background: 'none',
} as const;

export function LeafletMapView(props: MapViewProps) {
  return (
    <MapFrame
      {...props}
      renderMap={size => <SizedMap {...props} size={size} />}
    />
  );
}

function SizedMap(props: MapViewProps & { size: MapSize }) {
  const {
    markers = [],
    polylines = [],
    userPosition,
    isInteractive = true,
  } = props;
  const [map, setMap] = useState<LeafletMap | null>(null);
  const isApplyingCamera = useRef(false);

  const attachMap = useCallback((container: HTMLDivElement) => {
    const newMap = new LeafletMap(container, {
      center: [0, 0],
      zoom: 15,
      zoomSnap: 0,
      maxZoom: 19,
      attributionControl: false,
      zoomControl: false,
      keyboard: false,
      trackResize: false,
    });
    setMap(newMap);
    return () => {
      newMap.remove();
    };
  }, []);

  const { padding, reportCameraPosition } = useMapCamera(
    props,
    props.size,
    map && (position => moveCamera(map, position)),
  );
  // From the centre of the container to the centre of its uncovered area.
  const centerOffset = point(
    padding.left - padding.right,
    padding.top - padding.bottom,
  ).divideBy(2);

  function moveCamera(target: LeafletMap, { center, zoom }: CameraPosition) {
    const centerPoint = target
      .project([center.lat, center.lon], zoom)
      .subtract(centerOffset);
    isApplyingCamera.current = true;
    target.invalidateSize({ pan: false });
    target.setView(target.unproject(centerPoint, zoom), zoom, {
      animate: false,
    });
    isApplyingCamera.current = false;
    reportCameraPosition({ center, zoom }, false);
  }

  const handleMoveEnd = useEffectEvent(() => {
    if (map !== null && !isApplyingCamera.current) {
      const centerPoint = map.getSize().divideBy(2).add(centerOffset);
      const { lat, lng } = map.containerPointToLatLng(centerPoint);
      reportCameraPosition(
        { center: { lat, lon: lng }, zoom: map.getZoom() },
        true,
      );
    }
  });
  const handleClick = useEffectEvent(() => props.onPressMap?.());
  useEffect(() => {
    const listeners = {
      moveend: () => handleMoveEnd(),
      click: () => handleClick(),
    };
    map?.on(listeners);
    return () => {
      map?.off(listeners);
    };
  }, [map]);

  return (
    <>
      <div ref={attachMap} style={CONTAINER_STYLE} />
      {map && (
        <>
          <StreetLayer map={map} />
          {polylines.map(polyline => (
            <LeafletPolyline key={polyline.id} map={map} polyline={polyline} />
          ))}
          {userPosition && (
            <LeafletUserMarker map={map} coordinate={userPosition} />
          )}
          {markers.map(marker => (
            <LeafletMarker
              key={marker.id}
              map={map}
              marker={marker}
              onPress={isInteractive ? props.onPressMarker : undefined}
            />
          ))}
        </>
      )}
    </>
  );
}
