import { screen } from '@testing-library/react-native';

import { createPhoneWithDrinks } from '../../../../testing/drinkPhone';
import { buildPub } from '../../../../testing/pubFactory';
import { renderScreen } from '../../../../testing/render';
import { pressButton } from '../../../../testing/userActions';
import { drinkRoutes } from '../../../navigation/drinkRoutes';
import { PubDrinksRow } from './PubDrinksRow';

it("opens that pub's tasting notes and no others", async () => {
  const phone = await createPhoneWithDrinks([
    { pubId: 'node/1', notes: 'Citrus' },
    { pubId: 'node/2', notes: 'Coffee' },
  ]);
  await renderScreen(phone, {
    content: <PubDrinksRow pub={buildPub()} />,
    routes: drinkRoutes,
  });

  await pressButton('1 drink logged here');

  expect(await screen.findByText('Citrus')).toBeOnTheScreen();
  expect(screen.queryByText('Coffee')).not.toBeOnTheScreen();
});

it('shows the average rating at the pub', async () => {
  const phone = await createPhoneWithDrinks([
    { pubId: 'node/1', rating: 4 },
    { pubId: 'node/1', rating: 5 },
  ]);

  await renderScreen(phone, { content: <PubDrinksRow pub={buildPub()} /> });

  expect(await screen.findByLabelText('Rated 4.5 out of 5')).toBeOnTheScreen();
});
