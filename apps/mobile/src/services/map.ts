import type { StyleProp, ViewStyle } from 'react-native';
import type { Bounds, Coordinate } from '../domain/geo';

interface BaseMarker {
  /** Unique within one map. */
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
}

export interface PubMarker extends BaseMarker {
  kind: 'pub';
  isFavourite?: boolean;
  isSelected?: boolean;
}

export interface ClusterMarker extends BaseMarker {
  kind: 'cluster';
  pubCount: number;
}

export interface StopMarker extends BaseMarker {
  kind: 'stop';
  /** Counted from 1. */
  stopNumber: number;
  status: 'pending' | 'current' | 'arrived' | 'skipped';
}

export type MapMarker = PubMarker | ClusterMarker | StopMarker;

export interface MapPolyline {
  /** Unique within one map. */
  id: string;
  coordinates: readonly Coordinate[];
  /** `estimate` is dashed; `upcoming` is dotted and muted. */
  variant: 'solid' | 'estimate' | 'upcoming';
}

/** Zoom levels are Web Mercator levels with 256-point tiles: 15 shows a town centre. */
export type MapCamera = (
  | { kind: 'center'; center: Coordinate; zoom: number }
  | { kind: 'fit'; coordinates: readonly Coordinate[] }
) & {
  /** Change it to return to an otherwise equal camera after the user has panned away. */
  revision?: number;
};

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The part of the map that `padding` leaves uncovered. */
export interface MapRegion {
  center: Coordinate;
  zoom: number;
  bounds: Bounds;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** Compared by value: the map moves only when the camera changes. */
  camera: MapCamera;
  /** Points that other views cover on each edge. The camera uses the remaining area. */
  padding?: Partial<MapPadding>;
  /** Compared by value, so an equal marker in a new array is not rendered again. */
  markers?: readonly MapMarker[];
  polylines?: readonly MapPolyline[];
  userPosition?: Coordinate | null;
  /** Defaults to true. When false, touches pass through to the parent view. */
  isInteractive?: boolean;
  onPressMarker?: (markerId: string) => void;
  onPressMap?: () => void;
  /** Called after the first layout and whenever the camera comes to rest. */
  onRegionChange?: (region: MapRegion, isUserGesture: boolean) => void;
  style?: StyleProp<ViewStyle>;
}
