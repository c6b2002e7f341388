import { act, waitFor } from '@testing-library/react-native';

import { buildCrawl, walkCrawl } from '../../testing/crawlFactory';
import { createPhoneWithCrawls } from '../../testing/crawlPhone';
import { createPhone } from '../../testing/phone';
import { listRequestedRoutes } from '../../testing/phoneActions';
import { buildPubs } from '../../testing/pubFactory';
import { renderScreen } from '../../testing/render';
import type { Crawl } from '../domain/crawls/crawl';
import { listLegEndpoints } from '../domain/crawls/leg';
import { listCrawls, saveCrawl } from '../storage/crawls/crawlRepository';
import { listLegs } from '../storage/crawls/legRepository';
import { getPub } from '../storage/pubs/pubRepository';
import { CrawlMaintenance } from './CrawlMaintenance';

const LEG_KEYS = listLegEndpoints(buildPubs(3)).map(({ key }) => key);

async function renderMaintenance(crawl: Crawl) {
  const phone = await createPhone({
    pubs: buildPubs(5),
    cachedPubs: buildPubs(3),
  });
  await saveCrawl(phone.database, crawl);
  await renderScreen(phone, { content: <CrawlMaintenance /> });
  return phone;
}

it('saves the legs of an upcoming crawl', async () => {
  const { database } = await renderMaintenance(buildCrawl());

  await waitFor(async () =>
    expect(Object.keys(await listLegs(database, LEG_KEYS))).toEqual(LEG_KEYS),
  );
});

it('repeats a failed download on return to the foreground', async () => {
  const phone = await createPhoneWithCrawls([buildCrawl()]);
  const { appLifecycle, http } = phone.services;
  http.setFailure('timeout');
  await renderScreen(phone, { content: <CrawlMaintenance /> });
  await waitFor(() =>
    expect(listRequestedRoutes(phone)).toContain('GET /route'),
  );
  await act(async () => appLifecycle.setIsInForeground(false));
  http.clearFailure();

  await act(async () => appLifecycle.setIsInForeground(true));

  await waitFor(async () =>
    expect(Object.keys(await listLegs(phone.database, LEG_KEYS))).toEqual(
      LEG_KEYS,
    ),
  );
});

it('saves the pubs around its stops', async () => {
  const { database } = await renderMaintenance(buildCrawl());

  await waitFor(async () =>
    expect(await getPub(database, 'node/5')).not.toBeNull(),
  );
});

it('finishes a crawl that was left active overnight', async () => {
  const { database } = await renderMaintenance(
    walkCrawl(buildCrawl(), 1, new Date('2027-01-15T22:00Z')),
  );

  await waitFor(async () =>
    expect(await listCrawls(database)).toMatchObject([{ state: 'finished' }]),
  );
});
