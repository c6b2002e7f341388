import { screen } from '@testing-library/react-native';

import { buildCrawl, walkCrawl } from '../../testing/crawlFactory';
import { createPhoneWithDrinks } from '../../testing/drinkPhone';
import { renderScreen } from '../../testing/render';
import { pressButton } from '../../testing/userActions';
import { saveCrawl } from '../storage/crawls/crawlRepository';
import { listAllDrinks } from '../storage/drinks/drinkRepository';
import { QuickDrinkSheet } from './QuickDrinkSheet';

it('logs a recent drink at the current stop in one tap', async () => {
  const phone = await createPhoneWithDrinks([{}]);
  const crawl = walkCrawl(buildCrawl(), 2);
  await saveCrawl(phone.database, crawl);
  await renderScreen(phone, {
    content: <QuickDrinkSheet onClose={jest.fn()} />,
  });
  await screen.findByText('At Pub 2');

  await pressButton('Log Pale ale, pint');

  await screen.findByText('Pale ale logged');
  expect((await listAllDrinks(phone.database)).at(-1)).toMatchObject({
    pubId: 'node/2',
    crawlId: crawl.id,
  });
});
