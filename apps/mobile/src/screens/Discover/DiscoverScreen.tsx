import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import BottomSheet from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '../../components/Chip';
import { GradientFade } from '../../components/GradientFade';
import { PubMap } from '../../containers/PubMap';
import { useLocateUser } from '../../hooks/useLocateUser';
import { useNearbyPubs } from '../../hooks/useNearbyPubs';
import { usePositionRefresh } from '../../hooks/usePosition';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { centerReset, selectDiscover } from '../../store/pubs/discoverSlice';
import { sizes } from '../../theme/metrics';
import { ListSheetBackground } from './components/ListSheetBackground';
import { ListSheetHandle } from './components/ListSheetHandle';
import { MapControls } from './components/MapControls';
import { MapPlaceholder } from './components/MapPlaceholder';
import { NearbyList } from './components/NearbyList';
import { SearchHeader } from './components/SearchHeader';
import { TownPrompt } from './components/TownPrompt';
import { getDiscoverCamera } from './discoverCamera';
import { useAreaSearch } from './hooks/useAreaSearch';
import { useDiscoverArea } from './hooks/useDiscoverArea';
import { SHEET_INDEX, useListSheet } from './hooks/useListSheet';

/** Leaves horizontal drags to the carousel. */
const VERTICAL_DRAG_THRESHOLDS: [number, number] = [-8, 8];

export function DiscoverScreen() {
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { filters, centerRevision } = useAppSelector(selectDiscover);
  const discoverArea = useDiscoverArea();
  const area = discoverArea?.area ?? null;
  const nearby = useNearbyPubs(area, filters);
  const { handleRegionChange, searchPannedArea } = useAreaSearch(area);
  const sheet = useListSheet();
  const locateUser = useLocateUser();
  const [selectedPubId, setSelectedPubId] = useState<string | null>(null);
  usePositionRefresh();

  function handleSelectPub(pubId: string | null) {
    setSelectedPubId(pubId);
    if (pubId !== null) {
      sheet.snapToHalf();
    }
  }

  async function handleLocate() {
    if (await locateUser()) {
      dispatch(centerReset());
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {discoverArea ? (
        <PubMap
          pubs={nearby.pubs}
          camera={{
            ...getDiscoverCamera(discoverArea, nearby.pubs),
            revision: centerRevision,
          }}
          padding={sheet.mapPadding}
          selectedPubId={selectedPubId}
          onSelectPub={handleSelectPub}
          onRegionChange={handleRegionChange}
        />
      ) : (
        <MapPlaceholder
          illustrationHeight={sheet.mapPadding.top + sheet.halfTop}
        />
      )}
      <GradientFade
        edge="top"
        color="mapLand"
        height={sheet.mapPadding.top + sizes.touchTarget}
      />
      <SearchHeader />
      {searchPannedArea && (
        <View style={styles.areaSearch}>
          <Chip
            isSelected
            label="Search this area"
            icon={faRotateRight}
            onPress={searchPannedArea}
          />
        </View>
      )}
      {discoverArea && (
        <MapControls
          sheetTop={sheet.top}
          minSheetTop={sheet.halfTop}
          onLocate={handleLocate}
        />
      )}
      <BottomSheet
        ref={sheet.ref}
        // By default the sheet is one adjustable element, which hides its rows from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        activeOffsetY={VERTICAL_DRAG_THRESHOLDS}
        animateOnMount={false}
        animatedPosition={sheet.top}
        backgroundComponent={ListSheetBackground}
        enableDynamicSizing={false}
        handleComponent={ListSheetHandle}
        index={SHEET_INDEX.half}
        snapPoints={sheet.snapPoints}
        onChange={sheet.setIndex}
      >
        {discoverArea ? (
          <NearbyList
            discoverArea={discoverArea}
            nearby={nearby}
            selectedPubId={selectedPubId}
          />
        ) : (
          <TownPrompt />
        )}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  areaSearch: { alignSelf: 'center' },
});
