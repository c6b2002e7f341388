import { act, screen, userEvent } from '@testing-library/react-native';

import { createPhoneWithDrinks } from '../../../testing/drinkPhone';
import {
  createPhonePair,
  syncPhones,
  type Phone,
} from '../../../testing/phone';
import { addDrink } from '../../../testing/phoneActions';
import { renderScreen } from '../../../testing/render';
import sample from '../../../testing/samples/export-v1.json';
import {
  pressButton,
  pullToRefresh,
  runAccessibilityAction,
} from '../../../testing/userActions';
import { drinkRoutes } from '../../navigation/drinkRoutes';
import { listAllDrinks } from '../../storage/drinks/drinkRepository';
import { DrinkLogScreen } from './DrinkLogScreen';

function renderLog(phone: Phone) {
  return renderScreen(phone, {
    tab: 'Drinks',
    content: <DrinkLogScreen />,
    routes: drinkRoutes,
  });
}

function findPaleAleRow() {
  return screen.findByRole('button', { name: /^Pale ale, 2.6 units/ });
}

it('explains an empty log', async () => {
  await renderLog(await createPhoneWithDrinks([]));

  expect(await screen.findByText('No drinks logged yet')).toBeOnTheScreen();
});

it("imports an old phone's file into an empty log", async () => {
  const phone = await createPhoneWithDrinks([]);
  phone.services.files.setPickedFile(JSON.stringify(sample));
  await renderLog(phone);

  await pressButton('Import from your old phone');
  await pressButton('OK');

  expect(await findPaleAleRow()).toBeOnTheScreen();
});

it('says when this week is over the personal limit', async () => {
  await renderLog(
    await createPhoneWithDrinks([{}, {}], {
      settings: { weeklyLimitUnits: 5 },
    }),
  );

  expect(await screen.findByText('Over your 5-unit limit')).toBeOnTheScreen();
});

it("shows today's figures apart from the week's", async () => {
  await renderLog(
    await createPhoneWithDrinks([{}, { loggedAt: '2027-01-13T20:00:00.000Z' }]),
  );

  expect(await screen.findByLabelText('2.6 units today')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 pint today')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week, 5.2 units')).toBeOnTheScreen();
});

it('leads with pints when the setting says so', async () => {
  await renderLog(
    await createPhoneWithDrinks([{}], { settings: { unitsDisplay: 'pints' } }),
  );

  expect(
    await screen.findByLabelText('This week, 1 pint · 2.6 units'),
  ).toBeOnTheScreen();
});

it('loads the history on a retry after a failed read', async () => {
  const phone = await createPhoneWithDrinks([{}]);
  await phone.database.run('ALTER TABLE drinks RENAME TO unreadable');
  await renderLog(phone);
  await screen.findByText("Couldn't load your drinks");
  await phone.database.run('ALTER TABLE unreadable RENAME TO drinks');

  await pressButton('Try again');

  expect(await findPaleAleRow()).toBeOnTheScreen();
  expect(await screen.findByLabelText('2.6 units today')).toBeOnTheScreen();
});

it("shows another phone's drink after a pull to refresh", async () => {
  const { first, second } = await createPhonePair();
  await renderLog(second);
  await act(() => syncPhones(second));
  await addDrink(first);
  await syncPhones(first);

  await pullToRefresh();

  expect(await findPaleAleRow()).toBeOnTheScreen();
});

it('repeats a recent drink in one tap', async () => {
  await renderLog(await createPhoneWithDrinks([{}]));

  await pressButton('Log Pale ale, pint');

  expect(await screen.findByLabelText('2 pints today')).toBeOnTheScreen();
});

it('logs one drink for a double tap', async () => {
  const phone = await createPhoneWithDrinks([{}]);
  await renderLog(phone);

  await pressButton('Log Pale ale, pint');
  phone.services.clock.setNow('2027-01-16T20:00:00.250Z');
  await pressButton('Log Pale ale, pint');

  await screen.findByText('Pale ale logged');
  expect(await listAllDrinks(phone.database)).toHaveLength(2);
});

it('undoes a repeat', async () => {
  await renderLog(await createPhoneWithDrinks([{}]));
  await pressButton('Log Pale ale, pint');
  await screen.findByLabelText('2 pints today');

  await pressButton('Undo');

  expect(await screen.findByLabelText('1 pint today')).toBeOnTheScreen();
});

it('deletes a drink on a long press', async () => {
  await renderLog(await createPhoneWithDrinks([{}]));

  await userEvent.longPress(await findPaleAleRow());

  expect(await screen.findByText('No drinks logged yet')).toBeOnTheScreen();
});

it('restores a drink that a screen reader deleted', async () => {
  const phone = await createPhoneWithDrinks([
    { notes: 'Citrus', pubId: 'node/1' },
  ]);
  await renderLog(phone);
  await runAccessibilityAction(/^Pale ale, 2.6 units/, 'Delete');
  await screen.findByText('No drinks logged yet');

  await pressButton('Undo');

  await findPaleAleRow();
  expect(await listAllDrinks(phone.database)).toMatchObject([
    { notes: 'Citrus', pubId: 'node/1' },
  ]);
});

describe('when midnight passes while the screen is open', () => {
  beforeEach(async () => {
    const phone = await createPhoneWithDrinks([{}]);
    phone.services.clock.setNow('2027-01-16T23:59:59.750Z');
    await renderLog(phone);
    await screen.findByLabelText('2.6 units today');

    phone.services.clock.setNow('2027-01-17T00:00:00.000Z');
  });

  it('resets today', async () => {
    expect(await screen.findByLabelText('0.0 units today')).toBeOnTheScreen();
  });

  it("keeps the evening's total as Tonight", async () => {
    expect(
      await screen.findByLabelText('Tonight, 2.6 units'),
    ).toBeOnTheScreen();
  });
});
