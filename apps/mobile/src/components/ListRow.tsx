import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  hint?: string;
  icon?: IconDefinition;
  value?: string;
  /** Replaces the chevron that a pressable row without a `value` shows. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  hasDivider?: boolean;
}

export function ListRow({
  label,
  hint,
  icon,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasDivider = false,
}: ListRowProps) {
  const { colors } = useTheme();
  const hasChevron = onPress && value === undefined && trailing === undefined;
  const rowStyle = [
    styles.row,
    hasDivider && [styles.divided, { borderBottomColor: colors.divider }],
  ];
  const content = (
    <>
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'dangerText' : 'textMuted'} />
      )}
      <View style={styles.labels}>
        <AppText color={isDestructive ? 'dangerText' : 'text'}>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="metadata" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          weight="medium"
          align="right"
          color={onPress ? 'primaryText' : 'textMuted'}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={faChevronRight} size={12} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={[label, value, hint].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  divided: { minHeight: sizes.button, borderBottomWidth: 1 },
  labels: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '55%' },
});
