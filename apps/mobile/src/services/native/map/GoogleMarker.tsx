import { memo, useEffect, useState } from 'react';
import type { ImageRequireSource } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';
import {
  getMarkerZIndex,
  getPinName,
  type PinName,
} from '../../../components/map/appearance';
import { MarkerBadge } from '../../../components/map/MarkerBadge';
import { UserPositionDot } from '../../../components/map/UserPositionDot';
import type { Coordinate } from '../../../domain/geo';
import type { MapMarker } from '../../map';
import { convertToLatLng } from './latLng';

const PIN_IMAGES: Record<PinName, ImageRequireSource> = {
  pub: require('../../../assets/markers/pub.png'),
  pubSelected: require('../../../assets/markers/pubSelected.png'),
  favourite: require('../../../assets/markers/favourite.png'),
  favouriteSelected: require('../../../assets/markers/favouriteSelected.png'),
};
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_MS = 1000;

/** The map redraws a tracked view on every frame, so tracking stops once the view has been drawn. */
function ViewMarker(props: MapMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker {...props} anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} />
  );
}

interface GoogleMarkerProps {
  marker: MapMarker;
  onPress: (markerId: string) => void;
}

/** Callers rebuild their markers on each render, so identity would never match. */
function arePropsEqual(previous: GoogleMarkerProps, next: GoogleMarkerProps) {
  return (
    previous.onPress === next.onPress &&
    (previous.marker === next.marker ||
      JSON.stringify(previous.marker) === JSON.stringify(next.marker))
  );
}

export const GoogleMarker = memo(({ marker, onPress }: GoogleMarkerProps) => {
  const markerProps = {
    coordinate: convertToLatLng(marker.coordinate),
    accessibilityLabel: marker.accessibilityLabel,
    zIndex: getMarkerZIndex(marker),
    onPress: () => onPress(marker.id),
  };

  return marker.kind === 'pub' ? (
    <Marker {...markerProps} image={PIN_IMAGES[getPinName(marker)]} />
  ) : (
    // A changed badge is mounted again, which restarts the tracking.
    <ViewMarker key={JSON.stringify(marker)} {...markerProps}>
      <MarkerBadge marker={marker} />
    </ViewMarker>
  );
}, arePropsEqual);

export function GoogleUserMarker({ coordinate }: { coordinate: Coordinate }) {
  return (
    <ViewMarker
      coordinate={convertToLatLng(coordinate)}
      accessibilityLabel="Your position"
      tappable={false}
    >
      <UserPositionDot />
    </ViewMarker>
  );
}
