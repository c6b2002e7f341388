import { useLayoutEffect, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import {
  calculateMetresPerPoint,
  type CameraPosition,
  type MapSize,
} from '../../../components/map/camera';
import { MapFrame } from '../../../components/map/MapFrame';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { useTheme } from '../../../theme/ThemeContext';
import type { MapViewProps } from '../../map';
import { GoogleMarker, GoogleUserMarker } from './GoogleMarker';
import { GooglePolyline } from './GooglePolyline';
import { convertToLatLng } from './latLng';
import { createMapStyle } from './mapStyle';

const CAMERA_ANIMATION_MS = 350;

function convertToCamera({ center, zoom }: CameraPosition): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function GoogleMapView(props: MapViewProps) {
  return (
    <MapFrame
      {...props}
      renderMap={size => <SizedMap {...props} size={size} />}
    />
  );
}

function SizedMap(props: MapViewProps & { size: MapSize }) {
  const { markers = [], polylines = [], userPosition, onPressMap } = props;
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  /** The last requested camera, or null once the user has moved the map. */
  const targetCameraRef = useRef<Camera | null>(null);
  const [isReady, setIsReady] = useState(false);
  const { padding, position, reportCameraPosition } = useMapCamera(
    props,
    props.size,
    isReady ? moveCamera : null,
  );
  const [initialCamera] = useState(() => convertToCamera(position));
  const [restingPosition, setRestingPosition] = useState(position);

  // Markers are memoized, so they need a callback whose identity never changes.
  const onPressMarkerRef = useRef(props.onPressMarker);
  useLayoutEffect(() => {
    onPressMarkerRef.current = props.onPressMarker;
  });
  const handleMarkerPress = useCallback(
    (markerId: string) => onPressMarkerRef.current?.(markerId),
    [],
  );

  function moveCamera(target: CameraPosition) {
    const camera = convertToCamera(target);
    targetCameraRef.current = camera;
    // On Android, applying new padding cancels an animation started in the same frame.
    requestAnimationFrame(() => {
      if (isMotionReduced) {
        mapRef.current?.setCamera(camera);
      } else {
        mapRef.current?.animateCamera(camera, {
          duration: CAMERA_ANIMATION_MS,
        });
      }
    });
    // The map sends no event when it is already at the target.
    reportCameraPosition(target, false);
  }

  /** Android rebuilds a map that another screen covered, and drops any move requested meanwhile. */
  function handleMapReady() {
    setIsReady(true);
    if (targetCameraRef.current) {
      mapRef.current?.setCamera(targetCameraRef.current);
    }
  }

  async function handleCameraRest(isUserGesture = false) {
    if (isUserGesture) {
      targetCameraRef.current = null;
    }
    const camera = await mapRef.current?.getCamera();
    if (camera?.zoom !== undefined) {
      const center = {
        lat: camera.center.latitude,
        lon: camera.center.longitude,
      };
      const newPosition = { center, zoom: camera.zoom };
      setRestingPosition(newPosition);
      reportCameraPosition(newPosition, isUserGesture);
    }
  }

  return (
    <MapView
      ref={mapRef}
      testID="google-map"
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      mapPadding={padding}
      customMapStyle={createMapStyle(colors)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={(_region, { isGesture }) =>
        handleCameraRest(isGesture)
      }
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPressMap?.();
        }
      }}
      style={StyleSheet.absoluteFill}
    >
      {polylines.map(polyline => (
        <GooglePolyline
          // Neither platform clears a dash pattern, so another variant needs a new polyline.
          key={`${polyline.id}:${polyline.variant}`}
          polyline={polyline}
          metresPerPoint={calculateMetresPerPoint(restingPosition)}
        />
      ))}
      {userPosition && <GoogleUserMarker coordinate={userPosition} />}
      {markers.map(marker => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          onPress={handleMarkerPress}
        />
      ))}
    </MapView>
  );
}
