import { screen } from '@testing-library/react-native';

import {
  buildCrawl,
  CRAWL_START,
  walkCrawl,
} from '../../../testing/crawlFactory';
import {
  createCrawlPhone,
  renderCrawlScreen,
} from '../../../testing/crawlScreens';
import { buildDrink } from '../../../testing/drinkFactory';
import { endCrawl } from '../../domain/crawls/progress';
import { drinksApi } from '../../store/drinks/drinksApi';

it('measures the walk between the stops that were reached', async () => {
  const crawl = endCrawl(
    walkCrawl(buildCrawl({ stopCount: 5 }), 3),
    CRAWL_START,
  );

  await renderCrawlScreen(await createCrawlPhone([crawl]), 'CrawlSummary');

  expect(await screen.findByLabelText('Walked, 200 m')).toBeOnTheScreen();
});

it('adds up pints on both sides of midnight', async () => {
  const phone = await createCrawlPhone([
    walkCrawl(buildCrawl(), 3, new Date('2027-01-15T23:00Z')),
  ]);
  for (const loggedAt of [
    '2027-01-15T23:30:00.000Z',
    '2027-01-16T00:40:00.000Z',
  ]) {
    await phone.dispatch(
      drinksApi.endpoints.addDrink.initiate(
        buildDrink({ volumeMl: 568, abv: 4.5, pubId: 'node/3', loggedAt }),
      ),
    );
  }

  await renderCrawlScreen(phone, 'CrawlSummary');

  expect(await screen.findByLabelText('Units logged, 5.2')).toBeOnTheScreen();
});

it('says until when drinks at the final pub are included', async () => {
  await renderCrawlScreen(
    await createCrawlPhone([walkCrawl(buildCrawl(), 3)]),
    'CrawlSummary',
  );

  expect(
    await screen.findByText('Drinks at Pub 3 are included until 22:30.'),
  ).toBeOnTheScreen();
});
