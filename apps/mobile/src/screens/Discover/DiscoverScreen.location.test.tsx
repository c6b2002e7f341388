import {
  act,
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';

import { renderDiscover } from '../../../testing/discoveryScreens';
import { createPhone } from '../../../testing/phone';
import { LEEDS } from '../../../testing/pubFactory';
import { pressButton } from '../../../testing/userActions';

const LEEDS_PLACE = { name: 'Leeds', label: 'City', ...LEEDS };

describe('Discover without a position', () => {
  it('lists the pubs around a chosen town and says so', async () => {
    const phone = await createPhone();
    phone.services.location.setPermission('denied');
    await renderDiscover(phone);

    await pressButton('Choose a town');
    fireEvent.changeText(screen.getByRole('searchbox'), 'lee');
    await pressButton('Leeds, City');

    expect(await screen.findByText('5 pubs near Leeds')).toBeOnTheScreen();
    expect(screen.getByText(/from the centre/)).toBeOnTheScreen();
  });

  it('starts at the town that was chosen before', async () => {
    const phone = await createPhone({ settings: { town: LEEDS_PLACE } });
    phone.services.location.setPermission('denied');

    await renderDiscover(phone);

    expect(await screen.findByText('5 pubs near Leeds')).toBeOnTheScreen();
  });

  it.each(['blocked', 'switchedOff'] as const)(
    'offers the system settings when location is %s',
    async permission => {
      const phone = await createPhone({ settings: { town: LEEDS_PLACE } });
      const { location } = phone.services;
      const openSettings = jest.spyOn(location, 'openSettings');
      location.setPermission(permission);
      await renderDiscover(phone);

      await pressButton('Show pubs near me');
      await userEvent.press(
        within(screen.getByTestId('toast')).getByRole('button', {
          name: 'Open settings',
        }),
      );

      expect(openSettings).toHaveBeenCalledWith(permission);
    },
  );

  it('follows the user once they return from the system settings', async () => {
    const phone = await createPhone();
    const { appLifecycle, location } = phone.services;
    location.setPermission('switchedOff');
    await renderDiscover(phone);

    act(() => appLifecycle.setIsInForeground(false));
    location.setPermission('granted');
    act(() => appLifecycle.setIsInForeground(true));

    expect(await screen.findByText('5 pubs near you')).toBeOnTheScreen();
  });

  it('can try again after a timeout', async () => {
    const phone = await createPhone();
    phone.services.location.setFailure('timedOut');
    await renderDiscover(phone);
    phone.services.location.setPosition(LEEDS);

    await pressButton('Try again');

    expect(await screen.findByText('5 pubs near you')).toBeOnTheScreen();
  });
});

describe('Discover with a poor position', () => {
  async function renderWithFixAge(ageS: number) {
    const phone = await createPhone();
    const timestampMs = phone.services.clock.getNow().getTime() - ageS * 1000;
    phone.services.location.setPosition({ ...LEEDS, timestampMs });
    await renderDiscover(phone);
    await screen.findByText('5 pubs near you');
    return phone;
  }

  it.each([
    [120, 0],
    [121, 1],
  ])(
    'for a fix %d s old shows %d refresh prompts',
    async (ageS, expectedCount) => {
      await renderWithFixAge(ageS);

      expect(screen.queryAllByText(/out of date/)).toHaveLength(expectedCount);
    },
  );

  it('removes the prompt after Refresh', async () => {
    const phone = await renderWithFixAge(300);
    phone.services.location.setPosition(LEEDS);

    await pressButton('Refresh');

    expect(screen.queryByText(/out of date/)).not.toBeOnTheScreen();
  });

  it('warns that the position is approximate', async () => {
    const phone = await createPhone();
    phone.services.location.setPosition({ ...LEEDS, isApproximate: true });

    await renderDiscover(phone);

    expect(await screen.findByText(/is approximate/)).toBeOnTheScreen();
  });
});
