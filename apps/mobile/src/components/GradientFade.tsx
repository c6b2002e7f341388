import { useId } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

interface GradientFadeProps {
  edge: 'top' | 'bottom';
  color: ColorName;
  height: DimensionValue;
}

/** Fades whatever lies under it into `color` at one edge of its parent. */
export function GradientFade({ edge, color, height }: GradientFadeProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const opaqueY = edge === 'top' ? 0 : 1;

  return (
    <View aria-hidden style={[styles.fade, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={opaqueY}
            x2={0}
            y2={1 - opaqueY}
          >
            <Stop offset={0} stopColor={colors[color]} />
            <Stop offset={0.55} stopColor={colors[color]} stopOpacity={0.85} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  // The overlap hides the seam that a fractional parent height leaves.
  bottom: { bottom: -1 },
});
