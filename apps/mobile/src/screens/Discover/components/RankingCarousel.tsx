import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { AppText } from '../../../components/AppText';
import { createAccessibilityActions } from '../../../components/createAccessibilityActions';
import { PubSign } from '../../../components/PubSign/PubSign';
import { Touchable } from '../../../components/Touchable';
import {
  describeRankingEntry,
  type Ranking,
} from '../../../domain/pubs/rankings';
import { useOpenPub } from '../../../hooks/useOpenPub';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { maxFontScale } from '../../../theme/typography';

const ITEM_WIDTH = 256;
const TILE_HEIGHT = 68;

/** Leaves vertical drags to the sheet. */
const HORIZONTAL_PAN_THRESHOLD = 10;

interface RankingCarouselProps {
  ranking: Ranking;
}

export function RankingCarousel({ ranking }: RankingCarouselProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const openPub = useOpenPub();
  const carouselRef = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(0);

  // The carousel exposes only its current item to assistive technology.
  const pagingActions = createAccessibilityActions({
    'Next pub': () => carouselRef.current?.next(),
    'Previous pub': () => carouselRef.current?.prev(),
  });

  return (
    <Carousel
      ref={carouselRef}
      data={ranking.entries}
      itemSize={ITEM_WIDTH}
      keyExtractor={entry => entry.pub.id}
      loop={false}
      snapMode="nearest"
      onConfigurePanGesture={gesture =>
        gesture.activeOffsetX([
          -HORIZONTAL_PAN_THRESHOLD,
          HORIZONTAL_PAN_THRESHOLD,
        ])
      }
      onSnapToItem={setCurrentIndex}
      style={{ width, height: TILE_HEIGHT }}
      renderItem={({ item: entry, index }) => {
        const reason = describeRankingEntry(ranking.kind, entry);
        return (
          <Touchable
            accessibilityLabel={`${entry.pub.name}, ${reason}`}
            tabIndex={index === currentIndex ? 0 : -1}
            onPress={() => openPub(entry.pub)}
            style={[styles.tile, { borderColor: colors.border }]}
            {...pagingActions}
          >
            <PubSign pub={entry.pub} size={44} />
            <View style={styles.text}>
              <AppText
                weight="semiBold"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {entry.pub.name}
              </AppText>
              <AppText
                variant="metadata"
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {reason}
              </AppText>
            </View>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    // Each tile starts at the gutter and overhangs its item, which leaves a gap of `spacing.sm`.
    marginLeft: spacing.gutter,
    marginRight: spacing.sm - spacing.gutter,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
