import { useMemo } from 'react';

import type { CrawlWithPubs } from '../domain/crawls/crawl';
import type { Walk } from '../domain/crawls/leg';
import { calculateSchedule } from '../domain/crawls/schedule';
import { useLegs } from './useLegs';
import { useNow } from './useNow';

/** A crawl's pubs and expected visits by position; `legs[index]` leaves `pubs[index]`. */
export function useItinerary(crawl: CrawlWithPubs, remainingWalk?: Walk) {
  const now = useNow();
  const pubs = useMemo(() => crawl.stops.map(stop => stop.pub), [crawl.stops]);
  const legs = useLegs(pubs);
  const visits = useMemo(
    () => calculateSchedule(crawl, legs, now, remainingWalk),
    [crawl, legs, now, remainingWalk],
  );
  return { pubs, legs, visits };
}
