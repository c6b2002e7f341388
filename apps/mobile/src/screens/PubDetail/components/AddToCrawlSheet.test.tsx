import { screen } from '@testing-library/react-native';

import {
  buildCrawl,
  buildCrawlId,
  buildSharedCrawl,
} from '../../../../testing/crawlFactory';
import { createPhoneWithCrawls } from '../../../../testing/crawlPhone';
import { buildPub } from '../../../../testing/pubFactory';
import { renderScreen } from '../../../../testing/render';
import { pressButton } from '../../../../testing/userActions';
import type { Crawl } from '../../../domain/crawls/crawl';
import { listCrawls } from '../../../storage/crawls/crawlRepository';
import { AddToCrawlSheet } from './AddToCrawlSheet';

async function renderSheet(crawls: Crawl[], pubId: string) {
  const phone = await createPhoneWithCrawls(crawls);
  await renderScreen(phone, {
    content: (
      <AddToCrawlSheet pub={buildPub({ id: pubId })} onClose={jest.fn()} />
    ),
  });
  return phone;
}

it.each([
  ['node/4', 'Added to Birthday crawl'],
  ['node/2', 'Already in this crawl'],
])('answers the addition of %s with "%s"', async (pubId, expected) => {
  await renderSheet([buildCrawl()], pubId);

  await pressButton(/^Birthday crawl/);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('starts a new crawl at the pub', async () => {
  const { database } = await renderSheet([], 'node/4');

  await pressButton('New crawl');
  await pressButton('Create');

  await screen.findByText('Added to Saturday crawl');
  expect(await listCrawls(database)).toMatchObject([
    { stops: [{ pubId: 'node/4' }] },
  ]);
});

it('leaves out a crawl that the user cannot edit', async () => {
  await renderSheet(
    [
      buildCrawl(),
      buildSharedCrawl({ id: buildCrawlId(2), name: 'Joined', role: 'member' }),
    ],
    'node/4',
  );

  await screen.findByText('Birthday crawl');

  expect(screen.queryByText('Joined')).not.toBeOnTheScreen();
});
