import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  formatNextInstruction,
  parseManeuver,
  type Guidance,
} from '../../../domain/crawls/guidance';
import type { Pub } from '../../../domain/pubs/pub';
import { useSettings } from '../../../hooks/useSettings';
import { sizes, spacing } from '../../../theme/metrics';
import { MANEUVER_ICONS } from '../maneuverIcons';
import { DirectionsSheet } from './DirectionsSheet';

interface DirectionsRowProps {
  pub: Pub;
  guidance: Guidance;
}

/** The next instruction, which opens the full list. */
export function DirectionsRow({ pub, guidance }: DirectionsRowProps) {
  const { distanceUnit } = useSettings().settings;
  const [isOpen, setIsOpen] = useState(false);
  const instruction = formatNextInstruction(guidance, distanceUnit);
  const label = instruction ?? 'Get directions';
  const icon = instruction
    ? MANEUVER_ICONS[parseManeuver(instruction)]
    : faDiamondTurnRight;

  return (
    <>
      <Touchable
        accessibilityLabel={`Directions: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <Icon icon={icon} size={18} color="primaryText" />
        <AppText numberOfLines={2} style={styles.instruction}>
          {label}
        </AppText>
        <Icon icon={faChevronUp} size={13} color="textMuted" />
      </Touchable>
      {isOpen && (
        <DirectionsSheet
          pub={pub}
          guidance={guidance}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  instruction: { flex: 1 },
});
