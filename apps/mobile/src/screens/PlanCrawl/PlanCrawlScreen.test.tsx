import { screen, waitFor } from '@testing-library/react-native';

import { createPhoneWithCrawls } from '../../../testing/crawlPhone';
import { listStopNames } from '../../../testing/crawlScreens';
import { createPhone, type Phone } from '../../../testing/phone';
import { updateMark } from '../../../testing/phoneActions';
import { buildPubs } from '../../../testing/pubFactory';
import { renderScreen } from '../../../testing/render';
import { findButton, pressButton } from '../../../testing/userActions';
import type { Pub } from '../../domain/pubs/pub';
import { crawlRoutes } from '../../navigation/crawlRoutes';
import { filtersChanged } from '../../store/pubs/discoverSlice';

function renderPlanner(phone: Phone, start?: Pub) {
  return renderScreen(phone, {
    routes: crawlRoutes,
    route: { name: 'PlanCrawl', params: { start } },
  });
}

it('plans four stops from the user by default', async () => {
  await renderPlanner(await createPhoneWithCrawls([]));

  await waitFor(() =>
    expect(listStopNames()).toEqual(['Pub 1', 'Pub 2', 'Pub 3', 'Pub 4']),
  );
});

it('starts from a chosen pub', async () => {
  await renderPlanner(await createPhoneWithCrawls([]), buildPubs(10).at(-1));

  await waitFor(() =>
    expect(listStopNames()).toEqual(['Pub 10', 'Pub 9', 'Pub 8', 'Pub 7']),
  );
});

it('offers a saved pub as the start', async () => {
  const phone = await createPhoneWithCrawls([]);
  await updateMark(phone, { favourite: true }, 'node/9');
  await renderPlanner(phone);

  await pressButton('From here');
  await pressButton(/^Pub 9,/);

  expect(await screen.findByText('From Pub 9')).toBeOnTheScreen();
});

it('shuffles in another pub', async () => {
  await renderPlanner(await createPhoneWithCrawls([]));

  await pressButton('Shuffle');

  await waitFor(() => expect(listStopNames()).toContain('Pub 5'));
});

it('saves an editable draft', async () => {
  await renderPlanner(await createPhoneWithCrawls([]));
  await screen.findByText('Pub 4');

  await pressButton('Save and edit');

  expect(
    await screen.findByLabelText('Drag to reorder Pub 4'),
  ).toBeOnTheScreen();
});

it('says when fewer pubs match than were asked for', async () => {
  await renderPlanner(await createPhoneWithCrawls([], buildPubs(3)));

  expect(await screen.findByText(/Only 3 pubs match/)).toBeOnTheScreen();
});

it('finds more pubs by looking further', async () => {
  await renderPlanner(await createPhoneWithCrawls([], buildPubs(4, 900)));

  await pressButton('Look further');

  await waitFor(() => expect(listStopNames()).toHaveLength(4));
});

it("starts with Discover's filters", async () => {
  const phone = await createPhoneWithCrawls([]);
  phone.dispatch(filtersChanged(['dogFriendly']));

  await renderPlanner(phone);

  expect(await screen.findByText('Too few pubs match')).toBeOnTheScreen();
});

it('asks for a start when there is no location', async () => {
  const phone = await createPhoneWithCrawls([]);
  phone.services.location.setPermission('denied');

  await renderPlanner(phone);

  expect(await findButton('Choose a start')).toBeOnTheScreen();
});

it('recovers from a failed download', async () => {
  const phone = await createPhone({ pubs: buildPubs(4) });
  phone.services.http.setFailure('timeout');
  await renderPlanner(phone);
  await screen.findByText("Couldn't load pubs");
  phone.services.http.clearFailure();

  await pressButton('Try again');

  await waitFor(() => expect(listStopNames()).toHaveLength(4));
});
