import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  actions?: ButtonProps[];
  /** Label of the last button, which calls `onClose`. */
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while mounted. */
export function Dialog({
  title,
  message,
  actions = [],
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps) {
  const { colors } = useTheme();

  return (
    <Overlay accessibilityLabel={title} position="center" onClose={onClose}>
      <View
        style={[
          styles.dialog,
          { backgroundColor: colors.elevated, borderColor: colors.divider },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textMuted">{message}</AppText>
          )}
          {children}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={closeLabel} variant="secondary" onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  content: { gap: spacing.sm, padding: spacing.section },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
