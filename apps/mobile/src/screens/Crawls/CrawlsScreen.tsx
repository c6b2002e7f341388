import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { ErrorState } from '../../components/ErrorState';
import { SectionHeader } from '../../components/SectionHeader';
import { TabScreen } from '../../components/TabScreen';
import { sortCrawls } from '../../domain/crawls/lifecycle';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useListCrawlsQuery } from '../../store/crawls/crawlsApi';
import { useSyncNowMutation } from '../../store/sync/syncApi';
import { spacing } from '../../theme/metrics';
import { CrawlCard } from './components/CrawlCard';
import { CrawlListSkeleton } from './components/CrawlListSkeleton';
import { CrawlShortcuts } from './components/CrawlShortcuts';
import { NoCrawls } from './components/NoCrawls';

export function CrawlsScreen() {
  const today = useToday();
  const tabBarHeight = useBottomTabBarHeight();
  const { isSignedIn } = useSession();
  const { data: crawls, isError, refetch } = useListCrawlsQuery();
  const [syncNow] = useSyncNowMutation();
  const refreshProps = usePullToRefresh(() => syncNow().unwrap());
  const sortedCrawls = useMemo(
    () => sortCrawls(crawls ?? [], today),
    [crawls, today],
  );
  const firstFinishedIndex = sortedCrawls.findIndex(
    crawl => crawl.state === 'finished',
  );

  function renderPlaceholder() {
    if (isError) {
      return <ErrorState title="Couldn't load your crawls" onRetry={refetch} />;
    }
    return crawls ? <NoCrawls /> : <CrawlListSkeleton />;
  }

  return (
    <TabScreen title="Crawls">
      <AppList
        data={sortedCrawls}
        keyExtractor={crawl => crawl.id}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {index === firstFinishedIndex && (
              <SectionHeader title="Finished" style={styles.sectionHeader} />
            )}
            <CrawlCard crawl={item} today={today} />
          </View>
        )}
        ListHeaderComponent={<CrawlShortcuts today={today} />}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={
          isSignedIn ? <RefreshControl {...refreshProps} /> : undefined
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingBottom: tabBarHeight + spacing.section,
        }}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  sectionHeader: { marginVertical: spacing.md },
});
