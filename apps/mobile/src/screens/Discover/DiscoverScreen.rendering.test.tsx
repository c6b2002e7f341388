import { act, screen } from '@testing-library/react-native';

import { moveMap, renderDiscover } from '../../../testing/discoveryScreens';
import { createPhone, type Phone } from '../../../testing/phone';
import { updateMark } from '../../../testing/phoneActions';
import { buildCoordinate, buildPubs, LEEDS } from '../../../testing/pubFactory';
import * as featureTags from '../../components/FeatureTags';
import { refreshPosition } from '../../store/pubs/positionSlice';

async function renderFiveHundredPubs() {
  const phone = await createPhone({ pubs: buildPubs(500, 2) });
  const renderMap = jest.spyOn(phone.services, 'MapView');
  await renderDiscover(phone);
  await screen.findByText('500 pubs near you');
  moveMap(LEEDS, 17);
  await screen.findByLabelText('Pub 6, 10 m');
  return { phone, getMarkers: () => renderMap.mock.lastCall?.[0].markers };
}

async function walkFortyMetres(phone: Phone) {
  phone.services.location.setPosition(buildCoordinate(-40));
  await act(() => phone.dispatch(refreshPosition()));
  await screen.findByLabelText('Pub 1, 40 m');
}

describe('Discover with 500 pubs', () => {
  it('renders one row again when a favourite is toggled', async () => {
    const { phone } = await renderFiveHundredPubs();
    // PubRow calls this once per render.
    const listFeatureTags = jest.spyOn(featureTags, 'listFeatureTags');

    await act(() => updateMark(phone, { favourite: true }, 'node/2'));
    await screen.findByLabelText(/^Pub 2, favourite/);

    expect(listFeatureTags.mock.calls.map(([pub]) => pub.id)).toEqual([
      'node/2',
    ]);
  });

  it('passes the map the same markers after a position update', async () => {
    const { phone, getMarkers } = await renderFiveHundredPubs();
    const markers = getMarkers();

    await walkFortyMetres(phone);

    expect(markers?.length).toBeGreaterThan(10);
    expect(getMarkers()).toBe(markers);
  });

  it('sends no request for a small position update', async () => {
    const { phone } = await renderFiveHundredPubs();
    const requestCount = phone.services.http.requests.length;

    await walkFortyMetres(phone);

    expect(phone.services.http.requests).toHaveLength(requestCount);
  });
});
