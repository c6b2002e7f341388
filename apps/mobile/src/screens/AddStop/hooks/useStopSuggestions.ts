import type { CrawlWithPubs, StopWithPub } from '../../../domain/crawls/crawl';
import { createVisit } from '../../../domain/crawls/schedule';
import { selectSuggestions } from '../../../domain/crawls/suggestions';
import { getSurroundingArea } from '../../../domain/pubs/nearby';
import { useDistanceOrigin } from '../../../hooks/useDistanceOrigin';
import { useItinerary } from '../../../hooks/useItinerary';
import { useNearbyPubs } from '../../../hooks/useNearbyPubs';
import { useSavedPubs } from '../../../hooks/useSavedPubs';

/** Pubs near the last stop, or near the one being replaced, that are not shut at its time. */
export function useStopSuggestions(
  crawl: CrawlWithPubs,
  replacedStop: StopWithPub | undefined,
) {
  const { origin: userOrigin, townName } = useDistanceOrigin();
  const { visits } = useItinerary(crawl);
  const referencePub = (replacedStop ?? crawl.stops.at(-1))?.pub;
  const origin = referencePub ?? userOrigin;
  const savedPubs = useSavedPubs(origin);
  const nearby = useNearbyPubs(origin && getSurroundingArea(origin));

  const lastVisit = visits.at(-1);
  const visit = replacedStop
    ? visits[replacedStop.position]
    : lastVisit && createVisit(lastVisit.departure, crawl.minutesPerStop);
  const savedSuggestions = selectSuggestions(savedPubs, crawl, visit);
  const nearbySuggestions = selectSuggestions(nearby.pubs, crawl, visit);
  const sections = [
    {
      title: `Near ${referencePub?.name ?? townName ?? 'you'}`,
      pubs: nearbySuggestions,
    },
    {
      title: 'Your saved pubs',
      pubs: savedSuggestions.filter(
        pub => !nearbySuggestions.some(other => other.id === pub.id),
      ),
    },
  ];

  return {
    origin,
    sections: sections.filter(section => section.pubs.length > 0),
    isLoading: nearby.status === 'loading',
  };
}
