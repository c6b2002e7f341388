import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CrawlProgressBar } from '../../../components/CrawlProgressBar';
import { PubSign } from '../../../components/PubSign/PubSign';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { CrawlMenuButton } from '../../../containers/CrawlMenuButton';
import { DetachedCrawlNotice } from '../../../containers/DetachedCrawlNotice';
import type { CrawlWithPubs } from '../../../domain/crawls/crawl';
import { formatCrawlOverview } from '../../../domain/crawls/crawlText';
import { sumWalks } from '../../../domain/crawls/leg';
import type { UkDate } from '../../../domain/ukTime';
import { useLegs } from '../../../hooks/useLegs';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../theme/metrics';

const MAX_SIGN_COUNT = 5;

const STATE_STYLES = {
  draft: {
    label: 'Draft',
    tone: 'neutral',
    edgeColor: 'textMuted',
    routeName: 'CrawlEditor',
  },
  shared: {
    label: 'Shared',
    tone: 'primary',
    edgeColor: 'primaryText',
    routeName: 'CrawlEditor',
  },
  active: {
    label: 'Active',
    tone: 'success',
    edgeColor: 'successText',
    routeName: 'CrawlMode',
  },
  finished: {
    label: 'Finished',
    tone: 'accent',
    edgeColor: 'accent',
    routeName: 'CrawlSummary',
  },
} as const;

interface CrawlCardProps {
  crawl: CrawlWithPubs;
  today: UkDate;
}

export const CrawlCard = memo(({ crawl, today }: CrawlCardProps) => {
  const navigation = useNavigation();
  const { distanceUnit } = useSettings().settings;
  const pubs = useMemo(() => crawl.stops.map(stop => stop.pub), [crawl.stops]);
  const legs = useLegs(pubs, { shouldDownload: false });
  const overview = formatCrawlOverview(
    crawl,
    sumWalks(legs),
    today,
    distanceUnit,
  );
  const { label, tone, edgeColor, routeName } = STATE_STYLES[crawl.state];
  // The count of the remaining stops takes the last position.
  const signCount =
    pubs.length > MAX_SIGN_COUNT ? MAX_SIGN_COUNT - 1 : pubs.length;

  return (
    <Card edgeColor={edgeColor} style={styles.card}>
      <Touchable
        accessibilityLabel={`${crawl.name}, ${label}, ${overview}`}
        onPress={() => navigation.navigate(routeName, { crawlId: crawl.id })}
        style={styles.content}
      >
        <View style={styles.titles}>
          <AppText variant="row" numberOfLines={2} style={styles.name}>
            {crawl.name}
          </AppText>
          <AppText variant="metadata" color="textMuted">
            {overview}
          </AppText>
        </View>
        <View style={styles.footer}>
          <View style={styles.signs}>
            {pubs.slice(0, signCount).map(pub => (
              <PubSign key={pub.id} pub={pub} size={32} />
            ))}
            {pubs.length > signCount && (
              <AppText variant="label" color="textMuted">
                +{pubs.length - signCount}
              </AppText>
            )}
            {pubs.length === 0 && (
              <AppText variant="label" color="primaryText">
                Add your first stop
              </AppText>
            )}
          </View>
          <View>
            <Tag label={label} tone={tone} />
          </View>
        </View>
        {crawl.state === 'active' && <CrawlProgressBar crawl={crawl} />}
      </Touchable>
      <CrawlMenuButton crawl={crawl} style={styles.menuButton} />
      {crawl.isDetached && (
        <DetachedCrawlNotice crawl={crawl} style={styles.notice} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: 10, padding: spacing.gutter },
  titles: { gap: 2 },
  name: { marginRight: spacing.section },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  signs: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 5,
  },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
