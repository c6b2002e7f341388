import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({
  message,
  action,
  isError = false,
  onDismiss,
}: ToastProps) {
  const { colors, shadows } = useTheme();

  return (
    <Animated.View
      role="status"
      testID="toast"
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, shadows.card, { backgroundColor: colors.toast }]}
    >
      {isError && <Icon icon={faCircleExclamation} color="warning" />}
      <AppText
        variant="small"
        weight="medium"
        color="onFill"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
