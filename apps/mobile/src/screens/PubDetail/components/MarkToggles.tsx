import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MARK_APPEARANCE } from '../../../components/markAppearance';
import { Touchable } from '../../../components/Touchable';
import {
  getToggleChanges,
  MARK_KINDS,
  type MarkKind,
} from '../../../domain/pubs/marks';
import { useIsMarked, useUpdateMark } from '../../../hooks/useMarks';
import { useServices } from '../../../services/ServicesContext';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { TONES } from '../../../theme/tones';

interface MarkTogglesProps {
  pubId: string;
}

function MarkToggle({ pubId, kind }: MarkTogglesProps & { kind: MarkKind }) {
  const { colors } = useTheme();
  const { clock, haptics } = useServices();
  const isMarked = useIsMarked(pubId, kind);
  const updateMark = useUpdateMark();
  const { label, icon, tone } = MARK_APPEARANCE[kind];
  const { foreground, background } = TONES[tone];

  function toggleMark() {
    haptics.playFeedback('selection');
    updateMark(pubId, getToggleChanges(kind, !isMarked, clock.getNow()));
  }

  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={label}
      aria-checked={isMarked}
      onPress={toggleMark}
      style={[
        styles.toggle,
        isMarked
          ? {
              backgroundColor: colors[background],
              borderColor: colors[foreground],
            }
          : { borderColor: colors.border },
      ]}
    >
      <Icon icon={icon} size={19} color={isMarked ? foreground : 'textMuted'} />
      <AppText
        variant="label"
        align="center"
        color={isMarked ? foreground : 'text'}
      >
        {label}
      </AppText>
      {isMarked && (
        <View style={styles.tick}>
          <Icon icon={faCheck} size={10} color={foreground} />
        </View>
      )}
    </Touchable>
  );
}

export function MarkToggles({ pubId }: MarkTogglesProps) {
  return (
    <View style={styles.toggles}>
      {MARK_KINDS.map(kind => (
        <MarkToggle key={kind} pubId={pubId} kind={kind} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.gutter,
    marginBottom: spacing.xs,
  },
  toggle: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  tick: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
