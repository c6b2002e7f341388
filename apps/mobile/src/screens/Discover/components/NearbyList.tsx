import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppList } from '../../../components/AppList';
import { OfflineLabel } from '../../../components/OfflineLabel';
import { OsmCredit } from '../../../components/OsmCredit';
import { PubRow } from '../../../containers/PubRow';
import { SelectedPubCard } from '../../../containers/SelectedPubCard';
import { sortByDistance } from '../../../domain/geo';
import type { Pub } from '../../../domain/pubs/pub';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { NearbyPubs } from '../../../hooks/useNearbyPubs';
import { useOpenPub } from '../../../hooks/useOpenPub';
import { useAppSelector } from '../../../store/hooks';
import { selectDiscover } from '../../../store/pubs/discoverSlice';
import type { DiscoverArea } from '../hooks/useDiscoverArea';
import { useRefreshDiscover } from '../hooks/useRefreshDiscover';
import { ListFooter } from './ListFooter';
import { ListHeader } from './ListHeader';
import { LocationNotice } from './LocationNotice';
import { Rankings } from './Rankings';

/** In a shorter window the rankings follow the nearest pubs, which they would otherwise hide. */
const MIN_HEIGHT_FOR_LEADING_RANKINGS = 760;
const LEADING_PUB_COUNT = 3;

type ListItem = Pub | { id: 'rankings' } | { id: 'footer' };

interface NearbyListProps {
  discoverArea: DiscoverArea;
  nearby: NearbyPubs;
  selectedPubId: string | null;
}

function buildListItems(pubs: Pub[], windowHeight: number): ListItem[] {
  if (pubs.length === 0) {
    return [{ id: 'footer' }, { id: 'rankings' }];
  }
  const index =
    windowHeight < MIN_HEIGHT_FOR_LEADING_RANKINGS ? LEADING_PUB_COUNT : 0;
  return [
    ...pubs.slice(0, index),
    { id: 'rankings' },
    ...pubs.slice(index),
    { id: 'footer' },
  ];
}

export function NearbyList({
  discoverArea,
  nearby,
  selectedPubId,
}: NearbyListProps) {
  const { area, origin } = discoverArea;
  const { filters } = useAppSelector(selectDiscover);
  const isOnline = useIsOnline();
  const openPub = useOpenPub();
  const refreshDiscover = useRefreshDiscover(nearby.hasRefreshFailed);
  const tabBarHeight = useBottomTabBarHeight();
  const { height } = useWindowDimensions();
  const SheetScrollView = useBottomSheetScrollableCreator();

  const selectedPub = nearby.pubs.find(pub => pub.id === selectedPubId);

  const items = useMemo(
    () => buildListItems(sortByDistance(nearby.pubs, origin), height),
    [nearby.pubs, origin, height],
  );

  function renderItem({ item }: { item: ListItem }) {
    if ('name' in item) {
      return (
        <PubRow
          pub={item}
          origin={origin}
          activeFilters={filters}
          onPress={openPub}
        />
      );
    }
    return item.id === 'rankings' ? (
      <Rankings area={area} origin={origin} />
    ) : (
      <ListFooter
        nearby={nearby}
        radiusM={area.radiusM}
        onRefresh={refreshDiscover}
      />
    );
  }

  return (
    <>
      <ListHeader
        discoverArea={discoverArea}
        nearby={nearby}
        onRefresh={refreshDiscover}
      />
      {selectedPub && (
        <SelectedPubCard
          key={selectedPub.id}
          pub={selectedPub}
          origin={origin}
        />
      )}
      {!isOnline && <OfflineLabel />}
      <AppList
        // A new query starts at the top.
        key={JSON.stringify([area, filters])}
        data={items}
        keyExtractor={item => item.id}
        getItemType={item => ('name' in item ? 'pub' : item.id)}
        renderItem={renderItem}
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={LocationNotice}
        ListFooterComponent={nearby.pubs.length > 0 ? <OsmCredit /> : null}
        contentContainerStyle={{ paddingBottom: tabBarHeight }}
      />
    </>
  );
}
