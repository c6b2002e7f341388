import { screen } from '@testing-library/react-native';

import {
  buildCrawl,
  CRAWL_START,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { createPhoneWithCrawls } from '../../../testing/crawlPhone';
import { renderCrawlScreen } from '../../../testing/crawlScreens';
import { addDrink } from '../../../testing/phoneActions';
import { endCrawl } from '../../domain/crawls/progress';

it('measures the walk between the stops that were reached', async () => {
  const crawl = endCrawl(
    walkCrawl(buildCrawl({ stopCount: 5 }), 3),
    CRAWL_START,
  );

  await renderCrawlScreen(await createPhoneWithCrawls([crawl]), 'CrawlSummary');

  expect(await screen.findByLabelText('Walked, 200 m')).toBeOnTheScreen();
});

it('adds up pints on both sides of midnight', async () => {
  const phone = await createPhoneWithCrawls([
    walkCrawl(buildCrawl(), 3, new Date('2027-01-15T23:00Z')),
  ]);
  await addDrink(phone, {
    pubId: 'node/3',
    loggedAt: '2027-01-15T23:30:00.000Z',
  });
  await addDrink(phone, {
    pubId: 'node/3',
    loggedAt: '2027-01-16T00:40:00.000Z',
  });

  await renderCrawlScreen(phone, 'CrawlSummary');

  expect(await screen.findByLabelText('Units logged, 5.2')).toBeOnTheScreen();
});

it('says until when drinks at the final pub are included', async () => {
  await renderCrawlScreen(
    await createPhoneWithCrawls([walkCrawl(buildCrawl(), 3)]),
    'CrawlSummary',
  );

  expect(
    await screen.findByText('Drinks at Pub 3 are included until 22:30.'),
  ).toBeOnTheScreen();
});
