import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { GradientFade } from '../GradientFade';
import { PubSign } from '../PubSign/PubSign';
import {
  buildPath,
  CANVAS_SIZE,
  getJunctionPoint,
  MAIN_ROADS_PATH,
  PARKS_PATH,
  RIVER_PATH,
  SIDE_STREETS_PATH,
  type Junction,
} from './streetPlan';

const DESIGN_WIDTH = 390;
const DESIGN_HEIGHT = 760;
const SIGN_SIZE = 54;
const CENTER = CANVAS_SIZE / 2;

/** The id selects a sign's colour and the name its emblem. */
const SIGNS: { id: string; name: string; junction: Junction }[] = [
  { id: 'a', name: 'Oak', junction: [-3, 1] },
  { id: 'b', name: 'Anchor', junction: [-2, -2] },
  { id: 'h', name: 'Crown', junction: [0, 2] },
  { id: 'd', name: 'Bell', junction: [3, 2] },
  { id: 'c', name: 'Horse', junction: [2, -2] },
];

const ROUTE_PATH = buildPath([
  [-3, 1],
  [-3, 0],
  [-2, 0],
  [-2, -2],
  [0, -2],
  [0, 0],
  [0, 2],
  [3, 2],
  [3, 0],
  [2, 0],
  [2, -2],
]);

interface TownIllustrationProps {
  /** What is drawn between the pub signs. `none` also hides the signs. */
  overlay: 'route' | 'position' | 'none';
  zoom?: number;
}

export function TownIllustration({ overlay, zoom = 1 }: TownIllustrationProps) {
  const { colors, shadows } = useTheme();
  const { width, height } = useWindowDimensions();
  const scale = zoom * Math.min(width / DESIGN_WIDTH, height / DESIGN_HEIGHT);

  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Svg width={CANVAS_SIZE} height={CANVAS_SIZE}>
          <Rect
            width={CANVAS_SIZE}
            height={CANVAS_SIZE}
            fill={colors.mapLand}
          />
          <Path d={PARKS_PATH} fill={colors.mapPark} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path
              d={SIDE_STREETS_PATH}
              stroke={colors.mapStreet}
              strokeWidth={2.5}
            />
            <Path d={RIVER_PATH} stroke={colors.mapWater} strokeWidth={18} />
            <Path
              d={MAIN_ROADS_PATH}
              stroke={colors.mapMainRoad}
              strokeWidth={7}
            />
            {overlay === 'route' && (
              <Path
                d={ROUTE_PATH}
                stroke={colors.primary}
                strokeWidth={5}
                strokeDasharray="1.5 10"
              />
            )}
          </G>
          {overlay === 'position' && (
            <G fill={colors.primary}>
              <Circle cx={CENTER} cy={CENTER} r={160} opacity={0.08} />
              <Circle cx={CENTER} cy={CENTER} r={30} opacity={0.2} />
              <Circle
                cx={CENTER}
                cy={CENTER}
                r={10}
                stroke={colors.onFill}
                strokeWidth={4}
              />
            </G>
          )}
        </Svg>
        {overlay !== 'none' &&
          SIGNS.map((sign, index) => {
            const { x, y } = getJunctionPoint(sign.junction);
            return (
              <Animated.View
                key={sign.id}
                entering={ZoomIn.delay((index * ANIMATION_DURATION_MS) / 2)}
                style={[styles.sign, shadows.card, { left: x, top: y }]}
              >
                <PubSign pub={sign} size={SIGN_SIZE} />
              </Animated.View>
            );
          })}
      </View>
      <GradientFade edge="bottom" color="background" height="18%" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: { position: 'absolute' },
  sign: {
    position: 'absolute',
    margin: -SIGN_SIZE / 2,
    borderRadius: SIGN_SIZE / 4,
  },
});
