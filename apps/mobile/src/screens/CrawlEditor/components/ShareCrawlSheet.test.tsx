import { screen } from '@testing-library/react-native';

import { buildCrawl, walkCrawl } from '../../../../testing/crawlFactory';
import { createOwnerPhone } from '../../../../testing/crawlPhone';
import type { Phone } from '../../../../testing/phone';
import { shareCrawl } from '../../../../testing/phoneActions';
import { renderScreen } from '../../../../testing/render';
import { pressButton, pressControl } from '../../../../testing/userActions';
import { saveCrawl } from '../../../storage/crawls/crawlRepository';
import { useGetCrawlQuery } from '../../../store/crawls/crawlsApi';
import { ShareCrawlSheet } from './ShareCrawlSheet';

const draft = buildCrawl();
const handleShared = jest.fn();

function StoredCrawlSheet() {
  const { data: crawl } = useGetCrawlQuery(draft.id);
  return (
    crawl && (
      <ShareCrawlSheet
        crawl={crawl}
        onShared={handleShared}
        onClose={jest.fn()}
      />
    )
  );
}

async function createOwner(crawl = draft) {
  const phone = await createOwnerPhone();
  await saveCrawl(phone.database, crawl);
  return phone;
}

function renderSheet(phone: Phone) {
  return renderScreen(phone, { content: <StoredCrawlSheet /> });
}

it('publishes a draft and shows when its code expires', async () => {
  await renderSheet(await createOwner());

  expect(await screen.findByText('Works until Sat 23 Jan')).toBeOnTheScreen();
});

it('asks for a connection when publishing times out', async () => {
  const phone = await createOwner();
  phone.services.http.setFailure('timeout');

  await renderSheet(phone);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('shows an existing code with no connection', async () => {
  const phone = await createOwner();
  await shareCrawl(phone, draft);
  phone.services.http.setFailure('droppedRequest');

  await renderSheet(phone);

  expect(await screen.findByLabelText(/^Code( \w){6}$/)).toBeOnTheScreen();
});

it('copies the code', async () => {
  const phone = await createOwner();
  const { shareCode } = await shareCrawl(phone, draft);
  await renderSheet(phone);

  await pressButton('Copy code');

  expect(await phone.services.clipboard.getText()).toBe(shareCode);
});

it('sends the link', async () => {
  const phone = await createOwner();
  const { shareUrl } = await shareCrawl(phone, draft);
  await renderSheet(phone);

  await pressButton('Send link');

  expect(phone.services.share.sharedItems).toEqual([
    expect.stringContaining(shareUrl!),
  ]);
});

it('says when the code has expired', async () => {
  const phone = await createOwner();
  await shareCrawl(phone, draft);
  phone.services.clock.setNow('2027-01-24T00:00:00.000Z');

  await renderSheet(phone);

  expect(await screen.findByText('This code has expired')).toBeOnTheScreen();
});

it('lets an owner who shares after starting show their stop', async () => {
  await renderSheet(await createOwner(walkCrawl(draft, 1)));

  await pressControl('switch', 'Show the group my stop');

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});
