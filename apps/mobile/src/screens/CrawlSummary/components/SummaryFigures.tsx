import { Card } from '../../../components/Card';
import { StatisticRow } from '../../../components/StatisticRow';
import { listArrivedStops, type Crawl } from '../../../domain/crawls/crawl';
import type { Walk } from '../../../domain/crawls/leg';
import { formatUnitTenths } from '../../../domain/drinks/units';
import { formatDistance } from '../../../domain/formatting';
import { useSettings } from '../../../hooks/useSettings';
import { useGetCrawlDrinkTotalsQuery } from '../../../store/drinks/drinksApi';

interface SummaryFiguresProps {
  crawl: Crawl;
  walk: Walk;
}

export function SummaryFigures({ crawl, walk }: SummaryFiguresProps) {
  const { distanceUnit } = useSettings().settings;
  const { data: drinkTotals } = useGetCrawlDrinkTotalsQuery(crawl.id);
  const statistics = [
    {
      value: `${listArrivedStops(crawl).length} of ${crawl.stops.length}`,
      label: 'Stops reached',
    },
    {
      value: formatDistance(walk.distanceM, distanceUnit),
      label: walk.isEstimate ? 'Walked (est.)' : 'Walked',
    },
    {
      value: drinkTotals ? formatUnitTenths(drinkTotals.unitTenths) : '–',
      label: 'Units logged',
    },
  ];

  return (
    <Card>
      <StatisticRow statistics={statistics} />
    </Card>
  );
}
