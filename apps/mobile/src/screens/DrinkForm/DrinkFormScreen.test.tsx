import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildDrink } from '../../../testing/drinkFactory';
import { createPhoneWithDrinks } from '../../../testing/drinkPhone';
import { simulateFullDisk } from '../../../testing/fullDisk';
import type { Phone } from '../../../testing/phone';
import { buildCoordinate } from '../../../testing/pubFactory';
import { renderScreen } from '../../../testing/render';
import { pressButton, pressControl } from '../../../testing/userActions';
import type { DrinkEntry } from '../../domain/drinks/drink';
import { drinkRoutes, type DrinkParamList } from '../../navigation/drinkRoutes';
import { listAllDrinks } from '../../storage/drinks/drinkRepository';

async function renderForm(phone: Phone, params?: DrinkParamList['DrinkForm']) {
  await renderScreen(phone, {
    routes: drinkRoutes,
    route: { name: 'DrinkForm', params },
  });
  await screen.findByLabelText('ABV');
}

async function renderEditForm(overrides: Partial<DrinkEntry>) {
  const drink = buildDrink(overrides);
  const phone = await createPhoneWithDrinks([drink]);
  phone.services.clock.setNow('2027-04-10T12:00:00.000Z');
  await renderForm(phone, { drinkId: drink.id });
  return phone;
}

/** Queries by label, because a type and a measure can have the same role and text. */
async function pressChip(label: string) {
  await userEvent.press(screen.getByLabelText(label));
}

async function saveForm() {
  await pressButton('Save drink');
  await waitFor(() =>
    expect(screen.queryByLabelText('ABV')).not.toBeOnTheScreen(),
  );
}

describe('adding a drink', () => {
  let phone: Phone;

  beforeEach(async () => {
    phone = await createPhoneWithDrinks([]);
    phone.services.location.setPosition(buildCoordinate(10));
    await renderForm(phone);
  });

  it('shows the units while the ABV is typed', async () => {
    await userEvent.type(screen.getByLabelText('ABV'), '4,5');

    expect(screen.getByRole('status')).toHaveTextContent('2.6 units');
  });

  it.each([
    ['Half', '284'],
    ['Craft ale', '568'],
    ['Cider', '568'],
    ['Wine', '175'],
    ['Spirit', '25'],
    ['Two-thirds measure', '379'],
  ])('prefills %s as %s ml', async (name, expected) => {
    await userEvent.clear(screen.getByLabelText('Volume'));

    await pressChip(name);

    expect(screen.getByLabelText('Volume')).toHaveDisplayValue(expected);
  });

  it('keeps a typed volume when the selected type is pressed again', async () => {
    await userEvent.paste(screen.getByLabelText('Volume'), '440');

    await pressChip('Pint');

    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('440');
  });

  it("clears water's name and ABV when another type is chosen", async () => {
    await pressChip('Water');

    await pressChip('Cider');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('ABV')).toHaveDisplayValue('');
  });

  it('changes only the ABV for an alcohol-free drink', async () => {
    await pressControl('checkbox', 'Alcohol-free');

    await saveForm();

    expect(await listAllDrinks(phone.database)).toMatchObject([
      { type: 'pint', name: '', abv: 0 },
    ]);
  });

  it('saves every field, at the nearest pub', async () => {
    await screen.findByText('Nearest pub');
    await userEvent.paste(screen.getByLabelText('Name'), ' Stout ');
    await userEvent.paste(screen.getByLabelText('ABV'), '4.5%');
    await pressControl('radio', '4 stars');
    await userEvent.paste(screen.getByLabelText('Tasting notes'), 'Coffee');

    await saveForm();

    expect(await listAllDrinks(phone.database)).toMatchObject([
      {
        type: 'pint',
        name: 'Stout',
        units: 2.6,
        rating: 4,
        notes: 'Coffee',
        pubId: 'node/1',
        loggedAt: '2027-01-16T20:00:00.000Z',
      },
    ]);
  });

  it('keeps typed text when a field is refused', async () => {
    await userEvent.paste(screen.getByLabelText('Name'), 'Stout');

    await pressButton('Save drink');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter the ABV');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stout');
  });

  it('announces a refused field to screen readers', async () => {
    await pressButton('Save drink');

    await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter the ABV',
    );
  });

  it('announces a failed save to screen readers', async () => {
    await simulateFullDisk(phone.database, 'drinks');
    await pressChip('Water');

    await pressButton('Save drink');

    await screen.findByText(/Couldn't save this drink/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining("Couldn't save this drink"),
    );
  });

  it('refuses a future time as soon as it is picked', async () => {
    await pressButton(/^Time/);
    await userEvent.paste(screen.getByLabelText('HH:MM'), '23:00');

    await pressButton('Done');

    expect(
      await screen.findByText("Choose a time that isn't in the future"),
    ).toBeOnTheScreen();
  });

  it('shows an error and keeps the form when the disk is full', async () => {
    await simulateFullDisk(phone.database, 'drinks');
    await userEvent.paste(screen.getByLabelText('ABV'), '4.5');

    await pressButton('Save drink');

    expect(
      await screen.findByText(/Couldn't save this drink/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('ABV')).toHaveDisplayValue('4.5');
  });

  it('closes an untouched form without asking', async () => {
    await pressButton('Cancel');

    expect(screen.queryByLabelText('ABV')).not.toBeOnTheScreen();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await userEvent.paste(screen.getByLabelText('Name'), 'Stout');
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stout');
  });

  it('closes when the user agrees to discard typed text', async () => {
    await userEvent.paste(screen.getByLabelText('Name'), 'Stout');
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(
      screen.queryByLabelText('Name', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

it('suggests a name from the history with its ABV', async () => {
  await renderForm(
    await createPhoneWithDrinks([{ name: 'Oatmeal stout', abv: 5.2 }]),
  );
  await userEvent.type(screen.getByLabelText('Name'), 'sto');

  await pressButton('Oatmeal stout, 5.2%');

  expect(screen.getByLabelText('ABV')).toHaveDisplayValue('5.2');
});

describe('editing a drink', () => {
  it('keeps a March time when the notes change in April', async () => {
    const loggedAt = '2027-03-27T21:15:00.000Z';
    const { database } = await renderEditForm({ loggedAt });
    await userEvent.paste(screen.getByLabelText('Tasting notes'), 'Citrus');

    await saveForm();

    expect(await listAllDrinks(database)).toMatchObject([
      { loggedAt, notes: 'Citrus' },
    ]);
  });

  it.each([
    [/^Pub 2/, 'node/2'],
    [/^No pub/, null],
  ])(
    'changes the pub through %s and keeps other edits',
    async (choice, pubId) => {
      const { database } = await renderEditForm({ pubId: 'node/1' });
      await userEvent.paste(screen.getByLabelText('Name'), 'Stout');
      await pressButton('Pub, Pub 1');
      await pressButton(choice);

      await saveForm();

      expect(await listAllDrinks(database)).toMatchObject([
        { name: 'Stout', pubId },
      ]);
    },
  );

  it('deletes the drink', async () => {
    const { database } = await renderEditForm({});

    await pressButton('Delete drink');

    await screen.findByText('Pale ale deleted');
    expect(await listAllDrinks(database)).toEqual([]);
  });
});
