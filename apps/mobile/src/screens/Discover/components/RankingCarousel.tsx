import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { createAccessibilityActions } from '../../../components/createAccessibilityActions';
import { PubSign } from '../../../components/PubSign/PubSign';
import { Touchable } from '../../../components/Touchable';
import { formatDistance } from '../../../domain/formatting';
import { calculateDistanceM, type Coordinate } from '../../../domain/geo';
import {
  describeRankingEntry,
  type Ranking,
} from '../../../domain/pubs/rankings';
import { useOpenPub } from '../../../hooks/useOpenPub';
import { useSettings } from '../../../hooks/useSettings';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { useTextSize } from '../../../theme/useTextSize';
import { RankingTileText } from './RankingTileText';

const ITEM_WIDTH = 256;
const LARGE_TEXT_ITEM_WIDTH = 304;
const TILE_HEIGHT = 68;

/** Leaves vertical drags to the sheet. */
const HORIZONTAL_PAN_THRESHOLD = 10;

/** How long a flick's velocity carries on. The default of 2 s throws past most tiles. */
const SNAP_MOMENTUM_S = 0.2;

interface RankingCarouselProps {
  ranking: Ranking;
  /** Where distances are measured from. Only a ranking of the whole UK shows them. */
  origin: Coordinate;
}

export function RankingCarousel({ ranking, origin }: RankingCarouselProps) {
  const { colors } = useTheme();
  const { isLargeText } = useTextSize();
  const { width } = useWindowDimensions();
  const { distanceUnit } = useSettings().settings;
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
      itemSize={isLargeText ? LARGE_TEXT_ITEM_WIDTH : ITEM_WIDTH}
      keyExtractor={entry => entry.pub.id}
      loop={false}
      snapMode="nearest"
      snapMomentum={SNAP_MOMENTUM_S}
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
        const distanceText =
          ranking.scope === 'uk'
            ? formatDistance(
                calculateDistanceM(origin, entry.pub),
                distanceUnit,
              )
            : null;
        return (
          <Touchable
            accessibilityLabel={[entry.pub.name, distanceText, reason]
              .filter(Boolean)
              .join(', ')}
            tabIndex={index === currentIndex ? 0 : -1}
            onPress={() => openPub(entry.pub)}
            style={[styles.tile, { borderColor: colors.border }]}
            {...pagingActions}
          >
            <PubSign pub={entry.pub} size={44} />
            <RankingTileText
              name={entry.pub.name}
              reason={reason}
              distanceText={distanceText}
            />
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
});
