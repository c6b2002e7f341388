import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteMap } from '../../components/map/RouteMap';
import { OsmCredit } from '../../components/OsmCredit';
import { StackScreen } from '../../components/StackScreen';
import { CrawlLoader } from '../../containers/CrawlLoader';
import { CrawlMenuButton } from '../../containers/CrawlMenuButton';
import { DetachedCrawlNotice } from '../../containers/DetachedCrawlNotice';
import { GroupStatus } from '../../containers/GroupStatus';
import {
  listStopStatuses,
  type CrawlWithPubs,
} from '../../domain/crawls/crawl';
import { useItinerary } from '../../hooks/useItinerary';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { AddStopPrompt } from './components/AddStopPrompt';
import { EditorActions } from './components/EditorActions';
import { ScheduleChips } from './components/ScheduleChips';
import { ShareCrawlSheet } from './components/ShareCrawlSheet';
import { StopList } from './components/StopList';
import { WalkOverview } from './components/WalkOverview';

interface CrawlEditorProps {
  crawl: CrawlWithPubs;
  onShare: () => void;
}

function CrawlEditor({ crawl, onShare }: CrawlEditorProps) {
  const navigation =
    useNavigation<RootScreenProps<'CrawlEditor'>['navigation']>();
  const { pubs, legs, visits } = useItinerary(crawl);
  const hasStops = pubs.length > 0;

  return (
    <StackScreen
      title={crawl.name}
      headerAction={
        <CrawlMenuButton crawl={crawl} onRemoved={navigation.popToTop} />
      }
      footer={<EditorActions crawl={crawl} onShare={onShare} />}
    >
      <StopList
        crawl={crawl}
        legs={legs}
        visits={visits}
        header={
          <View style={styles.header}>
            {hasStops && (
              <RouteMap
                pubs={pubs}
                legs={legs}
                statuses={listStopStatuses(crawl)}
              />
            )}
            <ScheduleChips crawl={crawl} />
            <View style={styles.overview}>
              {crawl.isDetached && <DetachedCrawlNotice crawl={crawl} />}
              {crawl.shareCode !== null && <GroupStatus crawl={crawl} />}
              {hasStops && (
                <WalkOverview crawl={crawl} legs={legs} visits={visits} />
              )}
            </View>
          </View>
        }
        footer={
          <>
            <AddStopPrompt crawl={crawl} />
            {hasStops && <OsmCredit />}
          </>
        }
      />
    </StackScreen>
  );
}

export function CrawlEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CrawlEditor'>) {
  // Held above the loader, so that the sheet stays open when sharing changes the crawl's id.
  const [isSharing, setIsSharing] = useState(false);
  const setCrawlId = useCallback(
    (crawlId: string) => navigation.setParams({ crawlId }),
    [navigation],
  );

  return (
    <CrawlLoader
      crawlId={route.params.crawlId}
      renderCrawl={crawl => (
        <>
          <CrawlEditor crawl={crawl} onShare={() => setIsSharing(true)} />
          {isSharing && (
            <ShareCrawlSheet
              crawl={crawl}
              onShared={setCrawlId}
              onClose={() => setIsSharing(false)}
            />
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingBottom: spacing.sm },
  overview: { gap: 10, paddingHorizontal: spacing.gutter },
});
