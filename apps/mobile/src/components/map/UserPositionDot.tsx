import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

const HALO_DIAMETER = 44;
const DOT_DIAMETER = 18;

export function UserPositionDot() {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.primary };

  return (
    <View collapsable={false} style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.halo, fill]} />
      <View style={[styles.dot, fill, { borderColor: colors.onFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: HALO_DIAMETER,
    height: HALO_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: HALO_DIAMETER / 2, opacity: 0.18 },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    borderWidth: 3,
  },
});
