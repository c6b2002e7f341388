import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

export function SheetHandle() {
  const { colors } = useTheme();

  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
