import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { OfflineLabel } from '../../../components/OfflineLabel';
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
import { useRefresh } from '../hooks/useRefresh';
import { ListFooter } from './ListFooter';
import { ListHeader } from './ListHeader';
import { LocationNotice } from './LocationNotice';
import { Rankings } from './Rankings';

/** In a shorter window the rankings follow the nearest pubs, which they would otherwise hide. */
const MIN_HEIGHT_FOR_LEADING_RANKINGS = 760;
const LEADING_PUB_COUNT = 3;

type ListItem = Pub | 'rankings';

interface NearbyListProps {
  discoverArea: DiscoverArea;
  nearby: NearbyPubs;
  selectedPubId: string | null;
}

export function NearbyList({
  discoverArea,
  nearby,
  selectedPubId,
}: NearbyListProps) {
  const { area, origin } = discoverArea;
  const searchCriteria = useAppSelector(selectDiscover);
  const isOnline = useIsOnline();
  const openPub = useOpenPub();
  const refreshDiscover = useRefresh(nearby.hasRefreshFailed);
  const tabBarHeight = useBottomTabBarHeight();
  const { height } = useWindowDimensions();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const selectedPub = nearby.pubs.find(pub => pub.id === selectedPubId);

  const items = useMemo<ListItem[]>(() => {
    const pubs = sortByDistance(nearby.pubs, origin);
    const index =
      height < MIN_HEIGHT_FOR_LEADING_RANKINGS ? LEADING_PUB_COUNT : 0;
    return [...pubs.slice(0, index), 'rankings', ...pubs.slice(index)];
  }, [nearby.pubs, origin, height]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchCriteria]);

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
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => (item === 'rankings' ? item : item.id)}
        getItemType={item => (item === 'rankings' ? item : 'pub')}
        renderItem={({ item }) =>
          item === 'rankings' ? (
            <Rankings area={area} />
          ) : (
            <PubRow pub={item} origin={origin} onPress={openPub} />
          )
        }
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={LocationNotice}
        ListFooterComponent={
          <ListFooter
            nearby={nearby}
            radiusM={area.radiusM}
            onRefresh={refreshDiscover}
          />
        }
        contentContainerStyle={{ paddingBottom: tabBarHeight }}
      />
    </>
  );
}
