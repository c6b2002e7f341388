import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  getFeatureFilters,
  type FeatureFilter,
  type PubFilter,
} from '../domain/pubs/filters';
import { hasQuiz, type Pub } from '../domain/pubs/pub';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { FILTER_APPEARANCE, type FilterAppearance } from './filterAppearance';
import { Tag } from './Tag';

const TAG_ORDER: FeatureFilter[] = [
  'beerGarden',
  'quiz',
  'dogFriendly',
  'realAle',
  'food',
  'outdoorSeating',
  'wheelchair',
];

interface FeatureTagsProps {
  tags: FilterAppearance[];
  /** Further tags are summarised as "+2". */
  maxTagCount?: number;
  style?: StyleProp<ViewStyle>;
}

function hasTag(pub: Pub, filter: FeatureFilter): boolean {
  if (filter === 'outdoorSeating') {
    return pub.outdoorSeating && !pub.beerGarden;
  }
  return filter === 'quiz' ? hasQuiz(pub) : pub[filter];
}

/** The tags of `activeFilters` come first, so that a shortened list still shows them. */
export function listFeatureTags(
  pub: Pub,
  activeFilters: readonly PubFilter[] = [],
): FilterAppearance[] {
  const order = new Set([...getFeatureFilters(activeFilters), ...TAG_ORDER]);
  return [...order]
    .filter(filter => hasTag(pub, filter))
    .map(filter =>
      filter === 'quiz' && pub.quizDay
        ? { ...FILTER_APPEARANCE.quiz, label: `Quiz ${pub.quizDay}` }
        : FILTER_APPEARANCE[filter],
    );
}

export function FeatureTags({
  tags,
  maxTagCount = tags.length,
  style,
}: FeatureTagsProps) {
  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={[styles.tags, style]}>
      {tags.slice(0, maxTagCount).map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
      {tags.length > maxTagCount && (
        <AppText variant="caption" weight="medium" color="textMuted">
          +{tags.length - maxTagCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
