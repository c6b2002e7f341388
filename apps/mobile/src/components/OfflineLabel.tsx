import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineLabel() {
  const { colors } = useTheme();

  return (
    <View
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors.control }]}
    >
      <Icon icon={faCloudArrowDown} size={14} color="textMuted" />
      <AppText
        variant="metadata"
        weight="medium"
        color="textMuted"
        style={styles.text}
      >
        Offline, showing saved results
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  text: { flexShrink: 1 },
});
