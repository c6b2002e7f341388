import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createCrawlGroup, syncPhones } from '../../testing/phone';
import {
  listRequestedRoutes,
  removeCrawl,
  renameCrawl,
} from '../../testing/phoneActions';
import { renderScreen } from '../../testing/render';
import { useGetCrawlQuery } from '../store/crawls/crawlsApi';
import { useLiveCrawl } from './useLiveCrawl';

function LiveCrawlName({ crawlId }: { crawlId: string }) {
  const { data: crawl } = useGetCrawlQuery(crawlId);
  useLiveCrawl(crawl);
  return <Text>{crawl?.isDetached ? 'Detached' : crawl?.name}</Text>;
}

/** Renders two subscribers on the member's phone and waits for the socket. */
async function renderMemberScreen() {
  const group = await createCrawlGroup();
  const { member, crawl } = group;
  const serverCrawl = member.fakeApi.state.crawlsByCode.get(
    String(crawl.shareCode),
  );
  const countSockets = () => serverCrawl?.eventListeners.size;
  const content = ['editor', 'mode'].map(key => (
    <LiveCrawlName key={key} crawlId={crawl.id} />
  ));
  await renderScreen(member, { content });
  await waitFor(() => expect(countSockets()).toBeGreaterThan(0));
  return { ...group, serverCrawl, countSockets };
}

it("shows the owner's edit with no refresh", async () => {
  const { owner, crawl } = await renderMemberScreen();
  await renameCrawl(owner, crawl, 'Renamed');

  await act(() => syncPhones(owner));

  expect(await screen.findAllByText('Renamed')).toHaveLength(2);
});

it('detaches the crawl when the owner deletes it', async () => {
  const { owner, crawl } = await renderMemberScreen();
  await removeCrawl(owner, crawl);

  await act(() => syncPhones(owner));

  expect(await screen.findAllByText('Detached')).toHaveLength(2);
});

it('coalesces a burst of events', async () => {
  const { owner, member, crawl, serverCrawl } = await renderMemberScreen();
  await renameCrawl(owner, crawl, 'Renamed');

  await act(async () => {
    for (let index = 0; index < 30; index += 1) {
      serverCrawl?.eventListeners.forEach(sendEvent => sendEvent());
    }
    await syncPhones(owner, member);
  });
  await screen.findAllByText('Renamed');

  const refreshRoutes = listRequestedRoutes(member).filter(route =>
    route.endsWith(crawl.id),
  );
  expect(refreshRoutes.length).toBeLessThan(10);
});

it('shares one socket between subscribers', async () => {
  const { countSockets } = await renderMemberScreen();

  expect(countSockets()).toBe(1);
});

it('closes the socket in the background', async () => {
  const { member, countSockets } = await renderMemberScreen();

  await act(async () => member.services.appLifecycle.setIsInForeground(false));

  await waitFor(() => expect(countSockets()).toBe(0));
});
