import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RouteMap } from '../../components/map/RouteMap';
import { OsmCredit } from '../../components/OsmCredit';
import { StackScreen } from '../../components/StackScreen';
import { CrawlLoader } from '../../containers/CrawlLoader';
import { CrawlMenuButton } from '../../containers/CrawlMenuButton';
import { StopRow } from '../../containers/StopRow';
import {
  listArrivedStops,
  type CrawlWithPubs,
} from '../../domain/crawls/crawl';
import {
  formatStopOutcome,
  formatWalkedPeriod,
} from '../../domain/crawls/crawlText';
import { sumWalks } from '../../domain/crawls/leg';
import { isPending } from '../../domain/crawls/stops';
import { useLegs } from '../../hooks/useLegs';
import { useOpenPub } from '../../hooks/useOpenPub';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { FinalPubBanner } from './components/FinalPubBanner';
import { SummaryFigures } from './components/SummaryFigures';

interface CrawlSummaryProps {
  crawl: CrawlWithPubs;
}

function CrawlSummary({ crawl }: CrawlSummaryProps) {
  const navigation =
    useNavigation<RootScreenProps<'CrawlSummary'>['navigation']>();
  const isFocused = useIsFocused();
  const openPub = useOpenPub();
  const reachedPubs = useMemo(
    () => listArrivedStops(crawl).map(stop => stop.pub),
    [crawl],
  );
  const walkedLegs = useLegs(reachedPubs);
  const statuses = crawl.stops.map(stop =>
    isPending(stop) ? 'skipped' : stop.status,
  );

  // Undoing the last Arrived or Skip makes the crawl active again.
  useEffect(() => {
    if (isFocused && crawl.state === 'active') {
      navigation.replace('CrawlMode', { crawlId: crawl.id });
    }
  }, [crawl.id, crawl.state, isFocused, navigation]);

  return (
    <StackScreen
      title={crawl.name}
      headerAction={
        <CrawlMenuButton crawl={crawl} onRemoved={navigation.goBack} />
      }
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <ScrollView>
        <RouteMap
          pubs={crawl.stops.map(stop => stop.pub)}
          legs={walkedLegs}
          statuses={statuses}
        />
        <View style={styles.overview}>
          <View>
            <AppText role="heading" variant="pageTitle">
              Crawl finished
            </AppText>
            <AppText color="textMuted">{formatWalkedPeriod(crawl)}</AppText>
          </View>
          <SummaryFigures crawl={crawl} walk={sumWalks(walkedLegs)} />
          <FinalPubBanner crawl={crawl} />
        </View>
        <View style={styles.stops}>
          {crawl.stops.map(stop => (
            <StopRow
              key={stop.id}
              pub={stop.pub}
              stopNumber={stop.position + 1}
              status={statuses[stop.position]}
              outcomeText={formatStopOutcome(crawl, stop)}
              onPress={() => openPub(stop.pub)}
            />
          ))}
        </View>
        <OsmCredit />
      </ScrollView>
    </StackScreen>
  );
}

export function CrawlSummaryScreen({ route }: RootScreenProps<'CrawlSummary'>) {
  return (
    <CrawlLoader
      crawlId={route.params.crawlId}
      renderCrawl={crawl => <CrawlSummary crawl={crawl} />}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.gutter, padding: spacing.gutter },
  stops: { gap: spacing.md, paddingTop: spacing.sm },
});
