import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { MIN_STOP_COUNT } from '../../../domain/crawls/crawl';
import { formatDistance } from '../../../domain/formatting';
import { getWiderRadiusM } from '../../../domain/pubs/nearby';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../theme/metrics';
import type { PlanOptions } from '../hooks/useGeneratedCrawl';

/** Pubs further apart than this make no walkable crawl. */
const MAX_RADIUS_M = 5000;

function getRecoveryAction({
  filters,
  radiusM,
}: PlanOptions): { label: string; changes: Partial<PlanOptions> } | undefined {
  const widerRadiusM = getWiderRadiusM(radiusM);
  if (widerRadiusM !== null && widerRadiusM <= MAX_RADIUS_M) {
    return { label: 'Look further', changes: { radiusM: widerRadiusM } };
  }
  return filters.length > 0
    ? { label: 'Clear filters', changes: { filters: [] } }
    : undefined;
}

interface TooFewPubsProps {
  pubCount: number;
  options: PlanOptions;
  onChange: (changes: Partial<PlanOptions>) => void;
}

export function TooFewPubs({ pubCount, options, onChange }: TooFewPubsProps) {
  const { distanceUnit } = useSettings().settings;
  const radiusText = formatDistance(options.radiusM, distanceUnit);
  const recoveryAction = getRecoveryAction(options);
  const action = recoveryAction && {
    label: recoveryAction.label,
    onPress: () => onChange(recoveryAction.changes),
  };

  if (pubCount < MIN_STOP_COUNT) {
    return (
      <EmptyState
        icon={faWandMagicSparkles}
        tone="accent"
        title="Too few pubs match"
        hint={`We looked within ${radiusText} and left out any that will be shut. Try another start, time or filter.`}
        action={action}
      />
    );
  }
  return (
    <Banner
      icon={faCircleInfo}
      tone="warning"
      message={`Only ${pubCount} pubs match at that time within ${radiusText}.`}
      action={action}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
