import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { ButtonRow } from '../../../components/ButtonRow';
import { OsmCredit } from '../../../components/OsmCredit';
import { ScreenFooter } from '../../../components/ScreenFooter';
import type { Pub } from '../../../domain/pubs/pub';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { AddToCrawlSheet } from './AddToCrawlSheet';
import { CommunityRows } from './CommunityRows';
import { ContactRows } from './ContactRows';
import { FloatingHeader } from './FloatingHeader';
import { HoursRow } from './HoursRow';
import { MarkToggles } from './MarkToggles';
import { PubDrinksRow } from './PubDrinksRow';
import { PubSummary } from './PubSummary';

interface PubDetailsProps {
  pub: Pub;
}

export function PubDetails({ pub }: PubDetailsProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [isAddingToCrawl, setIsAddingToCrawl] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <FloatingHeader title={pub.name} scrollOffset={scrollOffset} />
      <Animated.ScrollView onScroll={handleScroll}>
        <PubSummary pub={pub} />
        <View style={styles.content}>
          <MarkToggles pubId={pub.id} />
          {!pub.isClosed && <HoursRow pub={pub} />}
          <ContactRows pub={pub} />
          <PubDrinksRow pub={pub} />
          {!pub.isClosed && <CommunityRows pub={pub} />}
        </View>
        <OsmCredit />
      </Animated.ScrollView>
      <ScreenFooter>
        <ButtonRow
          buttons={[
            {
              label: 'Log drink here',
              variant: 'secondary',
              onPress: () =>
                navigation.navigate('DrinkForm', { pubId: pub.id }),
            },
            {
              label: 'Add to crawl',
              icon: faPlus,
              isDisabled: pub.isClosed,
              onPress: () => setIsAddingToCrawl(true),
            },
          ]}
        />
      </ScreenFooter>
      {isAddingToCrawl && (
        <AddToCrawlSheet pub={pub} onClose={() => setIsAddingToCrawl(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
});
