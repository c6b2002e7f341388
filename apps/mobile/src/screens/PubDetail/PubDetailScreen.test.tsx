import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhone, type Phone } from '../../../testing/phone';
import { updateMark } from '../../../testing/phoneActions';
import {
  buildCoordinate,
  buildOpeningPeriod,
  buildPub,
  LEEDS,
} from '../../../testing/pubFactory';
import { renderScreen } from '../../../testing/render';
import { pressButton, pressControl } from '../../../testing/userActions';
import type { Pub } from '../../domain/pubs/pub';
import { discoveryRoutes } from '../../navigation/discoveryRoutes';

function renderDetail(phone: Phone) {
  return renderScreen(phone, {
    routes: discoveryRoutes,
    route: { name: 'PubDetail', params: { pubId: 'node/1' } },
  });
}

async function renderPub(fields: Partial<Pub> = {}) {
  const phone = await createPhone({
    pubs: [buildPub(fields)],
    email: 'sam@example.com',
  });
  await renderDetail(phone);
  await screen.findByRole('heading', { name: 'The Crown' });
  return phone;
}

describe('details', () => {
  it.each([
    ['Hours unknown', {}],
    ['Open from 2pm', { openingHours: 'Open from 2pm' }],
    [
      'Open until 02:00',
      { openingPeriods: [buildOpeningPeriod('Sat', 12, 26)] },
    ],
    ['Closed down', { isClosed: true }],
  ])('shows "%s"', async (expected, fields) => {
    await renderPub(fields);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("expands to the week's hours", async () => {
    await renderPub({ openingPeriods: [buildOpeningPeriod('Sat', 12, 26)] });

    await pressButton(/^Opening hours/);

    expect(screen.getByText('12:00–02:00')).toBeOnTheScreen();
  });

  it("says when the distance is from a town's centre", async () => {
    const town = { name: 'Leeds', label: 'City', ...buildCoordinate(300) };

    await renderDetail(await createPhone({ settings: { town } }));

    expect(
      await screen.findByText('300 m from the centre of Leeds'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Directions', `geo:${LEEDS.lat},${LEEDS.lon}`],
    ['0113 496 0000', 'tel:01134960000'],
    ['crown.example', 'https://crown.example'],
  ])('"%s" opens %s', async (label, expectedUrl) => {
    const phone = await renderPub({
      phone: '0113 496 0000',
      website: 'https://crown.example',
    });

    await pressButton(label);

    expect(phone.services.links.openedUrls).toEqual([expectedUrl]);
  });

  it('does not let a closed pub be added to a crawl', async () => {
    await renderPub({ isClosed: true });

    expect(screen.getByRole('button', { name: 'Add to crawl' })).toBeDisabled();
  });

  it('opens from the cache when the server fails', async () => {
    const phone = await createPhone({ cachedPubs: [buildPub()] });
    phone.services.http.setFailure('serverError');

    await renderDetail(phone);

    expect(
      await screen.findByRole('heading', { name: 'The Crown' }),
    ).toBeOnTheScreen();
  });

  it('needs a connection for a pub that is not cached', async () => {
    const phone = await createPhone();
    phone.services.connectivity.setIsOnline(false);
    phone.services.http.setFailure('droppedRequest');

    await renderDetail(phone);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('loads a pub that is not cached on a retry', async () => {
    const phone = await createPhone();
    phone.services.http.setFailure('serverError');
    await renderDetail(phone);
    await screen.findByText("Couldn't load this pub");
    phone.services.http.clearFailure();

    await pressButton('Try again');

    expect(
      await screen.findByRole('heading', { name: 'The Crown' }),
    ).toBeOnTheScreen();
  });

  it('says when the server does not know the pub', async () => {
    await renderDetail(await createPhone({ pubs: [] }));

    expect(await screen.findByText('Pub not found')).toBeOnTheScreen();
  });
});

describe('marks', () => {
  it('clears Want to visit when Visited is ticked', async () => {
    const phone = await createPhone({ cachedPubs: [buildPub()] });
    await updateMark(phone, { wantToVisit: true });
    await renderDetail(phone);

    await pressControl('checkbox', 'Visited');

    await waitFor(() =>
      expect(
        screen.getByRole('checkbox', { checked: true }),
      ).toHaveAccessibleName('Visited'),
    );
  });

  it('reports a failed save', async () => {
    const phone = await renderPub();
    jest
      .spyOn(phone.services.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('disk full'));

    await pressControl('checkbox', 'Favourite');

    expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Favourite')).not.toBeChecked();
  });
});

describe('reports', () => {
  async function reportQuiz(dayName: string) {
    await pressButton(/^Report quiz night/);
    await pressControl('radio', dayName);
  }

  it('asks a signed-out user to sign in', async () => {
    const { unhandledRoutes } = await renderDetail(await createPhone());

    await pressControl('radio', 'Are dogs welcome? Yes');

    expect(unhandledRoutes).toMatchObject([{ name: 'SignIn' }]);
  });

  it('shows no quiz badge for one report', async () => {
    await renderPub({ quizReports: 1, quizDay: 'Tue' });

    expect(screen.queryByText('Quiz Tue')).not.toBeOnTheScreen();
  });

  it('shows the quiz badge after the second report', async () => {
    await renderPub({ quizReports: 1, quizDay: 'Tue' });

    await reportQuiz('Tuesday');

    expect(await screen.findByText('Quiz Tue')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-23T19:59:00Z', /already reported this quiz/],
    ['2027-01-23T20:00:00Z', /You said Monday/],
  ])('answers a repeat quiz report at %s with %s', async (now, expected) => {
    const phone = await renderPub();
    await reportQuiz('Tuesday');
    await screen.findByText('You said Tuesday');
    phone.services.http.setFailure('timeout');
    phone.services.clock.setNow(now);

    await reportQuiz('Monday');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('sends an offline answer when the connection returns', async () => {
    const { services } = await renderPub();
    act(() => services.connectivity.setIsOnline(false));
    await pressControl('radio', 'Are dogs welcome? Yes');
    await screen.findByText('Waiting to send');

    act(() => services.connectivity.setIsOnline(true));

    expect(await screen.findByText('Dog friendly')).toBeOnTheScreen();
  });

  it('corrects a known feature', async () => {
    await renderPub({ beerGarden: true });

    await pressControl('radio', 'Is there a beer garden? No');

    await waitFor(() =>
      expect(screen.queryByText('Beer garden')).not.toBeOnTheScreen(),
    );
  });
});
