import { faMagnifyingGlassLocation } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassLocation';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ListHeading } from '../../../components/ListHeading';
import { PubSign } from '../../../components/PubSign/PubSign';
import { PlaceRow, SuggestionRow } from '../../../components/SuggestionRow';
import { TextButton } from '../../../components/TextButton';
import { useToast } from '../../../components/ToastProvider';
import {
  getRecentSearchKey,
  type RecentSearch,
} from '../../../domain/pubs/search';
import {
  useClearRecentSearchesMutation,
  useListRecentSearchesQuery,
} from '../../../store/pubs/searchApi';

interface RecentSearchesProps {
  onSelect: (search: RecentSearch) => void;
}

export function RecentSearches({ onSelect }: RecentSearchesProps) {
  const { data: searches = [], isLoading } = useListRecentSearchesQuery();
  const [clearRecentSearches] = useClearRecentSearchesMutation();
  const showToast = useToast();

  async function handleClear() {
    const { error } = await clearRecentSearches();
    if (error) {
      showToast({ message: "Couldn't clear your searches", isError: true });
    }
  }

  if (isLoading) {
    return null;
  }
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {searches.length === 0 ? (
        <EmptyState
          icon={faMagnifyingGlassLocation}
          title="Where to?"
          hint="Type a pub, a town, an area or a postcode."
        />
      ) : (
        <ListHeading
          title="Recent"
          trailing={
            <TextButton
              label="Clear"
              accessibilityLabel="Clear recent searches"
              onPress={handleClear}
            />
          }
        />
      )}
      {searches.map(search =>
        search.kind === 'place' ? (
          <PlaceRow
            key={getRecentSearchKey(search)}
            place={search.place}
            onPress={() => onSelect(search)}
          />
        ) : (
          <SuggestionRow
            key={getRecentSearchKey(search)}
            leading={<PubSign pub={search.pub} />}
            title={search.pub.name}
            subtitle={search.pub.address}
            onPress={() => onSelect(search)}
          />
        ),
      )}
    </ScrollView>
  );
}
