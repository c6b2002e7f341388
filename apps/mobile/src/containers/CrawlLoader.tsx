import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { SkeletonList } from '../components/SkeletonList';
import { StackScreen } from '../components/StackScreen';
import type { CrawlWithPubs } from '../domain/crawls/crawl';
import { useLiveCrawl } from '../hooks/useLiveCrawl';
import { useGetCrawlQuery } from '../store/crawls/crawlsApi';

interface CrawlLoaderProps {
  crawlId: string;
  renderCrawl: (crawl: CrawlWithPubs) => ReactNode;
}

/** Loads a screen's crawl, keeps a shared one live, and stands in while there is none. */
export function CrawlLoader({ crawlId, renderCrawl }: CrawlLoaderProps) {
  const navigation = useNavigation();
  const { currentData: crawl, isError, refetch } = useGetCrawlQuery(crawlId);
  useLiveCrawl(crawl?.state === 'finished' ? null : crawl);

  if (crawl) {
    return renderCrawl(crawl);
  }
  return (
    <StackScreen title="Crawl">
      {isError && (
        <ErrorState title="Couldn't open this crawl" onRetry={refetch} />
      )}
      {!isError && crawl === undefined && <SkeletonList />}
      {!isError && crawl === null && (
        <EmptyState
          icon={faRoute}
          tone="neutral"
          title="This crawl has gone"
          hint="It's no longer in your list."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </StackScreen>
  );
}
