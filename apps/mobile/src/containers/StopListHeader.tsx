import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SectionHeader } from '../components/SectionHeader';
import { formatTotalWalk } from '../domain/crawls/crawlText';
import { sumWalks, type Leg } from '../domain/crawls/leg';
import { formatCount } from '../domain/formatting';
import { useSettings } from '../hooks/useSettings';

interface StopListHeaderProps {
  stopCount: number;
  legs: readonly Leg[];
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The number of stops, above the total walk between them. */
export function StopListHeader({
  stopCount,
  legs,
  ...headerProps
}: StopListHeaderProps) {
  const { distanceUnit } = useSettings().settings;

  return (
    <SectionHeader
      {...headerProps}
      title={formatCount(stopCount, 'stop')}
      subtitle={
        legs.length > 0
          ? formatTotalWalk(sumWalks(legs), distanceUnit)
          : undefined
      }
    />
  );
}
