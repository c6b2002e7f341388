import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CrawlPreview } from '../../../api/schemas';
import { AppText } from '../../../components/AppText';
import { OsmCredit } from '../../../components/OsmCredit';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackScreen } from '../../../components/StackScreen';
import { Tag } from '../../../components/Tag';
import { RouteMap } from '../../../containers/RouteMap';
import { StopRow } from '../../../containers/StopRow';
import { formatTotalWalk } from '../../../domain/crawls/crawlText';
import { sumWalks } from '../../../domain/crawls/leg';
import { listPlannedVisits } from '../../../domain/crawls/schedule';
import { formatCount } from '../../../domain/formatting';
import { formatRelativeDate } from '../../../domain/ukTime';
import { useLegs } from '../../../hooks/useLegs';
import { useSettings } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/metrics';
import { JoinButton } from './JoinButton';

interface PreviewStepProps {
  preview: CrawlPreview;
}

export function PreviewStep({ preview }: PreviewStepProps) {
  const { name, date, startTime, stops, memberCount, shareCode } = preview;
  const { distanceUnit } = useSettings().settings;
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
          <SectionHeader
            title={formatCount(pubs.length, 'stop')}
            subtitle={formatTotalWalk(sumWalks(legs), distanceUnit)}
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
