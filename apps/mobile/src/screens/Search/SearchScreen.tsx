import { Keyboard } from 'react-native';

import { StackScreen } from '../../components/StackScreen';
import { useToast } from '../../components/ToastProvider';
import { PubSearch } from '../../containers/PubSearch';
import type { Place } from '../../domain/pubs/pub';
import type { RecentSearch } from '../../domain/pubs/search';
import { useOpenPub } from '../../hooks/useOpenPub';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { placeChosen } from '../../store/pubs/discoverSlice';
import { selectFix } from '../../store/pubs/positionSlice';
import { useAddRecentSearchMutation } from '../../store/pubs/searchApi';
import { RecentSearches } from './components/RecentSearches';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const dispatch = useAppDispatch();
  const fix = useAppSelector(selectFix);
  const { updateSettings } = useSettings();
  const [addRecentSearch] = useAddRecentSearchMutation();
  const openPub = useOpenPub();
  const showToast = useToast();

  function openPlace(place: Place) {
    dispatch(placeChosen(place));
    navigation.popTo('Tabs', { screen: 'Discover' });
    if (fix === null) {
      updateSettings({ town: place }).catch(() =>
        showToast({
          message: `Couldn't remember ${place.name} for next time`,
          isError: true,
        }),
      );
    }
  }

  function handleSelect(search: RecentSearch) {
    Keyboard.dismiss();
    addRecentSearch(search);
    if (search.kind === 'place') {
      openPlace(search.place);
    } else {
      openPub(search.pub);
    }
  }

  return (
    <StackScreen title="Search">
      <PubSearch
        placeholder="Search pubs, towns or areas"
        onSelectPlace={place => handleSelect({ kind: 'place', place })}
        onSelectPub={({ id, name, address }) =>
          handleSelect({ kind: 'pub', pub: { id, name, address } })
        }
      >
        <RecentSearches onSelect={handleSelect} />
      </PubSearch>
    </StackScreen>
  );
}
