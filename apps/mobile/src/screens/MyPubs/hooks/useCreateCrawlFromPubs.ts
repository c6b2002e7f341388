import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../../components/ToastProvider';
import { MAX_STOP_COUNT } from '../../../domain/crawls/crawl';
import { sortForShortWalk } from '../../../domain/crawls/stopOrder';
import type { Pub } from '../../../domain/pubs/pub';
import { getUkDate } from '../../../domain/ukTime';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { useServices } from '../../../services/ServicesContext';

/** Returns a function that saves today's draft from the first 15 of `pubs` and opens it. */
export function useCreateCrawlFromPubs() {
  const { clock } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const { createCrawl } = useCrawlActions();

  return async function createCrawlFromPubs(
    name: string,
    pubs: readonly Pub[],
  ): Promise<void> {
    const pubIds = sortForShortWalk(pubs.slice(0, MAX_STOP_COUNT)).map(
      pub => pub.id,
    );
    const crawl = await createCrawl({
      name,
      date: getUkDate(clock.getNow()),
      pubIds,
    });
    if (!crawl) {
      return;
    }
    navigation.navigate('CrawlEditor', { crawlId: crawl.id });
    if (pubs.length > MAX_STOP_COUNT) {
      showToast({
        message: `A crawl can have up to ${MAX_STOP_COUNT} stops, so we left out ${pubs.length - MAX_STOP_COUNT}`,
      });
    }
  };
}
