import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { Toast, type ToastOptions } from './Toast';

const MESSAGE_TIMEOUT_MS = 3500;
const ACTION_TIMEOUT_MS = 7000;

interface ToastContextValue {
  showToast: (toast: ToastOptions) => void;
  dismissToast: () => void;
  /** Returns the function that unregisters the offset. */
  registerOffset: (height: number) => () => void;
}

const ToastContext = createContext<ToastContextValue | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [offsets, setOffsets] = useState<{ height: number }[]>([]);
  const bottomOffset = Math.max(
    insets.bottom,
    ...offsets.map(offset => offset.height),
  );

  const contextValue = useMemo<ToastContextValue>(
    () => ({
      showToast: setToast,
      dismissToast: () => setToast(null),
      registerOffset: height => {
        const offset = { height };
        setOffsets(current => [...current, offset]);
        return () =>
          setOffsets(current => current.filter(other => other !== offset));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs =
      toast.action || toast.isError ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={contextValue}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        <View style={[styles.slot, { paddingBottom: bottomOffset }]}>
          {toast && <Toast {...toast} onDismiss={contextValue.dismissToast} />}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function useToastContext() {
  const context = useContext(ToastContext);
  if (!context) {
    throw new Error('ToastContext is null: render inside ToastProvider');
  }
  return context;
}

/** Returns a stable `showToast`. A new toast replaces the visible one. */
export function useToast() {
  return useToastContext().showToast;
}

export function useDismissToast() {
  return useToastContext().dismissToast;
}

/** Keeps toasts above the bottom `height` points while the calling screen is focused. */
export function useToastOffset(height: number) {
  const { registerOffset } = useToastContext();
  useFocusEffect(
    useCallback(() => registerOffset(height), [registerOffset, height]),
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slot: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
