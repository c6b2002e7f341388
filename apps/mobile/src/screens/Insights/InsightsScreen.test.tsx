import { act, screen } from '@testing-library/react-native';

import { buildDrink } from '../../../testing/drinkFactory';
import { createPhoneWithDrinks } from '../../../testing/drinkPhone';
import type { Phone } from '../../../testing/phone';
import { updateDrink } from '../../../testing/phoneActions';
import { renderScreen } from '../../../testing/render';
import {
  findButton,
  pressButton,
  pressControl,
} from '../../../testing/userActions';
import { drinkRoutes } from '../../navigation/drinkRoutes';

const FIFTEEN_UNITS = { volumeMl: 1500, abv: 10 };

function renderInsights(phone: Phone) {
  return renderScreen(phone, {
    routes: drinkRoutes,
    route: { name: 'Insights' },
  });
}

it('offers the support link with an empty log', async () => {
  const phone = await createPhoneWithDrinks([]);
  await renderInsights(phone);
  await screen.findByText('Nothing to chart yet');

  await pressButton('NHS alcohol support');

  expect(phone.services.links.openedUrls).toEqual([
    expect.stringContaining('https://www.nhs.uk/'),
  ]);
});

it('marks a week over 14 units', async () => {
  await renderInsights(await createPhoneWithDrinks([FIFTEEN_UNITS]));

  expect(
    await findButton(
      '11 to 17 January. 15.0 units. Over the 14-unit low-risk guideline',
    ),
  ).toBeOnTheScreen();
});

it('does not mark a week of ten 1.4-unit drinks', async () => {
  const drinks = Array.from({ length: 10 }, () => ({ volumeMl: 35, abv: 40 }));
  await renderInsights(await createPhoneWithDrinks(drinks));

  expect(await findButton('11 to 17 January. 14.0 units')).toBeOnTheScreen();
});

it('changes both weeks when a drink moves from Monday to the Sunday before', async () => {
  const drink = buildDrink({ loggedAt: '2027-01-11T20:00:00.000Z' });
  const phone = await createPhoneWithDrinks([drink]);
  await renderInsights(phone);
  await findButton('11 to 17 January. 2.6 units');

  await act(() =>
    updateDrink(phone, drink, { loggedAt: '2027-01-10T20:00:00.000Z' }),
  );

  expect(await findButton('4 to 10 January. 2.6 units')).toBeOnTheScreen();
  expect(await findButton('11 to 17 January. 0.0 units')).toBeOnTheScreen();
});

it('switches the chart to pints', async () => {
  await renderInsights(await createPhoneWithDrinks([{}]));

  await pressControl('radio', 'Pints');

  expect(await findButton('11 to 17 January. 1 pint')).toBeOnTheScreen();
});

it('pages back to an earlier period', async () => {
  await renderInsights(
    await createPhoneWithDrinks([{ loggedAt: '2026-10-20T19:00:00.000Z' }]),
  );

  await pressButton('Earlier weeks');

  expect(
    await findButton('19 to 25 October 2026. 2.6 units'),
  ).toBeOnTheScreen();
});

it('opens a week by day', async () => {
  await renderInsights(
    await createPhoneWithDrinks([{ loggedAt: '2027-01-13T20:00:00.000Z' }]),
  );

  await pressButton(/^11 to 17 January/);

  const rows = await screen.findAllByLabelText(/day \d+ January/);
  expect(rows.map(row => row.props['aria-label'])).toEqual([
    'Monday 11 January, No units logged',
    'Tuesday 12 January, No units logged',
    'Wednesday 13 January, 2.6 units',
    'Thursday 14 January, Drink-free',
    'Friday 15 January, Drink-free',
    'Saturday 16 January, No units logged',
    'Sunday 17 January, Still to come',
  ]);
});

it('counts the weeks over a personal limit', async () => {
  await renderInsights(await createPhoneWithDrinks([{}, {}]));
  await pressButton('Your weekly limit, None');

  await pressControl('radio', '5 units');

  expect(
    await screen.findByLabelText('Over your 5-unit limit: 1 week'),
  ).toBeOnTheScreen();
});
