import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { FeatureQuestion } from '../../../containers/FeatureQuestion';
import type { StopWithPub } from '../../../domain/crawls/crawl';
import { REPORTABLE_FEATURES } from '../../../domain/pubs/reports';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface PresentPubProps {
  stop: StopWithPub;
  showsQuestion: boolean;
}

/** The pub that the user is in, with one question about it that nobody has answered. */
export function PresentPub({ stop, showsQuestion }: PresentPubProps) {
  const { colors } = useTheme();
  const { pub } = stop;
  // Chosen once, so that the question stays on screen after its answer makes the feature known.
  const [feature] = useState(() =>
    REPORTABLE_FEATURES.find(candidate =>
      pub.unknownFeatures.includes(candidate),
    ),
  );

  return (
    <View style={[styles.card, { backgroundColor: colors.successTint }]}>
      <View aria-live="polite" style={styles.row}>
        <Icon icon={faCircleCheck} color="successText" />
        <View style={styles.text}>
          <AppText weight="semiBold" numberOfLines={1}>
            You're at {pub.name}
          </AppText>
          <AppText variant="metadata" color="textMuted">
            Tap Next when you leave
          </AppText>
        </View>
      </View>
      {showsQuestion && feature && (
        <>
          <Divider />
          <FeatureQuestion pub={pub} feature={feature} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
