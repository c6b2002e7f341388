import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { createAccessibilityActions } from '../components/createAccessibilityActions';
import { Divider } from '../components/Divider';
import { FeatureTags, listFeatureTags } from '../components/FeatureTags';
import { Icon } from '../components/Icon';
import { PubSign } from '../components/PubSign/PubSign';
import { Touchable } from '../components/Touchable';
import { formatDistance, formatDuration } from '../domain/formatting';
import {
  calculateDistanceM,
  estimateWalkDurationS,
  type Coordinate,
} from '../domain/geo';
import type { PubFilter } from '../domain/pubs/filters';
import type { Pub } from '../domain/pubs/pub';
import { useIsMarked } from '../hooks/useMarks';
import { useOpeningText } from '../hooks/useOpeningText';
import { useSettings } from '../hooks/useSettings';
import { spacing } from '../theme/metrics';
import { OpeningStatus } from './OpeningStatus';

const MAX_WALK_DISTANCE_M = 5000;
const MAX_TAG_COUNT = 2;
const KIND_LABELS = { pub: 'Pub', bar: 'Bar' };

interface PubRowProps {
  pub: Pub;
  /** Where the distance is measured from. Null hides the distance. */
  origin: Coordinate | null;
  onPress: (pub: Pub) => void;
  /** Offered to screen readers, for a row that can be swiped away. */
  onRemove?: (pub: Pub) => void;
  activeFilters?: readonly PubFilter[];
  trailing?: ReactNode;
  hasDivider?: boolean;
  hasFavouriteIcon?: boolean;
}

export const PubRow = memo(
  ({
    pub,
    origin,
    onPress,
    onRemove,
    activeFilters,
    trailing,
    hasDivider = true,
    hasFavouriteIcon = true,
  }: PubRowProps) => {
    const { distanceUnit } = useSettings().settings;
    const isFavourite = useIsMarked(pub.id, 'favourite');
    const openingText = useOpeningText(pub);
    const tags = listFeatureTags(pub, activeFilters);
    const distanceM = origin && calculateDistanceM(origin, pub);
    const distanceText =
      distanceM !== null && formatDistance(distanceM, distanceUnit);
    const isWalkable = distanceM !== null && distanceM <= MAX_WALK_DISTANCE_M;
    // Close by, the hours matter more. Farther away, only the address tells namesakes apart.
    const street = openingText ? null : pub.address?.split(',')[0];
    const address = isWalkable ? street : pub.address;
    const labelParts = [
      pub.name,
      isFavourite && 'favourite',
      distanceText,
      openingText && openingText.headline + openingText.detail,
      pub.address,
      ...tags.map(tag => tag.label),
    ];

    return (
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(pub)}
        testID="pub-row"
        {...(onRemove &&
          createAccessibilityActions({ Remove: () => onRemove(pub) }))}
      >
        <View style={styles.row}>
          <PubSign pub={pub} />
          <View style={styles.fill}>
            <View style={styles.columns}>
              <View style={styles.fill}>
                <View style={styles.title}>
                  <AppText variant="row" numberOfLines={2} style={styles.name}>
                    {pub.name}
                  </AppText>
                  {isFavourite && hasFavouriteIcon && (
                    <Icon icon={faHeart} size={12} color="danger" />
                  )}
                </View>
                <AppText
                  variant="metadata"
                  color="textMuted"
                  numberOfLines={isWalkable ? 1 : 2}
                >
                  <OpeningStatus pub={pub} />
                  {openingText && address && ' · '}
                  {address ?? (!openingText && KIND_LABELS[pub.kind])}
                </AppText>
              </View>
              {distanceM !== null && (
                <View style={styles.distance}>
                  <AppText weight="semiBold" isTabular>
                    {distanceText}
                  </AppText>
                  {isWalkable && (
                    <AppText variant="metadata" color="textMuted" isTabular>
                      {formatDuration(estimateWalkDurationS(distanceM))}
                    </AppText>
                  )}
                </View>
              )}
            </View>
            <FeatureTags
              tags={tags}
              maxTagCount={MAX_TAG_COUNT}
              style={styles.tags}
            />
          </View>
          {trailing}
        </View>
        {hasDivider && <Divider style={styles.divider} />}
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  distance: { alignItems: 'flex-end' },
  tags: { marginTop: 6 },
  divider: { marginHorizontal: spacing.gutter },
});
