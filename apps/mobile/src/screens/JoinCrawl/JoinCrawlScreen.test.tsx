import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildCrawl } from '../../../testing/crawlFactory';
import { createOwnerPhone } from '../../../testing/crawlPhone';
import { createPhone, type Phone } from '../../../testing/phone';
import { saveAndShareCrawl } from '../../../testing/phoneActions';
import { renderScreen } from '../../../testing/render';
import { findButton, pressButton } from '../../../testing/userActions';
import { RootStack } from '../../navigation/RootStack';
import { JoinCrawlScreen } from './JoinCrawlScreen';

async function createInvitation(guestEmail?: string) {
  const owner = await createOwnerPhone();
  const crawl = await saveAndShareCrawl(owner, buildCrawl());
  const guest = await createPhone({
    fakeApi: owner.fakeApi,
    email: guestEmail,
  });
  return { owner, guest, crawl, code: crawl.shareCode! };
}

function renderJoinCrawl(phone: Phone, code = '') {
  return renderScreen(phone, {
    routes: <RootStack.Screen name="JoinCrawl" component={JoinCrawlScreen} />,
    route: { name: 'JoinCrawl', params: { code } },
  });
}

it('previews a typed code without an account', async () => {
  const { guest, code } = await createInvitation();
  await renderJoinCrawl(guest);

  fireEvent.changeText(screen.getByLabelText('Crawl code'), code.toLowerCase());

  expect(await screen.findByText('Birthday crawl')).toBeOnTheScreen();
});

it('previews a pasted link', async () => {
  const { guest, crawl } = await createInvitation();
  guest.services.clipboard.setText(crawl.shareUrl!);
  await renderJoinCrawl(guest);

  await pressButton('Paste code or link');

  expect(await screen.findByText('Birthday crawl')).toBeOnTheScreen();
});

it('explains a clipboard that holds no code', async () => {
  await renderJoinCrawl(await createPhone());

  await pressButton('Paste code or link');

  expect(
    await screen.findByText('Copy the code or the link first'),
  ).toBeOnTheScreen();
});

it('reports an unknown code', async () => {
  await renderJoinCrawl(await createPhone(), 'ZZZZZZ');

  expect(await screen.findByText('Code not found')).toBeOnTheScreen();
});

it.each(['droppedRequest', 'timeout', 'captivePortal'] as const)(
  'asks for a connection after %s',
  async failure => {
    const phone = await createPhone();
    phone.services.http.setFailure(failure);

    await renderJoinCrawl(phone, 'H4WQ9D');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  },
);

it('announces an unknown code to screen readers', async () => {
  await renderJoinCrawl(await createPhone(), 'ZZZZZZ');

  await screen.findByText('Code not found');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Code not found',
  );
});

it('retries with the same code', async () => {
  const { guest, code } = await createInvitation();
  guest.services.http.setFailure('timeout');
  await renderJoinCrawl(guest, code);
  await screen.findByText('Needs connection');
  guest.services.http.clearFailure();

  await pressButton('Try again');

  expect(await screen.findByText('Birthday crawl')).toBeOnTheScreen();
});

it('asks a signed-out guest to sign in before joining', async () => {
  const { guest, code } = await createInvitation();
  const { unhandledRoutes } = await renderJoinCrawl(guest, code);

  await pressButton('Join');

  expect(unhandledRoutes).toMatchObject([{ name: 'SignIn' }]);
});

it('opens the crawl after joining', async () => {
  const { guest, crawl, code } = await createInvitation('guest@example.com');
  const { unhandledRoutes } = await renderJoinCrawl(guest, code);

  await pressButton('Join');

  await waitFor(() =>
    expect(unhandledRoutes).toMatchObject([
      { name: 'CrawlEditor', params: { crawlId: crawl.id } },
    ]),
  );
});

it('offers to open a crawl that the user already has', async () => {
  const { owner, code } = await createInvitation();

  await renderJoinCrawl(owner, code);

  expect(await findButton('Open crawl')).toBeOnTheScreen();
});
