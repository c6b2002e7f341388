import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Coordinate } from '../domain/geo';
import type { Pub } from '../domain/pubs/pub';
import { useOpenPub } from '../hooks/useOpenPub';
import { ANIMATION_DURATION_MS, radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { PubRow } from './PubRow';

interface SelectedPubCardProps {
  pub: Pub;
  origin: Coordinate | null;
}

/** The pub whose marker is selected on the map. */
export function SelectedPubCard({ pub, origin }: SelectedPubCardProps) {
  const { colors, shadows } = useTheme();
  const openPub = useOpenPub();

  return (
    <Animated.View
      aria-live="polite"
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      testID="selected-pub"
      style={[
        styles.card,
        shadows.floating,
        { backgroundColor: colors.elevated, borderColor: colors.primary },
      ]}
    >
      <PubRow pub={pub} origin={origin} onPress={openPub} hasDivider={false} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1.5,
  },
});
