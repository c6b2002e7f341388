import { SAMPLE_PUBS } from '../dev/fakeApi/sampleData';
import type { Crawl } from '../src/domain/crawls/crawl';
import type { Pub } from '../src/domain/pubs/pub';
import { saveCrawl } from '../src/storage/crawls/crawlRepository';
import { createPhone, type Phone } from './phone';
import { buildPubs } from './pubFactory';

/** A phone that holds `crawls`, with ten pubs 100 m apart both cached and on its server. */
export async function createPhoneWithCrawls(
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
