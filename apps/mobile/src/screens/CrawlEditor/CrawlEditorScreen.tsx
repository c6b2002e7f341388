import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { OsmCredit } from '../../components/OsmCredit';
import { StackScreen } from '../../components/StackScreen';
import { CrawlLoader } from '../../containers/CrawlLoader';
import { CrawlMenuButton } from '../../containers/CrawlMenuButton';
import { DetachedCrawlNotice } from '../../containers/DetachedCrawlNotice';
import { GroupStatus } from '../../containers/GroupStatus';
import { RouteMap } from '../../containers/RouteMap';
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
import { StopList } from './components/StopList';
import { WalkOverview } from './components/WalkOverview';

interface CrawlEditorProps {
  crawl: CrawlWithPubs;
}

function CrawlEditor({ crawl }: CrawlEditorProps) {
  const navigation = useNavigation();
  const { pubs, legs, visits } = useItinerary(crawl);
  const hasStops = pubs.length > 0;

  return (
    <StackScreen
      title={crawl.name}
      headerAction={
        <CrawlMenuButton crawl={crawl} onRemoved={navigation.goBack} />
      }
      footer={<EditorActions crawl={crawl} />}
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

export function CrawlEditorScreen({ route }: RootScreenProps<'CrawlEditor'>) {
  return (
    <CrawlLoader
      crawlId={route.params.crawlId}
      renderCrawl={crawl => <CrawlEditor crawl={crawl} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingBottom: spacing.sm },
  overview: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
