import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { SAMPLE_PUBS } from '../dev/fakeApi/sampleData';
import type { Crawl } from '../src/domain/crawls/crawl';
import type { Pub } from '../src/domain/pubs/pub';
import { crawlRoutes } from '../src/navigation/crawlRoutes';
import { saveCrawl } from '../src/storage/crawls/crawlRepository';
import { buildCrawlId } from './crawlFactory';
import { createPhone, type Phone } from './phone';
import { buildPubs } from './pubFactory';
import { renderScreen } from './render';

/** A phone that holds `crawls`, with ten pubs 100 m apart both cached and on its server. */
export async function createCrawlPhone(
  crawls: Crawl[],
  pubs: Pub[] = buildPubs(10),
): Promise<Phone> {
  const phone = await createPhone({ pubs, cachedPubs: pubs });
  for (const crawl of crawls) {
    await saveCrawl(phone.database, crawl);
  }
  return phone;
}

/** A signed-in phone that has cached the pubs of `buildCrawl`. */
export function createOwnerPhone(): Promise<Phone> {
  return createPhone({ email: 'owner@example.com', cachedPubs: SAMPLE_PUBS });
}

/** `RefreshControl` has no role or label to query by. */
export async function pullToRefresh(): Promise<void> {
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

export function renderCrawlScreen(
  phone: Phone,
  name: 'CrawlEditor' | 'CrawlMode' | 'CrawlSummary' | 'AddStop',
) {
  return renderScreen(phone, {
    routes: crawlRoutes,
    route: { name, params: { crawlId: buildCrawlId(1) } },
  });
}

/** The pubs of the stop rows on screen, in order. */
export function listStopNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Stop \d+,/ })
    .map(row => String(row.props.accessibilityLabel).split(', ')[1] ?? '');
}
