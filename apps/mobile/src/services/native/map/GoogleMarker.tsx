import { memo, useEffect, useState } from 'react';
import { Image, type ImageRequireSource, Platform } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';
import {
  getMarkerZIndex,
  getPinName,
  PIN_SIZES,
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
const PIN_TIP_ANCHOR = { x: 0.5, y: 1 };
const VIEW_TRACKING_MS = 1000;

interface ViewMarkerProps extends MapMarkerProps {
  isLoading?: boolean;
}

/** The map redraws a tracked view on every frame, so tracking stops once the view has been drawn. */
function ViewMarker({ isLoading = false, ...props }: ViewMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    if (isLoading) {
      return undefined;
    }
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return (
    <Marker anchor={CENTER_ANCHOR} {...props} tracksViewChanges={isTracking} />
  );
}

interface PinMarkerProps extends MapMarkerProps {
  pinName: PinName;
}

function PinMarker({ pinName, ...props }: PinMarkerProps) {
  const [loadedPinName, setLoadedPinName] = useState<PinName>();

  if (Platform.OS === 'android') {
    return <Marker {...props} image={PIN_IMAGES[pinName]} />;
  }
  // On iOS, `image` loads through [RCTBridge currentBridge], which is nil without the legacy architecture.
  return (
    <ViewMarker
      key={pinName}
      {...props}
      anchor={PIN_TIP_ANCHOR}
      isLoading={loadedPinName !== pinName}
    >
      <Image
        source={PIN_IMAGES[pinName]}
        onLoad={() => setLoadedPinName(pinName)}
        style={PIN_SIZES[pinName]}
      />
    </ViewMarker>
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
    <PinMarker {...markerProps} pinName={getPinName(marker)} />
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
