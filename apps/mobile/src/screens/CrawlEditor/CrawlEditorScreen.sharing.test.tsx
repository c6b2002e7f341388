import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { SAMPLE_PUBS } from '../../../dev/fakeApi/sampleData';
import { buildCrawl, buildSharedCrawl } from '../../../testing/crawlFactory';
import {
  createPhoneWithCrawls,
  createOwnerPhone,
} from '../../../testing/crawlPhone';
import { renderCrawlScreen } from '../../../testing/crawlScreens';
import { createPhone } from '../../../testing/phone';
import { saveAndShareCrawl } from '../../../testing/phoneActions';
import {
  findButton,
  pressButton,
  pullToRefresh,
} from '../../../testing/userActions';
import { saveCrawl } from '../../storage/crawls/crawlRepository';

it('shows an existing code to a signed-out user', async () => {
  const phone = await createPhoneWithCrawls([buildSharedCrawl()]);
  await renderCrawlScreen(phone, 'CrawlEditor');

  await pressButton('Share');

  expect(await screen.findByLabelText('Code H 4 W Q 9 D')).toBeOnTheScreen();
});

it("shares a copy of another account's crawl", async () => {
  const owner = await createOwnerPhone();
  await saveAndShareCrawl(owner, buildCrawl());
  const phone = await createPhone({
    email: 'other@example.com',
    cachedPubs: SAMPLE_PUBS,
    fakeApi: owner.fakeApi,
  });
  await saveCrawl(phone.database, buildCrawl());
  await renderCrawlScreen(phone, 'CrawlEditor');

  await pressButton('Share');

  expect(await screen.findByText('Works until Sat 23 Jan')).toBeOnTheScreen();
});

it('reports a pull to refresh that fails', async () => {
  const owner = await createOwnerPhone();
  await saveAndShareCrawl(owner, buildCrawl());
  await renderCrawlScreen(owner, 'CrawlEditor');
  await screen.findByText('3 stops');
  owner.services.http.setFailure('timeout');

  await pullToRefresh();

  expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
});

it('disables pull to refresh while a stop is dragged', async () => {
  const owner = await createOwnerPhone();
  await saveAndShareCrawl(owner, buildCrawl());
  await renderCrawlScreen(owner, 'CrawlEditor');

  await fireEventAsync(
    await findButton('Drag to reorder The Crown'),
    'pressIn',
  );

  expect(screen.UNSAFE_getByType(RefreshControl).props.enabled).toBe(false);
});
