import { getProgressHeading } from '../support/crawlSteps';
import { expect, test } from '../support/fixtures';
import { createSharedCrawl, joinCrawlByLink } from '../support/sharingSteps';

const PUB_NAMES = [
  'The Royal Oak',
  'The Hope & Anchor',
  'The Crown',
  'The White Horse',
  'The Railway',
];

test('a guest who installs the app late finds the group and keeps up', async ({
  device: guest,
  secondDevice: owner,
  page,
}) => {
  const code = await createSharedCrawl(owner, 'Birthday crawl', PUB_NAMES);
  await owner.pressButton('Start');
  await owner.pressButton('Show my stop');
  await owner.pressButton('Arrived');
  await expect(getProgressHeading(owner)).toHaveText('Stop 2 of 5');
  await owner.pressButton('Arrived');

  await test.step("opens the link and starts at the group's stop", async () => {
    await joinCrawlByLink(guest, code);
    await expect(
      page.getByText('Group reached The Hope & Anchor'),
    ).toBeVisible();
    await guest.pressButton('Start');
    await expect(getProgressHeading(guest)).toHaveText('Stop 2 of 5');
    await guest.pressButton('Arrived');
  });

  await test.step('catches up after the group skips a pub', async () => {
    await owner.pressButton('Skip');
    await expect(getProgressHeading(owner)).toHaveText('Stop 4 of 5');
    await owner.pressButton('Arrived');
    await guest.pressButton('Catch up');
    await expect(getProgressHeading(guest)).toHaveText('Stop 4 of 5');
  });

  await test.step('goes straight to the last pub with no signal', async () => {
    await guest.goOffline();
    await guest.pressButton('All stops');
    await guest.pressButton(/^Stop 5, The Railway/);
    await guest.pressButton('Go here next');
    await expect(getProgressHeading(guest)).toHaveText('Stop 5 of 5');
  });

  await test.step("finishes without ending the organiser's crawl", async () => {
    await guest.goOnline();
    await guest.pressButton('Arrived');
    await expect(
      page.getByRole('group', { name: 'Stops reached, 2 of 5' }),
    ).toBeVisible();
    await expect(getProgressHeading(owner)).toHaveText('Stop 5 of 5');
  });
});
