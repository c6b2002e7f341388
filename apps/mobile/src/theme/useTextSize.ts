import { useWindowDimensions } from 'react-native';

import { maxFontScale } from './typography';

/** The multiplier that the system applies to `AppText`, for layouts that must grow with it. */
export function useTextSize() {
  const { fontScale } = useWindowDimensions();
  return {
    fontScale: Math.min(fontScale, maxFontScale.default),
    isLargeText: fontScale >= maxFontScale.compact,
  };
}
