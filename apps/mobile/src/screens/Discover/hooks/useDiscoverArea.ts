import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import {
  calculateDistanceM,
  getCoordinate,
  type Coordinate,
} from '../../../domain/geo';
import type { PubArea } from '../../../domain/pubs/nearby';
import { useSettings } from '../../../hooks/useSettings';
import { useAppSelector } from '../../../store/hooks';
import {
  selectDiscover,
  type DiscoverCenter,
} from '../../../store/pubs/discoverSlice';
import { selectFix } from '../../../store/pubs/positionSlice';

const MIN_REFETCH_DISTANCE_M = 75;
const MAX_USER_ORIGIN_DISTANCE_M = 5000;

export interface DiscoverArea {
  center: DiscoverCenter;
  area: PubArea;
  /** Where distances are measured from. */
  origin: Coordinate;
  isOriginUser: boolean;
}

/** Follows `fix` in steps and only while focused, so that GPS drift and Crawl Mode cause no requests. */
function useSettledPosition(fix: Coordinate | null): Coordinate | null {
  const isFocused = useIsFocused();
  const [settled, setSettled] = useState(fix);
  const hasMoved =
    fix && settled
      ? calculateDistanceM(fix, settled) > MIN_REFETCH_DISTANCE_M
      : fix !== settled;
  if (isFocused && hasMoved) {
    setSettled(fix);
  }
  return settled;
}

/** Null until there is a chosen centre, a position or a town. */
export function useDiscoverArea(): DiscoverArea | null {
  const { chosenCenter, chosenRadiusM, includeBars } =
    useAppSelector(selectDiscover);
  const { town, radiusM: defaultRadiusM } = useSettings().settings;
  const fix = useAppSelector(selectFix);
  const position = useSettledPosition(fix);

  const center = useMemo<DiscoverCenter | null>(() => {
    if (chosenCenter) {
      return chosenCenter;
    }
    if (position) {
      return { kind: 'position', ...position };
    }
    return town && { kind: 'place', ...town };
  }, [chosenCenter, position, town]);

  if (center === null) {
    return null;
  }
  const isOriginUser =
    fix !== null &&
    (center.kind === 'position' ||
      (center.kind === 'map' &&
        calculateDistanceM(fix, center) <= MAX_USER_ORIGIN_DISTANCE_M));
  return {
    center,
    area: {
      ...getCoordinate(center),
      radiusM: chosenRadiusM ?? defaultRadiusM,
      includeBars,
    },
    origin: isOriginUser ? fix : center,
    isOriginUser,
  };
}
