import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonList } from '../../../components/SkeletonList';
import {
  POSITION_FAILURE_MESSAGES,
  useLocateUser,
  useSystemSettingsAction,
} from '../../../hooks/useLocateUser';
import { usePosition } from '../../../hooks/usePosition';
import { spacing } from '../../../theme/metrics';

/** The sheet's content while there is neither a position nor a town. */
export function TownPrompt() {
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const { failure, isLocating } = usePosition();
  const locateUser = useLocateUser();
  const getSystemSettingsAction = useSystemSettingsAction();

  if (failure === null) {
    return (
      <>
        <SectionHeader title="Finding you…" style={styles.content} />
        <SkeletonList />
      </>
    );
  }
  const locationAction = getSystemSettingsAction(failure) ?? {
    label: failure === 'denied' ? 'Use my location' : 'Try again',
    onPress: locateUser,
  };
  return (
    <BottomSheetScrollView
      contentContainerStyle={{ paddingBottom: tabBarHeight }}
    >
      <View style={styles.content}>
        <Banner
          icon={faSignsPost}
          title="Which town are you in?"
          message={`${POSITION_FAILURE_MESSAGES[failure]} Pick a town to see its pubs.`}
        />
        <Button
          label="Choose a town"
          icon={faMagnifyingGlass}
          onPress={() => navigation.navigate('Search')}
        />
        <Button
          {...locationAction}
          variant="secondary"
          icon={faLocationArrow}
          isBusy={isLocating}
        />
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
