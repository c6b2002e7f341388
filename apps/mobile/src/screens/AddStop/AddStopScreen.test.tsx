import { screen } from '@testing-library/react-native';

import { buildCrawl } from '../../../testing/crawlFactory';
import { createPhoneWithCrawls } from '../../../testing/crawlPhone';
import { renderCrawlScreen } from '../../../testing/crawlScreens';
import { updateMark } from '../../../testing/phoneActions';
import { buildPubs } from '../../../testing/pubFactory';
import { pressButton } from '../../../testing/userActions';

it('suggests the pub nearest to the last stop first', async () => {
  await renderCrawlScreen(
    await createPhoneWithCrawls([buildCrawl()]),
    'AddStop',
  );

  const [firstRow] = await screen.findAllByTestId('pub-row');

  expect(firstRow).toHaveAccessibleName('Pub 4, 100 m');
});

it('suggests a saved pub however far away it is', async () => {
  const phone = await createPhoneWithCrawls([buildCrawl()], buildPubs(4, 5000));
  await updateMark(phone, { wantToVisit: true }, 'node/4');

  await renderCrawlScreen(phone, 'AddStop');

  expect(await screen.findByText('Pub 4')).toBeOnTheScreen();
});

it('moves on to pubs near the stop just added', async () => {
  await renderCrawlScreen(
    await createPhoneWithCrawls([buildCrawl()]),
    'AddStop',
  );

  await pressButton(/^Pub 6,/);

  expect(await screen.findByText('Near Pub 6')).toBeOnTheScreen();
});

it('refuses a sixteenth stop', async () => {
  await renderCrawlScreen(
    await createPhoneWithCrawls([buildCrawl({ stopCount: 15 })], buildPubs(16)),
    'AddStop',
  );

  await pressButton(/^Pub 16,/);

  expect(
    await screen.findByText('A crawl can have up to 15 stops'),
  ).toBeOnTheScreen();
});
