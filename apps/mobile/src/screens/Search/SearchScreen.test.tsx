import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PUBS } from '../../../dev/fakeApi/sampleData';
import { createPhone, type Phone } from '../../../testing/phone';
import { listRequestedRoutes } from '../../../testing/phoneActions';
import { renderScreen } from '../../../testing/render';
import { pressButton } from '../../../testing/userActions';
import { discoveryRoutes } from '../../navigation/discoveryRoutes';

function renderSearch(phone: Phone) {
  return renderScreen(phone, {
    routes: discoveryRoutes,
    route: { name: 'Search' },
  });
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

describe('SearchScreen', () => {
  it('does not search for one character', async () => {
    const phone = await createPhone();
    await renderSearch(phone);

    typeQuery('c');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
    expect(listRequestedRoutes(phone)).toEqual([]);
  });

  it('opens a picked pub', async () => {
    const { navigation } = await renderSearch(await createPhone());

    typeQuery('cr');
    await pressButton(/^The Crown/);

    expect(navigation.getCurrentRoute()?.params).toEqual({ pubId: 'node/1' });
  });

  it('picks the place of that name when the search key is pressed early', async () => {
    const phone = await createPhone();
    await renderSearch(phone);

    typeQuery('york ');
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');

    await waitFor(() =>
      expect(phone.store.getState().settings.town?.name).toBe('York'),
    );
  });

  it('says when nothing matches', async () => {
    await renderSearch(await createPhone());

    typeQuery('zzqx');

    expect(
      await screen.findByText('No pubs found, try a wider area'),
    ).toBeOnTheScreen();
  });

  it('keeps newer results when an older response arrives late', async () => {
    const phone = await createPhone();
    let releaseResponse = () => {};
    const release = new Promise<void>(resolve => (releaseResponse = resolve));
    phone.services.http.delayNextResponse(/search/, () => release);
    await renderSearch(phone);
    typeQuery('crown');
    await waitFor(() =>
      expect(listRequestedRoutes(phone)).toEqual(['GET /search']),
    );
    typeQuery('anchor');
    await screen.findByText('The Anchor');

    await act(async () => releaseResponse());

    expect(screen.getByText('The Anchor')).toBeOnTheScreen();
    expect(screen.queryByText('The Crown')).not.toBeOnTheScreen();
  });

  it('replaces earlier results with cached matches while the server has not answered', async () => {
    const phone = await createPhone({ cachedPubs: SAMPLE_PUBS.slice(1) });
    await renderSearch(phone);
    typeQuery('crown');
    await screen.findByText('The Crown');
    phone.services.http.delayNextResponse(
      /search/,
      () => new Promise(() => {}),
    );

    typeQuery('anchor');

    expect(await screen.findByText('The Anchor')).toBeOnTheScreen();
  });

  it('credits OpenStreetMap under the results', async () => {
    await renderSearch(await createPhone());

    typeQuery('crown');

    expect(await screen.findByText(/OpenStreetMap/)).toBeOnTheScreen();
  });

  it('searches cached pubs when offline', async () => {
    const phone = await createPhone({ cachedPubs: SAMPLE_PUBS, pubs: [] });
    phone.services.connectivity.setIsOnline(false);
    await renderSearch(phone);

    typeQuery('crown');

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });

  it('can repeat a failed search', async () => {
    const phone = await createPhone();
    phone.services.http.setFailure('timeout');
    await renderSearch(phone);
    typeQuery('crown');
    await screen.findByText("Couldn't search");
    phone.services.http.clearFailure();

    await pressButton('Try again');

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  async function renderAfterPickingPub() {
    await renderSearch(await createPhone());
    typeQuery('crown');
    await pressButton(/^The Crown/);
    await pressButton('Back');
    await pressButton('Clear search');
  }

  it('lists a picked pub under the empty field', async () => {
    await renderAfterPickingPub();

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    await renderAfterPickingPub();

    await pressButton('Clear recent searches');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });
});
