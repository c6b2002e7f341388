import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  findStop,
  type CrawlWithPubs,
  type StopWithPub,
} from '../../../domain/crawls/crawl';
import type { Guidance } from '../../../domain/crawls/guidance';
import {
  checkVisitOpening,
  isClosedDuringVisit,
  type Visit,
} from '../../../domain/crawls/schedule';
import { ANIMATION_DURATION_MS, radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { ClosingWarning } from './ClosingWarning';
import { Destination } from './Destination';
import { DirectionsRow } from './DirectionsRow';
import { PresentPub } from './PresentPub';
import { ProgressButtons } from './ProgressButtons';

interface StopPanelProps {
  crawl: CrawlWithPubs;
  stop: StopWithPub;
  visit?: Visit | null;
  guidance: Guidance;
  isAtStop: boolean;
}

export function StopPanel({
  crawl,
  stop,
  visit,
  guidance,
  isAtStop,
}: StopPanelProps) {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const presentStop = findStop(crawl, crawl.presentStopId);
  const opening = checkVisitOpening(stop.pub, visit);
  const hasWarning = isClosedDuringVisit(opening);

  return (
    <View
      style={[
        styles.panel,
        shadows.card,
        {
          backgroundColor: colors.elevated,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <ScrollView alwaysBounceVertical={false}>
        <Animated.View
          key={stop.id}
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          style={styles.details}
        >
          {presentStop && (
            <PresentPub stop={presentStop} showsQuestion={!hasWarning} />
          )}
          <Destination
            pub={stop.pub}
            walk={guidance.walk}
            isAtStop={isAtStop}
            isUpNext={presentStop !== undefined}
            showsOpeningStatus={!hasWarning}
          />
          {visit && hasWarning && (
            <ClosingWarning
              crawl={crawl}
              stopId={stop.id}
              arrival={visit.arrival}
              opening={opening}
            />
          )}
          {!presentStop && !isAtStop && (
            <DirectionsRow pub={stop.pub} guidance={guidance} />
          )}
        </Animated.View>
      </ScrollView>
      <ProgressButtons crawl={crawl} stop={stop} isAtStop={isAtStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.glass,
    borderTopRightRadius: radii.glass,
  },
  details: { gap: spacing.md },
});
