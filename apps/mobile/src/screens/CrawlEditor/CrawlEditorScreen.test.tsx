import {
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  buildCrawl,
  buildCrawlId,
  buildSharedCrawl,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { createPhoneWithCrawls } from '../../../testing/crawlPhone';
import {
  listStopNames,
  renderCrawlScreen,
} from '../../../testing/crawlScreens';
import {
  buildCoordinate,
  buildDailyPeriods,
  buildPub,
  buildPubs,
} from '../../../testing/pubFactory';
import {
  findButton,
  pressButton,
  runAccessibilityAction,
} from '../../../testing/userActions';
import type { Crawl } from '../../domain/crawls/crawl';
import type { Pub } from '../../domain/pubs/pub';
import {
  findActiveCrawl,
  findCrawl,
} from '../../storage/crawls/crawlRepository';

async function renderEditor(crawl: Crawl, pubs?: Pub[]) {
  const phone = await createPhoneWithCrawls([crawl], pubs);
  await renderCrawlScreen(phone, 'CrawlEditor');
  return phone;
}

function runStopAction(pubName: string, actionName: string) {
  return runAccessibilityAction(
    new RegExp(`^Stop \\d+, ${pubName}`),
    actionName,
  );
}

describe('stops', () => {
  it('shows the total walk', async () => {
    await renderEditor(buildCrawl());

    expect(await screen.findByText('200 m · 3 min walking')).toBeOnTheScreen();
  });

  it('labels straight lines when no route can be had', async () => {
    const phone = await createPhoneWithCrawls([buildCrawl()]);
    phone.services.http.setFailure('timeout');

    await renderCrawlScreen(phone, 'CrawlEditor');

    expect(
      await screen.findAllByText('100 m · 1 min · straight line'),
    ).toHaveLength(2);
  });

  it('moves a stop without a drag', async () => {
    await renderEditor(buildCrawl());

    await runStopAction('Pub 3', 'Move up');

    await waitFor(() =>
      expect(listStopNames()).toEqual(['Pub 1', 'Pub 3', 'Pub 2']),
    );
  });

  it('puts a removed stop back on Undo', async () => {
    await renderEditor(buildCrawl());
    await runStopAction('Pub 2', 'Remove');
    await screen.findByText('2 stops');

    await pressButton('Undo');

    await waitFor(() =>
      expect(listStopNames()).toEqual(['Pub 1', 'Pub 2', 'Pub 3']),
    );
  });

  it('removes a stop when VoiceOver activates its covered button', async () => {
    await renderEditor(buildCrawl());

    await fireEventAsync(await findButton('Remove Pub 2'), 'accessibilityTap');

    expect(await screen.findByText('2 stops')).toBeOnTheScreen();
  });

  it("disables a row's swipe while it is dragged", async () => {
    await renderEditor(buildCrawl());

    await fireEventAsync(await findButton('Drag to reorder Pub 2'), 'pressIn');

    const row = within(await screen.findByTestId('dragged-stop'));
    expect(row.UNSAFE_getByType(Swipeable).props.enabled).toBe(false);
  });

  it('gives a member no way to edit', async () => {
    await renderEditor(buildSharedCrawl({ role: 'member' }));

    await screen.findByText('8 going · Only the organiser can edit');

    expect(
      screen.queryAllByLabelText(/Add stop|Optimise|Drag|Date/),
    ).toHaveLength(0);
  });
});

describe('Optimise order', () => {
  const pubs = [0, 400, -150, 100].map((offsetM, index) =>
    buildPub({
      id: `node/${index + 1}`,
      name: `At ${offsetM}`,
      ...buildCoordinate(offsetM),
    }),
  );

  it('says how much walking it saved', async () => {
    await renderEditor(buildCrawl({ stopCount: 4 }), pubs);

    await pressButton('Optimise order');

    expect(await screen.findByText('Saved 300 m of walking')).toBeOnTheScreen();
  });

  it('applies the shorter order that it offers', async () => {
    await renderEditor(buildCrawl({ stopCount: 4 }), pubs);
    await pressButton('Optimise order');

    await pressButton('Use it');

    await waitFor(() =>
      expect(listStopNames()).toEqual(['At 0', 'At -150', 'At 100', 'At 400']),
    );
  });

  it('uses straight lines when the server does not answer', async () => {
    const { services } = await renderEditor(buildCrawl({ stopCount: 4 }), pubs);
    services.http.setFailure('timeout');

    await pressButton('Optimise order');

    expect(
      await screen.findByText('Saved about 300 m of walking'),
    ).toBeOnTheScreen();
  });
});

describe('a pub that shuts during the stay', () => {
  const crawl = buildCrawl({ stopCount: 2, startTime: '22:00' });
  const pubs = buildPubs(4).map(pub =>
    ['Pub 2', 'Pub 3'].includes(pub.name)
      ? { ...pub, openingPeriods: buildDailyPeriods(12, 23) }
      : pub,
  );

  it('gets a warning', async () => {
    await renderEditor(crawl, pubs);

    expect(await screen.findByText('22:46 · Shuts at 23:00')).toBeOnTheScreen();
  });

  it('is counted above the list', async () => {
    await renderEditor(crawl, pubs);

    expect(
      await screen.findByText("1 pub won't be open for your whole stay"),
    ).toBeOnTheScreen();
  });

  it('is swapped for the nearest pub that is not shut', async () => {
    await renderEditor(crawl, pubs);
    await pressButton('Swap Pub 2');

    await userEvent.press(await screen.findByTestId('pub-row'));

    await waitFor(() => expect(listStopNames()).toEqual(['Pub 1', 'Pub 4']));
  });
});

describe('starting', () => {
  it.each(['Share', 'Start'])('disables %s with one stop', async name => {
    await renderEditor(buildCrawl({ stopCount: 1 }));

    expect(await findButton(name)).toBeDisabled();
  });

  it.each([
    ['Show my stop', true],
    ['Keep it private', false],
  ])('records "%s" for a shared crawl', async (answer, expected) => {
    const { database } = await renderEditor(buildSharedCrawl());

    await pressButton('Start');
    await pressButton(answer);

    await screen.findByText('Stop 1 of 3');
    expect(await findActiveCrawl(database)).toMatchObject({
      sharesProgress: expected,
    });
  });

  it("dismisses a plan edit's Undo", async () => {
    await renderEditor(buildCrawl());
    await runStopAction('Pub 2', 'Remove');
    await screen.findByText('Removed Pub 2');

    await pressButton('Start');

    await screen.findByText('Stop 1 of 2');
    expect(
      screen.queryByRole('button', { name: 'Undo' }),
    ).not.toBeOnTheScreen();
  });

  it('ends the active crawl after asking', async () => {
    const activeCrawl = walkCrawl(buildCrawl({ id: buildCrawlId(2) }));
    const phone = await createPhoneWithCrawls([buildCrawl(), activeCrawl]);
    await renderCrawlScreen(phone, 'CrawlEditor');

    await pressButton('Start');
    await pressButton('End it and start this one');

    await screen.findByText('Stop 1 of 3');
    expect(await findCrawl(phone.database, activeCrawl.id)).toMatchObject({
      state: 'finished',
    });
  });
});
