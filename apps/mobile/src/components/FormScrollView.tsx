import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';

/** A field reports its container on focus, and null on blur. */
export const FieldFocusContext = createContext<
  ((field: View | null) => void) | null
>(null);

interface FormScrollViewProps {
  children: ReactNode;
}

/** Keeps the focused field and its error visible when the keyboard shrinks the viewport. */
export function FormScrollView({ children }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);

  const setFocusedField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
  }, []);

  function centerFocusedField(viewportHeight: number) {
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top - (viewportHeight - height) / 2);
        scrollViewRef.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => centerFocusedField(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldFocusContext value={setFocusedField}>
          {children}
        </FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.section,
  },
});
