import type { ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({ label, error, style, ref, children }: FieldProps) {
  useAnnouncement(error);

  return (
    <View ref={ref} collapsable={false} style={[fieldStyles.field, style]}>
      <AppText variant="small" weight="medium">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="metadata" color="dangerText">
          {error}
        </AppText>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
