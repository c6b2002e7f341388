import { renderAsync, screen } from '@testing-library/react-native';

import { SAMPLE_PUBS } from '../dev/fakeApi/sampleData';
import { createPhone, createPhoneServices } from '../testing/phone';
import { pressButton } from '../testing/userActions';
import { App } from './App';

// The app's own store has cache timers that a test cannot cancel.
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function findDiscoverTab() {
  return screen.findByRole('tab', { name: 'Discover' });
}

function silenceExpectedErrors() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
}

describe('before "Yes" at the age gate', () => {
  it.each([
    ['keyValueStore', 'setItem'],
    ['sqlite', 'openDatabase'],
    ['connectivity', 'watchOnlineState'],
    ['http', 'adapter'],
  ] as const)('%s.%s is not called', async (serviceName, methodName) => {
    const { services } = createPhoneServices();
    const method = jest.fn();
    Object.assign(services[serviceName], { [methodName]: method });
    await renderAsync(<App services={services} />);

    await pressButton('No');

    expect(method).not.toHaveBeenCalled();
  });
});

it('clears a token that outlived a reinstall', async () => {
  const { services } = createPhoneServices();
  await services.keychain.setToken('token-of-earlier-install');
  await renderAsync(<App services={services} />);

  await pressButton('Yes');
  await screen.findByRole('button', { name: 'Allow location' });

  expect(await services.keychain.getToken()).toBeNull();
});

it('opens on Discover for a returning user', async () => {
  const { services } = await createPhone();

  await renderAsync(<App services={services} />);

  expect(await findDiscoverTab()).toBeSelected();
});

it('opens when the keychain is unavailable', async () => {
  const { services } = await createPhone({ email: 'sam@example.com' });
  jest
    .spyOn(services.keychain, 'getToken')
    .mockRejectedValue(new Error('keychain locked'));
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  await renderAsync(<App services={services} />);

  expect(await findDiscoverTab()).toBeOnTheScreen();
});

it.each(['timeout', 'captivePortal', 'malformedBody'] as const)(
  'keeps showing cached pubs after a %s',
  async failure => {
    const { services } = await createPhone({ cachedPubs: SAMPLE_PUBS });
    services.http.setFailure(failure);

    await renderAsync(<App services={services} />);
    await screen.findByText("Couldn't refresh");

    expect(screen.getByText('The Crown')).toBeOnTheScreen();
  },
);

describe('when the database will not open', () => {
  async function renderWithFailingDatabase() {
    const { services } = await createPhone({ cachedPubs: SAMPLE_PUBS });
    services.http.setFailure('droppedRequest');
    jest
      .spyOn(services.sqlite, 'openDatabase')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    const hideLaunchScreen = jest.spyOn(
      services.appLifecycle,
      'hideLaunchScreen',
    );
    silenceExpectedErrors();
    await renderAsync(<App services={services} />);
    return { hideLaunchScreen };
  }

  it('says so', async () => {
    await renderWithFailingDatabase();

    expect(screen.getByText("Couldn't open your saved data")).toBeOnTheScreen();
  });

  it('hides the launch screen', async () => {
    const { hideLaunchScreen } = await renderWithFailingDatabase();

    expect(hideLaunchScreen).toHaveBeenCalled();
  });

  it('shows the stored data after a retry', async () => {
    await renderWithFailingDatabase();

    await pressButton('Try again');

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });
});

it('asks for an update when the database is from a newer version', async () => {
  const { services, database } = await createPhone();
  await database.run('PRAGMA user_version = 999');
  silenceExpectedErrors();

  await renderAsync(<App services={services} />);

  expect(await screen.findByText('Ginnel needs updating')).toBeOnTheScreen();
});

it('offers a way back after a screen throws', async () => {
  const { services } = await createPhone();
  const MapView = jest.fn((): null => {
    throw new Error('map failed to render');
  });
  silenceExpectedErrors();
  await renderAsync(<App services={{ ...services, MapView }} />);
  await screen.findByText('Something went wrong');

  MapView.mockReturnValue(null);
  await pressButton('Try again');

  expect(await findDiscoverTab()).toBeOnTheScreen();
});
