import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS, radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { SheetHandle } from './SheetHandle';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content. Open while mounted. */
export function Sheet({
  title,
  subtitle,
  footer,
  onClose,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragDistance.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .onUpdate(event => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        dragDistance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      }
    });

  return (
    <Overlay accessibilityLabel={title} position="bottom" onClose={onClose}>
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        style={styles.container}
      >
        <Animated.View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.elevated,
              paddingBottom: Math.max(insets.bottom, spacing.gutter),
            },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <SheetHandle />
              <AppText
                role="heading"
                variant="title"
                align="center"
                numberOfLines={2}
              >
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="small" color="textMuted" align="center">
                  {subtitle}
                </AppText>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.glass,
    borderTopRightRadius: radii.glass,
  },
  header: {
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  content: { paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
