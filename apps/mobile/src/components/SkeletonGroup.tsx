import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface SkeletonGroupProps {
  accessibilityLabel?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Screen readers announce the skeletons inside as one progress indicator. */
export function SkeletonGroup({
  accessibilityLabel = 'Loading',
  style,
  children,
}: SkeletonGroupProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={style}
    >
      {children}
    </View>
  );
}
