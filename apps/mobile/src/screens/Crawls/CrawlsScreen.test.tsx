import { act, fireEventAsync, screen } from '@testing-library/react-native';

import {
  buildCrawl,
  buildSharedCrawl,
  walkCrawl,
} from '../../../testing/crawlFactory';
import {
  createPhoneWithCrawls,
  createOwnerPhone,
} from '../../../testing/crawlPhone';
import { createPhone, syncPhones } from '../../../testing/phone';
import { joinCrawl, saveAndShareCrawl } from '../../../testing/phoneActions';
import { renderScreen } from '../../../testing/render';
import {
  findButton,
  pressButton,
  pullToRefresh,
} from '../../../testing/userActions';
import type { Crawl } from '../../domain/crawls/crawl';
import { crawlRoutes } from '../../navigation/crawlRoutes';
import {
  listCrawls,
  listUnsyncedCrawls,
} from '../../storage/crawls/crawlRepository';
import { CrawlsScreen } from './CrawlsScreen';

async function renderCrawls(crawls: Crawl[]) {
  const phone = await createPhoneWithCrawls(crawls);
  await renderScreen(phone, {
    tab: 'Crawls',
    content: <CrawlsScreen />,
    routes: crawlRoutes,
  });
  return phone;
}

it('invites a first crawl', async () => {
  await renderCrawls([]);

  expect(
    await screen.findByText('Your first crawl starts here'),
  ).toBeOnTheScreen();
});

it.each([
  ['Draft, Today · 3 stops · 200 m', buildCrawl()],
  [
    'Shared, Today · 3 stops · 200 m · H4WQ9D',
    buildSharedCrawl({ memberCount: 1 }),
  ],
  ['Active, Today · 3 stops · 200 m · 8 going', walkCrawl(buildSharedCrawl())],
  ['Finished, Today · 3 of 3 stops reached', walkCrawl(buildCrawl(), 3)],
])('lists a crawl as "%s"', async (expected, crawl) => {
  await renderCrawls([crawl]);

  expect(
    await screen.findByLabelText(`Birthday crawl, ${expected}`),
  ).toBeOnTheScreen();
});

it('opens a new crawl in the editor', async () => {
  await renderCrawls([]);

  await pressButton('New crawl');
  await pressButton('Create');

  expect(await screen.findByText('Where are you starting?')).toBeOnTheScreen();
});

it('explains a name that is too long', async () => {
  await renderCrawls([]);
  await pressButton('New crawl');

  await fireEventAsync.changeText(
    screen.getByLabelText('Crawl name'),
    'a'.repeat(61),
  );
  await pressButton('Create');

  expect(
    await screen.findByText('Keep the name to 60 characters'),
  ).toBeOnTheScreen();
});

it('brings a deleted draft back on Undo', async () => {
  const { database } = await renderCrawls([buildCrawl()]);
  await pressButton('Options for Birthday crawl');
  await pressButton('Delete crawl');
  await screen.findByText('Your first crawl starts here');

  await pressButton('Undo');

  await screen.findByText('Birthday crawl');
  expect(await listCrawls(database)).toEqual([buildCrawl()]);
});

it('queues the departure of a member who confirms leaving', async () => {
  const { database } = await renderCrawls([
    buildSharedCrawl({ role: 'member' }),
  ]);

  await pressButton('Options for Birthday crawl');
  await pressButton('Leave crawl');
  await pressButton('Leave');

  await screen.findByText('Your first crawl starts here');
  expect(await listUnsyncedCrawls(database)).toMatchObject([
    { deletedAt: expect.any(String) },
  ]);
});

it('duplicates a finished crawl into a draft that can start', async () => {
  await renderCrawls([walkCrawl(buildCrawl(), 3)]);

  await pressButton('Options for Birthday crawl');
  await pressButton('Duplicate');

  expect(await findButton('Start')).toBeEnabled();
});

it('tells a member that the organiser deleted the crawl', async () => {
  await renderCrawls([buildCrawl({ isDetached: true })]);

  expect(
    await screen.findByText(/The organiser deleted this crawl/),
  ).toBeOnTheScreen();
});

it('shows who has joined after a pull to refresh', async () => {
  const owner = await createOwnerPhone();
  const crawl = await saveAndShareCrawl(owner, buildCrawl());
  const guest = await createPhone({
    email: 'guest@example.com',
    fakeApi: owner.fakeApi,
  });
  await renderScreen(owner, { tab: 'Crawls', content: <CrawlsScreen /> });
  await act(() => syncPhones(owner));
  await joinCrawl(guest, crawl);

  await pullToRefresh();

  expect(await screen.findByText(/2 going/)).toBeOnTheScreen();
});
