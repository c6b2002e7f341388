import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeContext';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: DividerProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.divider, { backgroundColor: colors.divider }, style]}
    />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
