import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CrawlPreview } from '../../../api/schemas';
import { AppText } from '../../../components/AppText';
import { RouteMap } from '../../../components/map/RouteMap';
import { OsmCredit } from '../../../components/OsmCredit';
import { StackScreen } from '../../../components/StackScreen';
import { Tag } from '../../../components/Tag';
import { StopListHeader } from '../../../containers/StopListHeader';
import { StopRow } from '../../../containers/StopRow';
import { listPlannedVisits } from '../../../domain/crawls/schedule';
import { formatRelativeDate } from '../../../domain/ukTime';
import { useLegs } from '../../../hooks/useLegs';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/metrics';
import { JoinButton } from './JoinButton';

interface PreviewStepProps {
  preview: CrawlPreview;
}

export function PreviewStep({ preview }: PreviewStepProps) {
  const { name, date, startTime, stops, memberCount, shareCode } = preview;
  const dateText = formatRelativeDate(date, 'long', useToday());
  const pubs = useMemo(() => stops.map(stop => stop.pub), [stops]);
  const legs = useLegs(pubs);
  const visits = listPlannedVisits(preview, legs);

  return (
    <StackScreen
      title="You're invited"
      footer={<JoinButton shareCode={shareCode} />}
    >
      <ScrollView tabIndex={0}>
        <RouteMap pubs={pubs} legs={legs} />
        <View style={styles.overview}>
          <AppText role="heading" variant="pageTitle">
            {name}
          </AppText>
          <View style={styles.details}>
            <AppText color="textMuted">
              {startTime === null ? dateText : `${dateText}, from ${startTime}`}
            </AppText>
            <Tag
              icon={faUserGroup}
              tone="primary"
              label={`${memberCount} going`}
            />
          </View>
          <StopListHeader
            stopCount={pubs.length}
            legs={legs}
            style={styles.stopsHeader}
          />
        </View>
        {pubs.map((pub, index) => (
          <StopRow
            key={pub.id}
            pub={pub}
            stopNumber={index + 1}
            visit={visits[index]}
            nextLeg={legs[index]}
          />
        ))}
        <OsmCredit />
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.xs, padding: spacing.gutter },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stopsHeader: { marginTop: spacing.md },
});
