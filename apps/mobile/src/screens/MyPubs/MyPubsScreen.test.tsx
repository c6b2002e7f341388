import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { moveMap } from '../../../testing/discoveryScreens';
import { createPhone } from '../../../testing/phone';
import { updateMark } from '../../../testing/phoneActions';
import { buildPub, buildPubs, LEEDS } from '../../../testing/pubFactory';
import { renderScreen } from '../../../testing/render';
import {
  findButton,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '../../../testing/userActions';
import type { MarkChanges } from '../../domain/pubs/marks';
import type { Pub } from '../../domain/pubs/pub';
import { listCrawls } from '../../storage/crawls/crawlRepository';
import { marksDocument } from '../../storage/pubs/marks';
import { MyPubsScreen } from './MyPubsScreen';

async function renderMyPubs(
  pubs: Pub[],
  changes: MarkChanges = { favourite: true },
) {
  const phone = await createPhone({ cachedPubs: pubs });
  for (const pub of pubs) {
    await updateMark(phone, changes, pub.id);
  }
  const { unhandledRoutes } = await renderScreen(phone, {
    tab: 'MyPubs',
    content: <MyPubsScreen />,
  });
  return { ...phone, unhandledRoutes };
}

async function removeRow(label: RegExp) {
  await runAccessibilityAction(label, 'Remove');
  await screen.findByText('Save pubs from Discover');
}

describe('MyPubsScreen', () => {
  it('points to Discover when empty', async () => {
    await renderMyPubs([]);

    expect(
      await screen.findByText('Save pubs from Discover'),
    ).toBeOnTheScreen();
  });

  it("removes only the open segment's mark", async () => {
    await renderMyPubs([buildPub()], { favourite: true, wantToVisit: true });

    await removeRow(/^The Crown/);

    expect(
      screen.getByRole('tab', { name: 'Want to visit (1)' }),
    ).toBeOnTheScreen();
  });

  it('restores the date of the visit on Undo', async () => {
    const visit = { visited: true, visitedAt: '2026-06-01T18:00:00.000Z' };
    const { documents } = await renderMyPubs([buildPub()], visit);
    await pressControl('tab', 'Visited (1)');
    await removeRow(/^The Crown/);

    await pressButton('Undo');
    await screen.findByText('The Crown');

    expect(await documents.read(marksDocument)).toMatchObject({
      'node/1': visit,
    });
  });

  it('keeps a favourite that has closed down, and says so', async () => {
    await renderMyPubs([buildPub({ isClosed: true })]);

    expect(await screen.findByText('Closed down')).toBeOnTheScreen();
  });

  it('shows the segment on a map', async () => {
    await renderMyPubs(buildPubs(2));

    await pressButton('Map');
    moveMap(LEEDS, 17);

    expect(screen.getAllByTestId('map-marker-pub')).toHaveLength(2);
  });

  it('loads the pubs on a retry after a failed read', async () => {
    const phone = await createPhone({ cachedPubs: [buildPub()] });
    await updateMark(phone, { favourite: true });
    const getItem = jest
      .spyOn(phone.services.keyValueStore, 'getItem')
      .mockRejectedValue(new Error('read failed'));
    await renderScreen(phone, { tab: 'MyPubs', content: <MyPubsScreen /> });
    await screen.findByText("Couldn't load your pubs");
    getItem.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('The Crown')).toBeOnTheScreen();
  });

  it('makes one crawl on a double tap', async () => {
    const { database, unhandledRoutes } = await renderMyPubs(buildPubs(2));
    const button = await findButton('Make a crawl from these');

    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(unhandledRoutes).not.toEqual([]));
    expect(await listCrawls(database)).toHaveLength(1);
  });

  it('makes a crawl from the pubs that are still trading', async () => {
    const closedPub = buildPub({ id: 'way/1', isClosed: true });
    const { database } = await renderMyPubs([...buildPubs(2), closedPub]);

    await pressButton('Make a crawl from these');

    await waitFor(async () =>
      expect(await listCrawls(database)).toMatchObject([
        {
          name: 'My favourites',
          stops: [{ pubId: 'node/1' }, { pubId: 'node/2' }],
        },
      ]),
    );
  });
});
