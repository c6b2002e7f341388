import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState } from 'react';

import { Banner } from '../../../components/Banner';
import { QuickDrinkSheet } from '../../../containers/QuickDrinkSheet';
import {
  listArrivedStops,
  type CrawlWithPubs,
} from '../../../domain/crawls/crawl';
import { getFinalPubDeadline } from '../../../domain/crawls/drinkContext';
import { formatUkTime } from '../../../domain/ukTime';
import { useNow } from '../../../hooks/useNow';

interface FinalPubBannerProps {
  crawl: CrawlWithPubs;
}

/** Shown while drinks at the last pub reached still count towards the summary. */
export function FinalPubBanner({ crawl }: FinalPubBannerProps) {
  const now = useNow();
  const [isLoggingDrink, setIsLoggingDrink] = useState(false);
  const finalStop = listArrivedStops(crawl).at(-1);
  const deadline =
    crawl.finishedAt === null ? null : getFinalPubDeadline(crawl.finishedAt);

  if (!finalStop || deadline === null || now > deadline) {
    return null;
  }
  return (
    <>
      <Banner
        icon={faLocationDot}
        message={`Drinks at ${finalStop.pub.name} are included until ${formatUkTime(deadline)}.`}
        action={{ label: 'Log drink', onPress: () => setIsLoggingDrink(true) }}
      />
      {isLoggingDrink && (
        <QuickDrinkSheet onClose={() => setIsLoggingDrink(false)} />
      )}
    </>
  );
}
