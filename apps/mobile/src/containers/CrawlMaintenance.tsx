import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import type { CrawlWithPubs } from '../domain/crawls/crawl';
import { isUpcoming } from '../domain/crawls/lifecycle';
import { isIdle } from '../domain/crawls/progress';
import { getCoordinate } from '../domain/geo';
import { getUkDate } from '../domain/ukTime';
import { useIsOnline } from '../hooks/useIsOnline';
import { useNow } from '../hooks/useNow';
import { baseApi } from '../store/baseApi';
import {
  useChangeCrawlMutation,
  useListCrawlsQuery,
} from '../store/crawls/crawlsApi';
import {
  FAILED_DOWNLOAD_TAG,
  useDownloadLegsQuery,
  useDownloadSurroundingsQuery,
} from '../store/crawls/routesApi';
import { useAppDispatch } from '../store/hooks';

interface UpcomingCrawlMaintenanceProps {
  crawl: CrawlWithPubs;
}

function UpcomingCrawlMaintenance({ crawl }: UpcomingCrawlMaintenanceProps) {
  const isOnline = useIsOnline();
  const hasTimedOut = isIdle(crawl, useNow());
  const [changeCrawl] = useChangeCrawlMutation();
  const waypoints = isOnline
    ? crawl.stops.map(stop => getCoordinate(stop.pub))
    : skipToken;
  useDownloadLegsQuery(waypoints);
  useDownloadSurroundingsQuery(waypoints);

  useEffect(() => {
    if (hasTimedOut) {
      changeCrawl({ crawlId: crawl.id, action: { type: 'finishIfIdle' } });
    }
  }, [changeCrawl, crawl.id, hasTimedOut]);

  return null;
}

/** Whichever screen is open, saves what upcoming crawls need offline and finishes an idle one. */
export function CrawlMaintenance() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { data: crawls = [] } = useListCrawlsQuery();

  // A weak signal looks online throughout, so there is no reconnection to wait for.
  useEffect(() => {
    dispatch(baseApi.util.invalidateTags([FAILED_DOWNLOAD_TAG]));
  }, [dispatch, now]);

  return crawls
    .filter(crawl => isUpcoming(crawl, getUkDate(now)))
    .map(crawl => <UpcomingCrawlMaintenance key={crawl.id} crawl={crawl} />);
}
