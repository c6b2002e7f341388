import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/StackScreen';
import { PubSearch } from '../../containers/PubSearch';
import type { Place, Pub } from '../../domain/pubs/pub';
import { useLocateUser } from '../../hooks/useLocateUser';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';

export function PlanStartScreen({ navigation }: RootScreenProps<'PlanStart'>) {
  const locateUser = useLocateUser();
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
        <View style={styles.content}>
          <ListRow
            icon={faLocationArrow}
            label="Where I am now"
            hasDivider
            onPress={selectPosition}
          />
        </View>
      </PubSearch>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
