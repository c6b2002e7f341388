import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';

import { Banner } from '../../../components/Banner';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { TextButton } from '../../../components/TextButton';
import { isEditable, type CrawlWithPubs } from '../../../domain/crawls/crawl';
import { formatTotalWalk } from '../../../domain/crawls/crawlText';
import { sumWalks, type Leg } from '../../../domain/crawls/leg';
import {
  checkVisitOpening,
  isKnownShut,
  type Visit,
} from '../../../domain/crawls/schedule';
import { formatCount, formatDistance } from '../../../domain/formatting';
import { useSettings } from '../../../hooks/useSettings';
import { useOrderOptimisation } from '../hooks/useOrderOptimisation';

/** With the first stop fixed, two stops have only one order. */
const MIN_OPTIMISED_STOP_COUNT = 3;

interface WalkOverviewProps {
  crawl: CrawlWithPubs;
  legs: Leg[];
  visits: (Visit | null)[];
}

export function WalkOverview({ crawl, legs, visits }: WalkOverviewProps) {
  const { distanceUnit } = useSettings().settings;
  const { isOptimising, optimiseStops, offer } = useOrderOptimisation(crawl);
  const canOptimise =
    isEditable(crawl) &&
    crawl.state !== 'active' &&
    crawl.stops.length >= MIN_OPTIMISED_STOP_COUNT;

  const shutStopCount = crawl.stops.filter(({ pub, position }) =>
    isKnownShut(checkVisitOpening(pub, visits[position])),
  ).length;

  return (
    <>
      <SectionHeader
        title={formatCount(crawl.stops.length, 'stop')}
        subtitle={
          legs.length > 0
            ? formatTotalWalk(sumWalks(legs), distanceUnit)
            : undefined
        }
        trailing={
          canOptimise && (
            <TextButton
              label={isOptimising ? 'Optimising…' : 'Optimise order'}
              icon={faWandMagicSparkles}
              isDisabled={isOptimising}
              onPress={optimiseStops}
            />
          )
        }
      />
      {shutStopCount > 0 && (
        <Tag
          icon={faClock}
          tone="warning"
          label={`${formatCount(shutStopCount, 'pub')} won't be open for your whole stay`}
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
