import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListHeading } from '../../components/ListHeading';
import { ListRow } from '../../components/ListRow';
import { OsmCredit } from '../../components/OsmCredit';
import { StackScreen } from '../../components/StackScreen';
import { PubRow } from '../../containers/PubRow';
import { PubSearch } from '../../containers/PubSearch';
import { MAX_SUGGESTION_COUNT } from '../../domain/crawls/suggestions';
import type { Place, Pub } from '../../domain/pubs/pub';
import { useDistanceOrigin } from '../../hooks/useDistanceOrigin';
import { useLocateUser } from '../../hooks/useLocateUser';
import { useSavedPubs } from '../../hooks/useSavedPubs';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';

export function PlanStartScreen({ navigation }: RootScreenProps<'PlanStart'>) {
  const locateUser = useLocateUser();
  const { origin } = useDistanceOrigin();
  const savedPubs = useSavedPubs(origin).slice(0, MAX_SUGGESTION_COUNT);
  const selectStart = (start?: Pub | Place) =>
    navigation.popTo('PlanCrawl', { start });

  async function selectPosition() {
    if ((await locateUser()) && navigation.isFocused()) {
      selectStart();
    }
  }

  return (
    <StackScreen title="Start from" backLabel="Cancel">
      <PubSearch
        placeholder="Town, area or pub"
        onSelectPub={selectStart}
        onSelectPlace={selectStart}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          <View style={styles.content}>
            <ListRow
              icon={faLocationArrow}
              label="Where I am now"
              hasDivider
              onPress={selectPosition}
            />
          </View>
          {savedPubs.length === 0 ? (
            <EmptyState
              icon={faMagnifyingGlass}
              title="Going somewhere else?"
              hint="Search for a town, an area or the pub you're meeting at."
            />
          ) : (
            <>
              <ListHeading title="Your saved pubs" />
              {savedPubs.map(pub => (
                <PubRow
                  key={pub.id}
                  pub={pub}
                  origin={origin}
                  onPress={selectStart}
                />
              ))}
              <OsmCredit />
            </>
          )}
        </ScrollView>
      </PubSearch>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
