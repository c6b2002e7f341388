import { dragStopAbove, getStopRows } from './support/crawlSteps';
import { expect, test } from './support/fixtures';
import {
  createSharedCrawl,
  enterShareCode,
  joinCrawlByLink,
  openJoinCrawl,
} from './support/sharingSteps';

const CRAWL_NAME = 'Friday crawl';
const PUB_NAMES = ['The Crown', 'The Hope & Anchor', 'The Royal Oak'];

test('acceptance 6: a second account enters the code and sees the same stops', async ({
  device: owner,
  secondDevice: guest,
}) => {
  const code = await createSharedCrawl(owner, CRAWL_NAME, PUB_NAMES);
  await guest.completeOnboarding();
  await guest.signIn();

  await openJoinCrawl(guest);
  await enterShareCode(guest, code);
  await guest.pressButton('Join');

  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  await expect(getStopRows(guest)).toContainText(PUB_NAMES);
});

test('acceptance 7: an unknown code is not found', async ({ device, page }) => {
  await device.completeOnboarding();
  await openJoinCrawl(device);

  await enterShareCode(device, 'ZZZZZZ');

  await expect(page.getByText('Code not found')).toBeVisible();
});

test('joining offline needs a connection', async ({ device, page }) => {
  await device.completeOnboarding();
  await openJoinCrawl(device);
  await device.goOffline();

  await enterShareCode(device, 'H4WQ9D');

  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('a link that arrives at the age gate opens after it', async ({
  device,
  page,
}) => {
  await device.launchApp();
  await page.getByText('Are you 18 or over?').waitFor();

  await device.openLink('ginnel://join/H4WQ9D');
  await device.answerOnboarding();

  await expect(
    page.getByRole('heading', { name: 'Birthday crawl' }),
  ).toBeVisible();
});

test.describe('with a guest who has joined', () => {
  test.beforeEach(async ({ device: owner, secondDevice: guest }) => {
    await joinCrawlByLink(
      guest,
      await createSharedCrawl(owner, CRAWL_NAME, PUB_NAMES),
    );
  });

  test("the owner's reorder arrives with no refresh", async ({
    device: owner,
    secondDevice: guest,
  }) => {
    await dragStopAbove(owner, 'The Royal Oak', 'The Crown');

    await expect(getStopRows(guest)).toContainText([
      'The Royal Oak',
      'The Crown',
      'The Hope & Anchor',
    ]);
  });

  test("the owner's arrival shows with no refresh", async ({
    device: owner,
    secondDevice: guest,
  }) => {
    await owner.pressButton('Start');
    await owner.pressButton('Show my stop');

    await owner.pressButton('Arrived');

    await expect(guest.page.getByText('Group reached The Crown')).toBeVisible();
  });

  test("the owner's offline reorder arrives after reconnecting", async ({
    device: owner,
    secondDevice: guest,
  }) => {
    await owner.goOffline();
    await dragStopAbove(owner, 'The Royal Oak', 'The Crown');
    await expect(getStopRows(owner).first()).toContainText('The Royal Oak');

    await owner.goOnline();

    await expect(getStopRows(guest).first()).toContainText('The Royal Oak');
  });
});
