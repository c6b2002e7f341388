import type BottomSheet from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';
import { SEARCH_HEADER_HEIGHT } from '../components/SearchHeader';

export const SHEET_INDEX = { lowered: 0, half: 1, full: 2 };

const LIST_HEADER_HEIGHT = 80;

/** The half-raised sheet's share of the space between the chips and the tab bar. */
const HALF_HEIGHT_FRACTION = 0.6;

/** The geometry and position of Discover's sheet. */
export function useListSheet() {
  const { backButton } = useServices();
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const ref = useRef<BottomSheet>(null);
  const [index, setIndex] = useState(SHEET_INDEX.half);

  const headerHeight = insets.top + SEARCH_HEADER_HEIGHT;
  const fullHeight = height - headerHeight - spacing.xs;
  const halfHeight =
    tabBarHeight +
    Math.round((fullHeight - tabBarHeight) * HALF_HEIGHT_FRACTION);
  const loweredHeight = tabBarHeight + LIST_HEADER_HEIGHT;
  const snapPoints = useMemo(
    () => [loweredHeight, halfHeight, fullHeight],
    [loweredHeight, halfHeight, fullHeight],
  );
  const top = useSharedValue(height - halfHeight);

  const snapToHalf = useCallback(
    () => ref.current?.snapToIndex(SHEET_INDEX.half),
    [],
  );
  useFocusEffect(
    useCallback(
      () =>
        index === SHEET_INDEX.full
          ? backButton.subscribe(snapToHalf)
          : undefined,
      [backButton, index, snapToHalf],
    ),
  );

  return {
    ref,
    snapPoints,
    top,
    halfTop: height - halfHeight,
    mapPadding: {
      top: headerHeight,
      bottom: index === SHEET_INDEX.lowered ? loweredHeight : halfHeight,
    },
    setIndex,
    snapToHalf,
  };
}
