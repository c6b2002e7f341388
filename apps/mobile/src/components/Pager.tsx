import { faAngleLeft } from '@fortawesome/free-solid-svg-icons/faAngleLeft';
import { faAngleRight } from '@fortawesome/free-solid-svg-icons/faAngleRight';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PagerProps {
  label: string;
  /** Completes the button labels "Earlier …" and "Later …". */
  pageName: string;
  hasEarlier: boolean;
  hasLater: boolean;
  /** Receives -1 for the earlier page and 1 for the later one. */
  onStep: (step: -1 | 1) => void;
}

/** The bottom row of a card whose content is paged through time. */
export function Pager({
  label,
  pageName,
  hasEarlier,
  hasLater,
  onStep,
}: PagerProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderTopColor: colors.divider }]}>
      <IconButton
        icon={faAngleLeft}
        color={hasEarlier ? 'primaryText' : 'textMuted'}
        accessibilityLabel={`Earlier ${pageName}`}
        isDisabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      <AppText
        variant="metadata"
        color="textMuted"
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      <IconButton
        icon={faAngleRight}
        color={hasLater ? 'primaryText' : 'textMuted'}
        accessibilityLabel={`Later ${pageName}`}
        isDisabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    marginHorizontal: -spacing.gutter,
    marginBottom: -spacing.gutter,
    borderTopWidth: 1,
  },
  label: { flex: 1 },
});
