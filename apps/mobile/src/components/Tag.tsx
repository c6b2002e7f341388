import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { type Tone, TONES } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconDefinition;
}

export function Tag({ label, tone, icon }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={11} color={foreground} />}
      <AppText
        variant="caption"
        weight="medium"
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
