import {
  act,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';

import {
  buildCrawl,
  buildSharedCrawl,
  buildStopId,
  CRAWL_START,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { createPhoneWithCrawls } from '../../../testing/crawlPhone';
import { renderCrawlScreen } from '../../../testing/crawlScreens';
import type { Phone } from '../../../testing/phone';
import {
  buildCoordinate,
  buildDailyPeriods,
  buildPubs,
} from '../../../testing/pubFactory';
import { pressButton } from '../../../testing/userActions';
import type { Crawl } from '../../domain/crawls/crawl';
import { advanceCrawl } from '../../domain/crawls/progress';

const IN_FIRST_PUB = walkCrawl(buildCrawl(), 1);
const WALKING_TO_SECOND_PUB = advanceCrawl(IN_FIRST_PUB, CRAWL_START);

/** The pubs are 400 m apart, and the user starts at the first. */
async function renderCrawlMode(crawl: Crawl, pubs = buildPubs(3, 400)) {
  const phone = await createPhoneWithCrawls([crawl], pubs);
  await renderCrawlScreen(phone, 'CrawlMode');
  await screen.findByText(/^Stop \d of 3$/);
  return phone;
}

describe('progress', () => {
  it('says which pub the user is in after Arrived', async () => {
    await renderCrawlMode(walkCrawl(buildCrawl()));

    await pressButton('Arrived');

    expect(await screen.findByText("You're at Pub 1")).toBeOnTheScreen();
  });

  it('asks about an unknown feature of that pub', async () => {
    await renderCrawlMode(IN_FIRST_PUB);

    expect(await screen.findByText('Are dogs welcome?')).toBeOnTheScreen();
  });

  it('goes back a stop when Skip is undone', async () => {
    await renderCrawlMode(walkCrawl(buildCrawl()));
    await pressButton('Skip');
    await screen.findByText('Stop 2 of 3');

    await pressButton('Undo');

    expect(await screen.findByText('Stop 1 of 3')).toBeOnTheScreen();
  });

  it('returns from the summary when the last arrival is undone', async () => {
    await renderCrawlMode(walkCrawl(buildCrawl(), 2));
    await pressButton('Arrived');
    await screen.findByText('Crawl finished');

    await pressButton('Undo');

    expect(await screen.findByText('Stop 3 of 3')).toBeOnTheScreen();
  });

  it('ends early after asking', async () => {
    await renderCrawlMode(IN_FIRST_PUB);
    await pressButton('End crawl');

    await userEvent.press(
      within(screen.getByLabelText('Call it a night?')).getByText('End crawl'),
    );

    expect(await screen.findByText('Crawl finished')).toBeOnTheScreen();
  });
});

describe('guidance', () => {
  it('counts the distance down as the user walks', async () => {
    const { services } = await renderCrawlMode(WALKING_TO_SECOND_PUB);

    await act(async () => services.location.setPosition(buildCoordinate(240)));

    expect(await screen.findByText('160 m · 2 min')).toBeOnTheScreen();
  });

  it('finds a new route when the user leaves the saved one', async () => {
    const { services } = await renderCrawlMode(WALKING_TO_SECOND_PUB);

    await act(async () => services.location.setPosition(buildCoordinate(-400)));

    expect(await screen.findByText('800 m · 10 min')).toBeOnTheScreen();
  });

  it('says when the user is within 40 m', async () => {
    const { services } = await renderCrawlMode(WALKING_TO_SECOND_PUB);

    await act(async () => services.location.setPosition(buildCoordinate(365)));

    expect(await screen.findByText("You're here")).toBeOnTheScreen();
  });

  it('gives a straight-line distance offline', async () => {
    const { services } = await renderCrawlMode(WALKING_TO_SECOND_PUB);
    await screen.findByText('400 m · 5 min');

    await act(async () => services.connectivity.setIsOnline(false));

    expect(
      await screen.findByText('400 m · 5 min · straight line'),
    ).toBeOnTheScreen();
  });
});

describe('the location watch', () => {
  it.each([
    [
      'the app is in the background',
      (phone: Phone) =>
        act(async () => phone.services.appLifecycle.setIsInForeground(false)),
    ],
    ['another screen is on top', () => pressButton('All stops')],
  ])('stops when %s', async (_, leaveScreen) => {
    const phone = await renderCrawlMode(WALKING_TO_SECOND_PUB);
    await waitFor(() =>
      expect(phone.services.location.getWatcherCount()).toBe(1),
    );

    await leaveScreen(phone);

    await waitFor(() =>
      expect(phone.services.location.getWatcherCount()).toBe(0),
    );
  });
});

describe('a member behind the group', () => {
  const crawl = {
    ...walkCrawl(buildSharedCrawl({ role: 'member' })),
    ownerStopId: buildStopId(3),
    ownerStopReachedAt: '2027-01-16T19:16:00.000Z',
  };

  it('sees where the group is and since when', async () => {
    await renderCrawlMode(crawl);

    expect(
      await screen.findByText('Group reached Pub 3 · 44 min ago'),
    ).toBeOnTheScreen();
  });

  it('catches up in one tap', async () => {
    await renderCrawlMode(crawl);

    await pressButton('Catch up');

    expect(await screen.findByText('Stop 3 of 3')).toBeOnTheScreen();
  });
});

describe('a pub that shuts during the stay', () => {
  const pubs = buildPubs(3, 400).map(pub => ({
    ...pub,
    openingPeriods: buildDailyPeriods(12, 20.5),
  }));

  it("is timed from the user's position", async () => {
    const { services } = await renderCrawlMode(walkCrawl(buildCrawl()), pubs);

    await act(async () => services.location.setPosition(buildCoordinate(-800)));

    expect(
      await screen.findByText('Shuts at 20:30, due 20:10'),
    ).toBeOnTheScreen();
  });

  it('can be swapped by the organiser', async () => {
    await renderCrawlMode(walkCrawl(buildSharedCrawl()), pubs);

    await pressButton('Swap');

    expect(await screen.findByText('Swap stop')).toBeOnTheScreen();
  });

  it('gives a member the warning without Swap', async () => {
    await renderCrawlMode(
      walkCrawl(buildSharedCrawl({ role: 'member' })),
      pubs,
    );

    await screen.findByText(/^Shuts at 20:30/);

    expect(
      screen.queryByRole('button', { name: 'Swap' }),
    ).not.toBeOnTheScreen();
  });
});

describe('All stops', () => {
  it('lets a member choose the next stop', async () => {
    await renderCrawlMode(walkCrawl(buildSharedCrawl({ role: 'member' })));
    await pressButton('All stops');

    await pressButton(/^Stop 3,/);
    await pressButton('Go here next');

    expect(await screen.findByText('Stop 3 of 3')).toBeOnTheScreen();
  });

  it('labels a stop that was passed', async () => {
    await renderCrawlMode(advanceCrawl(walkCrawl(buildCrawl()), CRAWL_START));

    await pressButton('All stops');

    expect(
      await screen.findByLabelText('Stop 1, Pub 1, Passed'),
    ).toBeOnTheScreen();
  });

  it('closes Crawl Mode too when the crawl is deleted', async () => {
    const phone = await createPhoneWithCrawls([IN_FIRST_PUB]);
    const { navigation } = await renderCrawlScreen(phone, 'CrawlMode');
    await pressButton('All stops');

    await pressButton('Options for Birthday crawl');
    await pressButton('Delete crawl');
    await pressButton('Delete');

    await waitFor(() => expect(navigation.canGoBack()).toBe(false));
  });
});

it("tells the organiser when the group can't see their stop yet", async () => {
  await renderCrawlMode(
    walkCrawl(buildSharedCrawl({ sharesProgress: true }), 1),
  );

  expect(
    screen.getByText('8 going · Changes waiting to send'),
  ).toBeOnTheScreen();
});
