import { Portal } from '@gorhom/portal';
import {
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { ANIMATION_DURATION_MS, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { OverlayContext } from './OverlayProvider';
import { useDismissToast } from './ToastProvider';

interface OverlayProps {
  accessibilityLabel: string;
  position: 'center' | 'bottom';
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer that closes on a backdrop press, Android's back button or VoiceOver's escape. */
export function Overlay({
  accessibilityLabel,
  position,
  onClose,
  children,
}: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { backButton } = useServices();
  const registerOverlay = useContext(OverlayContext);
  const dismissToast = useDismissToast();
  const overlayId = useId();

  useEffect(() => {
    Keyboard.dismiss();
    dismissToast();
    return registerOverlay?.();
  }, [dismissToast, registerOverlay]);

  // Subscribing again would take the back button from an overlay that opened later.
  const handleBackPress = useEffectEvent(onClose);
  useEffect(() => backButton.subscribe(() => handleBackPress()), [backButton]);

  return (
    <Portal>
      <Animated.View
        // The portal host lists overlays without keys, so one would inherit another's state.
        key={overlayId}
        role="dialog"
        aria-modal
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View
            style={[
              styles.layer,
              styles[position],
              { paddingTop: insets.top + spacing.sm },
            ]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.section,
  },
  bottom: { justifyContent: 'flex-end' },
});
