import { skipToken } from '@reduxjs/toolkit/query/react';

import type { Crawl } from '../domain/crawls/crawl';
import { selectIsInForeground } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import { useWatchCrawlQuery } from '../store/sync/sharingApi';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

/** Keeps the stored copy of a shared crawl up to date while the caller is mounted. */
export function useLiveCrawl(
  crawl: Pick<Crawl, 'id' | 'shareCode'> | null | undefined,
): void {
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useAppSelector(selectIsInForeground);
  const canConnect = isSignedIn && isOnline && isInForeground;
  useWatchCrawlQuery(canConnect && crawl?.shareCode ? crawl.id : skipToken);
}
