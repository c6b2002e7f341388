import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';

import { AppList } from '../../components/AppList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListHeading } from '../../components/ListHeading';
import { OsmCredit } from '../../components/OsmCredit';
import { SkeletonList } from '../../components/SkeletonList';
import { StackScreen } from '../../components/StackScreen';
import { PubRow } from '../../containers/PubRow';
import { PubSearch } from '../../containers/PubSearch';
import { getSurroundingArea } from '../../domain/pubs/nearby';
import type { Pub } from '../../domain/pubs/pub';
import { useDistanceOrigin } from '../../hooks/useDistanceOrigin';
import { useNearbyPubs } from '../../hooks/useNearbyPubs';
import type { RootScreenProps } from '../../navigation/types';

export function ChooseDrinkPubScreen({
  navigation,
}: RootScreenProps<'ChooseDrinkPub'>) {
  // A position update must not reorder the rows under the user's finger.
  const [{ origin, townName }] = useState(useDistanceOrigin());
  const nearby = useNearbyPubs(origin && getSurroundingArea(origin));

  function choosePub(pub: Pub | null) {
    navigation.popTo('DrinkForm', { pubId: pub?.id ?? null }, { merge: true });
  }

  return (
    <StackScreen
      title="Choose a pub"
      footer={
        <Button
          label="No pub"
          variant="secondary"
          onPress={() => choosePub(null)}
        />
      }
    >
      <PubSearch autoFocus={false} onSelectPub={choosePub}>
        <AppList
          data={nearby.pubs}
          keyExtractor={pub => pub.id}
          renderItem={({ item }) => (
            <PubRow pub={item} origin={origin} onPress={choosePub} />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            nearby.pubs.length > 0 ? (
              <ListHeading
                title={townName ? `Near the centre of ${townName}` : 'Near you'}
              />
            ) : null
          }
          ListFooterComponent={nearby.pubs.length > 0 ? <OsmCredit /> : null}
          ListEmptyComponent={
            origin && nearby.status === 'loading' ? (
              <SkeletonList />
            ) : (
              <EmptyState
                icon={faMagnifyingGlass}
                title="Where did you have it?"
                hint="Search for the pub by name."
              />
            )
          }
        />
      </PubSearch>
    </StackScreen>
  );
}
