import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapViewProps } from '../../services/map';
import {
  calculateCameraPosition,
  calculateRegion,
  type CameraPosition,
  type MapSize,
} from './camera';

/**
 * Calls `moveCamera` when the requested camera changes. A change of size or
 * padding does the same, unless the user has since moved the map.
 */
export function useMapCamera(
  { camera, padding: partialPadding, onRegionChange }: MapViewProps,
  size: MapSize,
  moveCamera: ((position: CameraPosition) => void) | null,
) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = partialPadding ?? {};
  const viewport = {
    width: Math.max(0, size.width - left - right),
    height: Math.max(0, size.height - top - bottom),
  };
  const position = calculateCameraPosition(camera, viewport);
  const cameraKey = JSON.stringify(camera);
  const overriddenCameraKeyRef = useRef<string | null>(null);
  const isMapReady = moveCamera !== null;

  const applyCamera = useEffectEvent(() => {
    if (overriddenCameraKeyRef.current !== cameraKey) {
      overriddenCameraKeyRef.current = null;
      moveCamera?.(position);
    }
  });
  useEffect(() => {
    applyCamera();
  }, [isMapReady, cameraKey, top, left, viewport.width, viewport.height]);

  function reportCameraPosition(
    currentPosition: CameraPosition,
    isUserGesture: boolean,
  ) {
    if (isUserGesture) {
      overriddenCameraKeyRef.current = cameraKey;
    }
    onRegionChange?.(calculateRegion(currentPosition, viewport), isUserGesture);
  }

  return {
    padding: { top, right, bottom, left },
    position,
    reportCameraPosition,
  };
}
