import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faGem } from '@fortawesome/free-solid-svg-icons/faGem';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Area, Coordinate } from '../../../domain/geo';
import type { RankingKind } from '../../../domain/pubs/rankings';
import { useAppSelector } from '../../../store/hooks';
import { selectDiscover } from '../../../store/pubs/discoverSlice';
import { sizes, spacing } from '../../../theme/metrics';
import { useRankings } from '../hooks/useRankings';
import { RankingCarousel } from './RankingCarousel';

const TABS = {
  trending: { title: 'Trending', icon: faArrowTrendUp, color: 'warningText' },
  gems: { title: 'Hidden gems', icon: faGem, color: 'accent' },
  popular: { title: 'Popular', icon: faHeart, color: 'danger' },
} as const;

interface RankingsProps {
  area: Area;
  origin: Coordinate;
}

/** The three carousels share one slot, which keeps the nearest pubs in view. */
export function Rankings({ area, origin }: RankingsProps) {
  const { filters } = useAppSelector(selectDiscover);
  const rankings = useRankings(area, filters);
  const [selectedKind, setSelectedKind] = useState<RankingKind>('trending');
  const selected =
    rankings.find(({ kind }) => kind === selectedKind) ?? rankings[0];

  if (selected === undefined) {
    return null;
  }
  return (
    <View style={styles.section}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {rankings.map(({ kind, scope }) => {
            const { title, icon, color } = TABS[kind];
            const label = scope === 'uk' ? `${title} across the UK` : title;
            const isSelected = kind === selected.kind;
            return (
              <Touchable
                key={kind}
                role="tab"
                accessibilityLabel={label}
                aria-selected={isSelected}
                onPress={() => setSelectedKind(kind)}
                style={styles.tab}
              >
                {isSelected && <Icon icon={icon} size={14} color={color} />}
                <AppText
                  weight={isSelected ? 'semiBold' : 'regular'}
                  color={isSelected ? 'text' : 'textMuted'}
                >
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      <RankingCarousel key={selected.kind} ranking={selected} origin={origin} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.xs },
  tabs: { flexDirection: 'row', gap: 20, paddingHorizontal: spacing.gutter },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
  },
});
