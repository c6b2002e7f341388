import { screen } from '@testing-library/react-native';

import type { Failure } from '../../../dev/fakeApi/faultyHttp';
import { FakeApiError } from '../../../dev/fakeApi/route';
import { createPhoneWithDrinks } from '../../../testing/drinkPhone';
import { createPhone, type Phone } from '../../../testing/phone';
import { listRequestedRoutes } from '../../../testing/phoneActions';
import { renderScreen } from '../../../testing/render';
import { pressButton, pressControl } from '../../../testing/userActions';
import { settingsRoutes } from '../../navigation/settingsRoutes';
import { SettingsScreen } from './SettingsScreen';

const EMAIL = 'sam@example.com';
const SYNCING = { email: EMAIL, settings: { syncDrinks: true } };

function renderSettings(phone: Phone) {
  return renderScreen(phone, {
    tab: 'Settings',
    content: <SettingsScreen />,
    routes: settingsRoutes,
  });
}

function pressDrinkSwitch() {
  return pressControl('switch', 'Sync drink log');
}

it('shows the radius in the chosen distance unit', async () => {
  await renderSettings(await createPhone());
  await pressButton('Distances, Kilometres');

  await pressControl('radio', 'Miles');

  expect(
    await screen.findByLabelText('Default radius, 0.9 mi'),
  ).toBeOnTheScreen();
});

it('shows the version in About', async () => {
  await renderSettings(await createPhone());

  await pressButton('About Ginnel');

  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

it('names the cause of a refused import', async () => {
  const phone = await createPhone();
  phone.services.files.setPickedFile('[]');
  await renderSettings(phone);

  await pressButton('Import from a file');

  expect(
    await screen.findByText(
      "This file isn't a Ginnel export. Nothing has changed.",
    ),
  ).toBeOnTheScreen();
});

it('says when the export cannot be written', async () => {
  const phone = await createPhone();
  jest
    .spyOn(phone.services.files, 'writeExportFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await renderSettings(phone);

  await pressButton(/^Export my data/);

  expect(
    await screen.findByText(/Couldn't export your data/),
  ).toBeOnTheScreen();
});

it('warns about unsynced changes before clearing', async () => {
  await renderSettings(await createPhoneWithDrinks([{}, {}]));

  await pressButton('Clear local data');

  expect(await screen.findByText('2 changes not synced')).toBeOnTheScreen();
});

describe('drink sync', () => {
  it('says what is uploaded before it is turned on', async () => {
    const phone = await createPhoneWithDrinks([{}], { email: EMAIL });
    await renderSettings(phone);

    await pressDrinkSwitch();

    expect(
      screen.getByText(/ratings help to rank hidden gems/),
    ).toBeOnTheScreen();
    expect(listRequestedRoutes(phone)).not.toContain('POST /drinks/sync');
  });

  it('is reported as off beside the sync status', async () => {
    await renderSettings(await createPhoneWithDrinks([{}], { email: EMAIL }));

    expect(
      await screen.findByText("Your drink log isn't synced."),
    ).toBeOnTheScreen();
  });

  it('turns on after the user agrees', async () => {
    await renderSettings(await createPhone({ email: EMAIL }));
    await pressDrinkSwitch();

    await pressButton('Turn on sync');

    expect(
      await screen.findByRole('switch', {
        name: 'Sync drink log',
        checked: true,
      }),
    ).toBeOnTheScreen();
  });

  it("offers to remove the server's copy when it is turned off", async () => {
    const phone = await createPhone(SYNCING);
    await renderSettings(phone);
    await pressDrinkSwitch();

    await pressButton('Remove the copy');

    await screen.findByText('Removed from your account');
    expect(listRequestedRoutes(phone)).toContain('DELETE /drinks');
  });

  it('counts the changes that are waiting', async () => {
    const phone = await createPhoneWithDrinks([{}, {}], SYNCING);
    phone.services.http.setFailure('timeout');

    await renderSettings(phone);

    expect(
      await screen.findByText('2 changes waiting to sync'),
    ).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function attemptDeletion(failure: Failure, routePattern = /DELETE/) {
    const phone = await createPhone({ email: EMAIL });
    await renderSettings(phone);
    await pressButton('Delete my account and data');
    phone.services.http.setFailure(failure, routePattern);
    await pressButton('Delete everything');
  }

  it('offers to clear local data when the server is unreachable', async () => {
    await attemptDeletion('timeout');
    await screen.findByText('Needs connection');

    await pressButton('Clear local data');

    expect(await screen.findByText('Clear local data?')).toBeOnTheScreen();
  });

  it('says that the outcome is unknown after a timeout', async () => {
    await attemptDeletion('timeout');

    expect(
      await screen.findByText(/can't confirm whether your account was deleted/),
    ).toBeOnTheScreen();
  });

  it('offers to clear local data when only the response was lost', async () => {
    await attemptDeletion('droppedResponse');
    await screen.findByText('Your account has been deleted');

    await pressButton('Clear local data');

    expect(await screen.findByText('Clear local data?')).toBeOnTheScreen();
  });

  it('says when the account is deleted but the phone is not cleared', async () => {
    const phone = await createPhone({ email: EMAIL });
    jest
      .spyOn(phone.services.files, 'deleteExportFiles')
      .mockRejectedValue(new Error('EIO'));
    await renderSettings(phone);
    await pressButton('Delete my account and data');

    await pressButton('Delete everything');

    expect(
      await screen.findByText(/this phone wasn't cleared/),
    ).toBeOnTheScreen();
  });

  it('says that nothing was deleted when the session has expired', async () => {
    await attemptDeletion(new FakeApiError(401, 'unauthorized'), /./);

    expect(
      await screen.findByText(/Your account hasn't been deleted/),
    ).toBeOnTheScreen();
  });
});
