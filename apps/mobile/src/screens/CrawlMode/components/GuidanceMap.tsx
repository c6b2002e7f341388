import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import {
  createLegPolyline,
  createStopMarkers,
} from '../../../components/map/routeOverlays';
import { getElement } from '../../../domain/arrays';
import {
  listArrivedStops,
  listStopStatuses,
  type CrawlWithPubs,
} from '../../../domain/crawls/crawl';
import type { Guidance } from '../../../domain/crawls/guidance';
import type { Leg } from '../../../domain/crawls/leg';
import { getCoordinate, type Coordinate } from '../../../domain/geo';
import { useOpenPub } from '../../../hooks/useOpenPub';
import type { MapCamera, MapPadding, MapPolyline } from '../../../services/map';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';

interface GuidanceMapProps {
  crawl: CrawlWithPubs;
  plannedLegs: Leg[];
  guidance: Guidance;
  userPosition: Coordinate | null;
  padding: Pick<MapPadding, 'top' | 'bottom'>;
}

export function GuidanceMap({
  crawl,
  plannedLegs,
  guidance: { leg, walk, isOnRoute },
  userPosition,
  padding,
}: GuidanceMapProps) {
  const { MapView } = useServices();
  const openPub = useOpenPub();
  const [revision, setRevision] = useState(0);
  // While the user explores the map, the camera is held at the value that it had when they began.
  const [heldCamera, setHeldCamera] = useState<{
    pubId: string;
    camera: MapCamera;
  } | null>(null);

  const pubs = crawl.stops.map(stop => stop.pub);
  const destination = getElement(pubs, crawl.currentIndex);
  const currentPolylines = useMemo(
    () => (leg ? [createLegPolyline('current', leg)] : []),
    [leg],
  );
  // A skip can leave no saved route. The planned legs through the skipped pub then show a way.
  const firstLegIndex =
    leg?.isEstimate && !plannedLegs[crawl.currentIndex - 1]?.isEstimate
      ? (listArrivedStops(crawl).at(-1)?.position ?? 0)
      : crawl.currentIndex;
  const upcomingPolylines = useMemo(
    () =>
      plannedLegs
        .map((plannedLeg, index): MapPolyline => ({
          ...createLegPolyline(`leg-${index}`, plannedLeg),
          variant: 'upcoming',
        }))
        .slice(firstLegIndex),
    [plannedLegs, firstLegIndex],
  );
  const offRoutePositions =
    userPosition && walk?.isEstimate && !isOnRoute
      ? [getCoordinate(userPosition)]
      : [];
  const isHeld = heldCamera?.pubId === destination.id;
  const camera: MapCamera = isHeld
    ? heldCamera.camera
    : {
        kind: 'fit',
        revision,
        coordinates: [
          getCoordinate(destination),
          ...offRoutePositions,
          ...currentPolylines.flatMap(polyline => polyline.coordinates),
        ],
      };

  function showRoute() {
    setHeldCamera(null);
    setRevision(revision + 1);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        accessibilityLabel={`Map of the route to ${destination.name}`}
        camera={camera}
        padding={padding}
        markers={createStopMarkers(pubs, listStopStatuses(crawl))}
        polylines={[...upcomingPolylines, ...currentPolylines]}
        userPosition={userPosition}
        onPressMarker={id => openPub({ id })}
        onRegionChange={(_region, isUserGesture) =>
          isUserGesture && setHeldCamera({ pubId: destination.id, camera })
        }
        style={StyleSheet.absoluteFill}
      />
      {isHeld && (
        <IconButton
          icon={faLocationArrow}
          accessibilityLabel="Show the route"
          color="primaryText"
          isFloating
          onPress={showRoute}
          style={[
            styles.recenterButton,
            { bottom: padding.bottom + spacing.md },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  recenterButton: { position: 'absolute', right: spacing.md },
});
