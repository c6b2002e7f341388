import type { MapMarker, MapPolyline, PubMarker } from '../../services/map';
import type { ColorName } from '../../theme/colors';

/** Sizes in points of the images in src/assets/markers. */
export const PIN_SIZES = {
  pub: { width: 32, height: 42 },
  pubSelected: { width: 42, height: 55 },
  favourite: { width: 32, height: 42 },
  favouriteSelected: { width: 42, height: 55 },
};

export type PinName = keyof typeof PIN_SIZES;

export function getPinName({ isFavourite, isSelected }: PubMarker): PinName {
  const baseName = isFavourite ? 'favourite' : 'pub';
  return isSelected ? `${baseName}Selected` : baseName;
}

/** The user's position is drawn at 0, under every marker. */
export function getMarkerZIndex(marker: MapMarker): number {
  const isEmphasized =
    (marker.kind === 'pub' && marker.isSelected) ||
    (marker.kind === 'stop' && marker.status === 'current');
  return isEmphasized ? 2 : 1;
}

interface PolylineStyle {
  color: ColorName;
  width: number;
  lineCap: 'butt' | 'round';
  /** Dash and gap lengths in points. */
  dashPattern?: number[];
}

export const POLYLINE_STYLES: Record<MapPolyline['variant'], PolylineStyle> = {
  solid: { color: 'primary', width: 5, lineCap: 'round' },
  estimate: {
    color: 'primary',
    width: 4,
    lineCap: 'butt',
    dashPattern: [10, 7],
  },
  upcoming: {
    color: 'mapUpcomingRoute',
    width: 4,
    lineCap: 'round',
    dashPattern: [2, 8],
  },
};
