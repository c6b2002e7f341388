import { act, screen, within } from '@testing-library/react-native';

import { SAMPLE_PUBS } from '../../../dev/fakeApi/sampleData';
import { moveMap, renderDiscover } from '../../../testing/discoveryScreens';
import { createPhone } from '../../../testing/phone';
import {
  buildCoordinate,
  buildPub,
  buildPubs,
  LEEDS,
} from '../../../testing/pubFactory';
import { pressButton, pressControl } from '../../../testing/userActions';

describe('the list', () => {
  it('shows the pubs around the user with their distances', async () => {
    await renderDiscover(await createPhone());

    expect(await screen.findByText('5 pubs near you')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^The Anchor, 100 m/)).toBeOnTheScreen();
  });

  it('opens a pub', async () => {
    const { navigation } = await renderDiscover(await createPhone());

    await pressButton(/^The Anchor/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PubDetail',
      params: { pubId: 'node/2' },
    });
  });

  it('says when it is capped', async () => {
    await renderDiscover(await createPhone({ pubs: buildPubs(1200, 1) }));

    expect(await screen.findByText('Nearest 500 of 1,200')).toBeOnTheScreen();
  });

  it('offers a wider radius when the area has no pubs', async () => {
    await renderDiscover(
      await createPhone({ pubs: [buildPub(buildCoordinate(2000))] }),
    );

    await pressButton('Widen to 3 km');

    expect(await screen.findByText('1 pub near you')).toBeOnTheScreen();
  });

  it('applies a chosen radius', async () => {
    await renderDiscover(await createPhone({ pubs: buildPubs(4, 400) }));

    await pressButton('Search radius, 1.5 km');
    await pressControl('radio', '500 m');

    expect(await screen.findByText('2 pubs near you')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('says how many pubs were left out as unknown', async () => {
    await renderDiscover(await createPhone());

    await pressControl('checkbox', 'Beer garden');

    expect(await screen.findByText('1 pub near you')).toBeOnTheScreen();
    expect(screen.getByText(/^3 pubs left out/)).toBeOnTheScreen();
  });

  it.each(['Beer garden', 'Dog friendly'])(
    'offers outdoor seating instead of %s',
    async filterLabel => {
      await renderDiscover(
        await createPhone({ pubs: [buildPub({ outdoorSeating: true })] }),
      );
      await pressControl('checkbox', filterLabel);

      await pressButton('Try outdoor seating');

      expect(await screen.findByText('The Crown')).toBeOnTheScreen();
    },
  );

  it("shows the active filter's tag on a row that has too many tags", async () => {
    const pub = buildPub({
      beerGarden: true,
      quizReports: 2,
      dogFriendly: true,
    });
    await renderDiscover(await createPhone({ pubs: [pub] }));

    await pressControl('checkbox', 'Dog friendly');

    expect(await screen.findByTestId('pub-row')).toHaveTextContent(
      /Dog friendly/,
    );
  });

  it('finds a match beyond the nearest 500', async () => {
    const match = buildPub({
      id: 'way/1',
      food: true,
      ...buildCoordinate(900),
    });
    await renderDiscover(
      await createPhone({ pubs: [...buildPubs(600, 1), match] }),
    );

    await pressControl('checkbox', 'Food');

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });

  it('adds bars with their chip', async () => {
    await renderDiscover(await createPhone());

    await pressControl('checkbox', 'Include bars');

    expect(await screen.findByText('Velvet')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('shows the pub of a pressed marker above the list', async () => {
    await renderDiscover(await createPhone());
    moveMap(LEEDS, 17);

    await pressButton('Map pin: The Railway');

    expect(
      within(screen.getByTestId('selected-pub')).getByText('The Railway'),
    ).toBeOnTheScreen();
  });

  it('shows only the pubs that the filters list', async () => {
    await renderDiscover(await createPhone());
    moveMap(LEEDS, 17);

    await pressControl('checkbox', 'Dog friendly');

    expect(await screen.findByTestId('map-marker-pub')).toHaveAccessibleName(
      'Map pin: The Anchor',
    );
  });

  it('zooms in on a pressed cluster', async () => {
    const phone = await createPhone({ pubs: buildPubs(2, 60) });
    const renderMap = jest.spyOn(phone.services, 'MapView');
    await renderDiscover(phone);
    moveMap(LEEDS, 12);

    await pressButton('Zoom in on 2 pubs');

    expect(renderMap.mock.lastCall?.[0].camera).toMatchObject({ zoom: 17 });
  });

  it('searches the area that the user panned to', async () => {
    const farAway = buildCoordinate(9000);
    await renderDiscover(await createPhone({ pubs: [buildPub(farAway)] }));
    moveMap(farAway, 15);

    await pressButton('Search this area');

    expect(await screen.findByText('1 pub in this area')).toBeOnTheScreen();
  });
});

describe('connection problems', () => {
  it('shows cached pubs with the offline label', async () => {
    const phone = await createPhone({ cachedPubs: SAMPLE_PUBS });
    phone.services.connectivity.setIsOnline(false);

    await renderDiscover(phone);

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
    expect(
      screen.getByText('Offline, showing saved results'),
    ).toBeOnTheScreen();
  });

  it('loads an unsaved area when the connection returns', async () => {
    const phone = await createPhone();
    phone.services.connectivity.setIsOnline(false);
    await renderDiscover(phone);
    await screen.findByText('Nothing saved for this area');

    act(() => phone.services.connectivity.setIsOnline(true));

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });

  it('shows cached pubs while the server has not answered', async () => {
    const phone = await createPhone({ cachedPubs: SAMPLE_PUBS });
    phone.services.http.delayNextResponse(
      /GET \/pubs$/,
      () => new Promise(() => {}),
    );

    await renderDiscover(phone);

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });

  it.each(['serverError', 'timeout', 'captivePortal'] as const)(
    'keeps cached pubs and shows a toast on %s',
    async failure => {
      const phone = await createPhone({ cachedPubs: SAMPLE_PUBS });
      phone.services.http.setFailure(failure);

      await renderDiscover(phone);

      expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
      expect(await screen.findByText('The Crown')).toBeOnTheScreen();
    },
  );

  it('loads the pubs on Retry', async () => {
    const phone = await createPhone();
    phone.services.http.setFailure('serverError');
    await renderDiscover(phone);
    await screen.findByText("Couldn't load pubs");
    phone.services.http.clearFailure();

    await pressButton('Retry');

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });
});

describe('rankings', () => {
  const rankedPub = {
    ...buildPub(),
    weekSaves: 18,
    weekCrawlAdds: 0,
    totalSaves: 2,
  };

  it('hides a ranking that has no pubs', async () => {
    const phone = await createPhone();
    phone.fakeApi.state.rankings.trending.pubs = [rankedPub];

    await renderDiscover(phone);

    expect(await screen.findByText('Trending')).toBeOnTheScreen();
    expect(screen.queryByText('Hidden gems')).not.toBeOnTheScreen();
  });

  it('labels a ranking of the whole UK', async () => {
    const phone = await createPhone();
    phone.fakeApi.state.rankings.trending = { pubs: [rankedPub], scope: 'uk' };

    await renderDiscover(phone);

    expect(await screen.findByText('Trending across the UK')).toBeOnTheScreen();
  });

  it('gives the distance to a pub in a ranking of the whole UK', async () => {
    const phone = await createPhone();
    const pubs = [{ ...rankedPub, id: 'way/1', ...buildCoordinate(35_000) }];
    phone.fakeApi.state.rankings.trending = { pubs, scope: 'uk' };

    await renderDiscover(phone);

    expect(await screen.findByText('35 km')).toBeOnTheScreen();
  });

  it('switches between rankings', async () => {
    const phone = await createPhone();
    phone.fakeApi.state.rankings.trending.pubs = [rankedPub];
    phone.fakeApi.state.rankings.gems.pubs = [rankedPub];
    await renderDiscover(phone);

    await pressControl('tab', 'Hidden gems');

    expect(await screen.findByText('Saved by just 2 people')).toBeOnTheScreen();
  });
});
