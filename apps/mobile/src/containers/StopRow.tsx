import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { NumberBadge } from '../components/NumberBadge';
import { PubSign } from '../components/PubSign/PubSign';
import { Touchable, type TouchableProps } from '../components/Touchable';
import type { StopStatus } from '../domain/crawls/crawl';
import type { Leg } from '../domain/crawls/leg';
import {
  checkVisitOpening,
  describeVisitOpening,
  isClosedDuringVisit,
  type Visit,
} from '../domain/crawls/schedule';
import type { Pub } from '../domain/pubs/pub';
import { formatUkTime } from '../domain/ukTime';
import { sizes, spacing } from '../theme/metrics';
import { LegRow } from './LegRow';

const BADGES = {
  pending: { fillColor: 'primaryFill' },
  arrived: { fillColor: 'successFill', icon: faCheck },
  skipped: { fillColor: 'mapUpcomingRoute', icon: faMinus },
} as const;

interface StopRowProps extends Pick<
  TouchableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  pub: Pub;
  stopNumber: number;
  visit?: Visit | null;
  status?: StopStatus;
  /** Shown instead of the expected arrival time. */
  outcomeText?: string;
  nextLeg?: Leg;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function StopRow({
  pub,
  stopNumber,
  visit,
  status = 'pending',
  outcomeText,
  nextLeg,
  trailing,
  onPress,
  ...touchableProps
}: StopRowProps) {
  const opening = checkVisitOpening(pub, visit);
  const openingText = describeVisitOpening(opening);
  const detailText =
    outcomeText ?? (visit ? formatUkTime(visit.arrival) : pub.address);
  const content = (
    <>
      <NumberBadge value={stopNumber} {...BADGES[status]} />
      <PubSign pub={pub} size={40} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {pub.name}
        </AppText>
        {(detailText ?? openingText) !== null && (
          <AppText
            variant="metadata"
            color="textMuted"
            numberOfLines={openingText ? 2 : 1}
          >
            {detailText}
            {detailText && openingText && ' · '}
            {isClosedDuringVisit(opening) ? (
              <AppText variant="label" color="warningText">
                {openingText}
              </AppText>
            ) : (
              openingText
            )}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            {...touchableProps}
            accessibilityLabel={[
              `Stop ${stopNumber}`,
              pub.name,
              detailText,
              openingText,
            ]
              .filter(Boolean)
              .join(', ')}
            onPress={onPress}
            style={styles.stop}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.stop}>{content}</View>
        )}
        {trailing}
      </View>
      {nextLeg && <LegRow leg={nextLeg} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  stop: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
});
