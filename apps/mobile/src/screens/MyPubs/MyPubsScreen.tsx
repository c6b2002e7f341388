import { faList } from '@fortawesome/free-solid-svg-icons/faList';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { MARK_APPEARANCE } from '../../components/markAppearance';
import { OfflineLabel } from '../../components/OfflineLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { TabScreen } from '../../components/TabScreen';
import { MARK_KINDS, type MarkKind } from '../../domain/pubs/marks';
import { useDistanceOrigin } from '../../hooks/useDistanceOrigin';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MarkedPubList } from './components/MarkedPubList';
import { MarkedPubMap } from './components/MarkedPubMap';
import { Segments } from './components/Segments';
import { useMarkedPubs } from './hooks/useMarkedPubs';

const EMPTY_HINTS: Record<MarkKind, string> = {
  favourite:
    'Tap Favourite on a pub you love. It will be here even with no signal.',
  visited: "Tick off the pubs you've been to. This list stays on your phone.",
  wantToVisit: 'Tap Want to visit on any pub you fancy for another night.',
};

export function MyPubsScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const tabBarHeight = useBottomTabBarHeight();
  const { origin } = useDistanceOrigin();
  const { pubsByKind, isLoading, hasFailed, refetchPubs } =
    useMarkedPubs(origin);
  const [kind, setKind] = useState<MarkKind>('favourite');
  const [isMapShown, setIsMapShown] = useState(false);
  const pubs = pubsByKind[kind];

  function renderContent() {
    if (isLoading) {
      return <SkeletonList />;
    }
    if (pubs.length > 0) {
      return isMapShown ? (
        <MarkedPubMap pubs={pubs} />
      ) : (
        <MarkedPubList key={kind} kind={kind} pubs={pubs} />
      );
    }
    return (
      <ScrollView
        contentContainerStyle={[
          styles.message,
          { paddingBottom: tabBarHeight },
        ]}
      >
        {hasFailed ? (
          <ErrorState title="Couldn't load your pubs" onRetry={refetchPubs} />
        ) : (
          <EmptyState
            icon={MARK_APPEARANCE[kind].icon}
            tone={MARK_APPEARANCE[kind].tone}
            title="Save pubs from Discover"
            hint={EMPTY_HINTS[kind]}
            action={{
              label: 'Find pubs',
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Discover' }),
            }}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <TabScreen
      title="My Pubs"
      headerAction={
        pubs.length > 0 && (
          <Chip
            label={isMapShown ? 'List' : 'Map'}
            icon={isMapShown ? faList : faMap}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        )
      }
    >
      <Segments
        segments={MARK_KINDS.map(value => ({
          value,
          label: MARK_APPEARANCE[value].listName,
          count: pubsByKind[value].length,
        }))}
        selectedValue={kind}
        onSelect={setKind}
      />
      {!isOnline && <OfflineLabel />}
      {renderContent()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
});
