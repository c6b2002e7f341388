import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getCoordinate, type Coordinate } from '../domain/geo';
import {
  createClusterIndex,
  listMapItems,
  type MapItem,
} from '../domain/pubs/clusters';
import type { MarksByPubId } from '../domain/pubs/marks';
import type { Pub } from '../domain/pubs/pub';
import type {
  MapCamera,
  MapMarker,
  MapPadding,
  MapRegion,
  MapViewProps,
} from '../services/map';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { useGetMarksQuery } from '../store/pubs/marksApi';
import { selectFix } from '../store/pubs/positionSlice';

interface PubMapProps {
  pubs: readonly Pub[];
  camera: MapCamera;
  padding: Partial<MapPadding>;
  selectedPubId: string | null;
  onSelectPub: (pubId: string | null) => void;
  onRegionChange?: MapViewProps['onRegionChange'];
}

function getMarkerId(item: MapItem): string {
  return item.kind === 'pub' ? item.pub.id : `cluster/${item.clusterId}`;
}

function buildMarker(
  item: MapItem,
  marks: MarksByPubId | undefined,
  selectedPubId: string | null,
): MapMarker {
  const id = getMarkerId(item);
  if (item.kind === 'cluster') {
    const { coordinate, pubCount } = item;
    return {
      kind: 'cluster',
      id,
      coordinate,
      pubCount,
      accessibilityLabel: `Zoom in on ${pubCount} pubs`,
    };
  }
  return {
    kind: 'pub',
    id,
    coordinate: getCoordinate(item.pub),
    accessibilityLabel: `Map pin: ${item.pub.name}`,
    isFavourite: marks?.[id]?.favourite ?? false,
    isSelected: id === selectedPubId,
  };
}

/** `zoomTo` overrides `camera` until the value of `camera` changes. */
function useClusterCamera(camera: MapCamera) {
  const cameraKey = JSON.stringify(camera);
  const [previousCameraKey, setPreviousCameraKey] = useState(cameraKey);
  const [override, setOverride] = useState<MapCamera | null>(null);
  if (cameraKey !== previousCameraKey) {
    setPreviousCameraKey(cameraKey);
    setOverride(null);
  }

  function zoomTo(center: Coordinate, zoom: number) {
    const revision = (override?.revision ?? 0) + 1;
    setOverride({ kind: 'center', center, zoom, revision });
  }

  return { activeCamera: override ?? camera, zoomTo };
}

/** Fills its parent with clustered pub markers. Pressing a cluster zooms in until it splits. */
export function PubMap({
  pubs,
  camera,
  padding,
  selectedPubId,
  onSelectPub,
  onRegionChange,
}: PubMapProps) {
  const { MapView, haptics } = useServices();
  const fix = useAppSelector(selectFix);
  const { data: marks } = useGetMarksQuery();
  const [region, setRegion] = useState<MapRegion | null>(null);
  const { activeCamera, zoomTo } = useClusterCamera(camera);

  const index = useMemo(() => createClusterIndex(pubs), [pubs]);
  const items = useMemo(
    () => (region ? listMapItems(index, region.bounds, region.zoom) : []),
    [index, region],
  );
  const markers = useMemo(
    () => items.map(item => buildMarker(item, marks, selectedPubId)),
    [items, marks, selectedPubId],
  );

  function handleMarkerPress(markerId: string) {
    const item = items.find(other => getMarkerId(other) === markerId);
    haptics.playFeedback('selection');
    if (item?.kind === 'cluster') {
      zoomTo(item.coordinate, index.getClusterExpansionZoom(item.clusterId));
    } else {
      onSelectPub(markerId);
    }
  }

  function handleRegionChange(nextRegion: MapRegion, isUserGesture: boolean) {
    setRegion(nextRegion);
    onRegionChange?.(nextRegion, isUserGesture);
  }

  return (
    <MapView
      accessibilityLabel="Map of pubs"
      camera={activeCamera}
      padding={padding}
      markers={markers}
      userPosition={fix}
      onPressMarker={handleMarkerPress}
      onPressMap={() => onSelectPub(null)}
      onRegionChange={handleRegionChange}
      style={StyleSheet.absoluteFill}
    />
  );
}
