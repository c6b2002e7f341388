import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppList } from '../../../components/AppList';
import { Button } from '../../../components/Button';
import { ListHeading } from '../../../components/ListHeading';
import { OsmCredit } from '../../../components/OsmCredit';
import { SwipeRow } from '../../../components/SwipeRow';
import { PubRow } from '../../../containers/PubRow';
import { MIN_STOP_COUNT } from '../../../domain/crawls/crawl';
import type { MarkKind } from '../../../domain/pubs/marks';
import type { Pub } from '../../../domain/pubs/pub';
import { useDistanceOrigin } from '../../../hooks/useDistanceOrigin';
import { useOpenPub } from '../../../hooks/useOpenPub';
import { spacing } from '../../../theme/metrics';
import { useCreateCrawlFromPubs } from '../hooks/useCreateCrawlFromPubs';
import { useRemoveMark } from '../hooks/useRemoveMark';

const CRAWL_NAMES: Record<MarkKind, string> = {
  favourite: 'My favourites',
  visited: 'Old haunts',
  wantToVisit: 'Pubs to try',
};

interface MarkedPubListProps {
  kind: MarkKind;
  pubs: Pub[];
}

export function MarkedPubList({ kind, pubs }: MarkedPubListProps) {
  const { origin, townName } = useDistanceOrigin();
  const tabBarHeight = useBottomTabBarHeight();
  const openPub = useOpenPub();
  const removeMark = useRemoveMark(kind);
  const createCrawlFromPubs = useCreateCrawlFromPubs();
  const [isCreatingCrawl, setIsCreatingCrawl] = useState(false);
  const tradingPubs = pubs.filter(pub => !pub.isClosed);

  async function handleCreateCrawl() {
    setIsCreatingCrawl(true);
    await createCrawlFromPubs(CRAWL_NAMES[kind], tradingPubs);
    setIsCreatingCrawl(false);
  }

  return (
    <AppList
      data={pubs}
      keyExtractor={pub => pub.id}
      renderItem={({ item: pub }) => (
        <SwipeRow itemName={pub.name} onRemove={() => removeMark(pub)}>
          <PubRow
            pub={pub}
            origin={origin}
            onPress={openPub}
            onRemove={removeMark}
            hasFavouriteIcon={kind !== 'favourite'}
          />
        </SwipeRow>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        townName ? (
          <ListHeading title={`Distances from the centre of ${townName}`} />
        ) : null
      }
      ListFooterComponent={
        <>
          {tradingPubs.length >= MIN_STOP_COUNT && (
            <Button
              label="Make a crawl from these"
              variant="secondary"
              icon={faRoute}
              isBusy={isCreatingCrawl}
              onPress={handleCreateCrawl}
              style={styles.crawlButton}
            />
          )}
          <OsmCredit />
        </>
      }
      contentContainerStyle={{ paddingBottom: tabBarHeight }}
    />
  );
}

const styles = StyleSheet.create({
  crawlButton: { marginHorizontal: spacing.gutter, marginTop: spacing.section },
});
