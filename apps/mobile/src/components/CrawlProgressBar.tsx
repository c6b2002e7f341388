import { listStopStatuses, type Crawl } from '../domain/crawls/crawl';
import { formatReachedStops } from '../domain/crawls/crawlText';
import { SegmentedProgress } from './SegmentedProgress';

const SEGMENT_COLORS = {
  arrived: 'success',
  current: 'primary',
  skipped: 'mapUpcomingRoute',
  pending: 'border',
} as const;

interface CrawlProgressBarProps {
  crawl: Crawl;
}

export function CrawlProgressBar({ crawl }: CrawlProgressBarProps) {
  return (
    <SegmentedProgress
      segmentColors={listStopStatuses(crawl).map(
        status => SEGMENT_COLORS[status],
      )}
      accessibilityLabel={formatReachedStops(crawl)}
    />
  );
}
