import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';

import { Banner } from '../../../components/Banner';
import { Tag } from '../../../components/Tag';
import { TextButton } from '../../../components/TextButton';
import { StopListHeader } from '../../../containers/StopListHeader';
import { isEditable, type CrawlWithPubs } from '../../../domain/crawls/crawl';
import type { Leg } from '../../../domain/crawls/leg';
import {
  checkVisitOpening,
  isClosedDuringVisit,
  type Visit,
} from '../../../domain/crawls/schedule';
import { formatCount, formatDistance } from '../../../domain/formatting';
import { useSettings } from '../../../hooks/useSettings';
import { useOrderOptimization } from '../hooks/useOrderOptimization';

/** With the first stop fixed, two stops have only one order. */
const MIN_OPTIMIZED_STOP_COUNT = 3;

interface WalkOverviewProps {
  crawl: CrawlWithPubs;
  legs: Leg[];
  visits: (Visit | null)[];
}

export function WalkOverview({ crawl, legs, visits }: WalkOverviewProps) {
  const { distanceUnit } = useSettings().settings;
  const { isOptimizing, optimizeStops, offer } = useOrderOptimization(crawl);
  const canOptimize =
    isEditable(crawl) &&
    crawl.state !== 'active' &&
    crawl.stops.length >= MIN_OPTIMIZED_STOP_COUNT;

  const closedStopCount = crawl.stops.filter(({ pub, position }) =>
    isClosedDuringVisit(checkVisitOpening(pub, visits[position])),
  ).length;

  return (
    <>
      <StopListHeader
        stopCount={crawl.stops.length}
        legs={legs}
        trailing={
          canOptimize && (
            <TextButton
              label={isOptimizing ? 'Optimising…' : 'Optimise order'}
              icon={faWandMagicSparkles}
              isDisabled={isOptimizing}
              onPress={optimizeStops}
            />
          )
        }
      />
      {closedStopCount > 0 && (
        <Tag
          icon={faClock}
          tone="warning"
          label={`${formatCount(closedStopCount, 'pub')} won't be open for your whole stay`}
        />
      )}
      {offer && (
        <Banner
          icon={faWandMagicSparkles}
          tone="accent"
          message={`Another order is ${formatDistance(offer.savedDistanceM, distanceUnit)} shorter than this one.`}
          action={{ label: 'Use it', onPress: offer.acceptOrder }}
        />
      )}
    </>
  );
}
