import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListHeading } from '../components/ListHeading';
import { OsmCredit } from '../components/OsmCredit';
import { SkeletonList } from '../components/SkeletonList';
import { PlaceRow } from '../components/SuggestionRow';
import type { Coordinate } from '../domain/geo';
import type { Place, Pub } from '../domain/pubs/pub';
import { findPlaceByName, getPlaceKey } from '../domain/pubs/search';
import { useDistanceOrigin } from '../hooks/useDistanceOrigin';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePubSearch } from '../hooks/usePubSearch';
import { spacing } from '../theme/metrics';
import { PubRow } from './PubRow';

export interface SearchResultOptions {
  onSelectPub: (pub: Pub) => void;
  /** Places are listed only when this is given. */
  onSelectPlace?: (place: Place) => void;
  /** Ranks and measures from this point instead of the user's position. */
  nearTo?: Coordinate & { name: string };
  renderTrailing?: (pub: Pub) => ReactNode;
}

interface PubSearchResultsProps extends SearchResultOptions {
  query: string;
  /** True after the keyboard's search key, which selects a place named exactly `query`. */
  isSubmitted: boolean;
}

export function PubSearchResults({
  query,
  isSubmitted,
  onSelectPub,
  onSelectPlace,
  nearTo,
  renderTrailing,
}: PubSearchResultsProps) {
  const isOnline = useIsOnline();
  const { origin: userOrigin, townName } = useDistanceOrigin();
  const origin = nearTo ?? userOrigin;
  const originName = nearTo?.name ?? (townName && `the centre of ${townName}`);
  const { places, pubs, isSearching, hasFailed, retrySearch } = usePubSearch(
    query,
    origin,
  );
  const hasPlaces = onSelectPlace !== undefined && places.length > 0;

  const submittedPlace =
    isSubmitted && !isSearching ? findPlaceByName(places, query) : undefined;
  const selectPlace = useEffectEvent((place: Place) => onSelectPlace?.(place));
  useEffect(() => {
    if (submittedPlace) {
      selectPlace(submittedPlace);
    }
  }, [submittedPlace]);

  function renderNoResults() {
    if (isSearching) {
      return <SkeletonList />;
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon={faWifi}
          tone="neutral"
          title="Needs connection"
          hint="None of the pubs saved on this phone match."
        />
      );
    }
    if (hasFailed) {
      return (
        <ErrorState
          title="Couldn't search"
          hint="Check your signal and give it another go."
          onRetry={retrySearch}
        />
      );
    }
    return (
      <EmptyState
        icon={faMagnifyingGlass}
        title="No pubs found, try a wider area"
        hint="Check the spelling, or add the town, as in “Red Lion York”."
      />
    );
  }

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {hasFailed && pubs.length > 0 && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          message="Couldn't search. These pubs are saved on this phone."
          action={{ label: 'Retry', onPress: retrySearch }}
          style={styles.banner}
        />
      )}
      {hasPlaces && (
        <>
          <ListHeading title="Places" />
          {places.map(place => (
            <PlaceRow
              key={getPlaceKey(place)}
              place={place}
              onPress={onSelectPlace}
            />
          ))}
        </>
      )}
      {pubs.length > 0 && (
        <ListHeading
          title={originName ? `Pubs · distances from ${originName}` : 'Pubs'}
        />
      )}
      {pubs.map(pub => (
        <PubRow
          key={pub.id}
          pub={pub}
          origin={origin}
          onPress={onSelectPub}
          trailing={renderTrailing?.(pub)}
        />
      ))}
      {hasPlaces || pubs.length > 0 ? <OsmCredit /> : renderNoResults()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});
