import {
  addUkDays,
  getUkDate,
  getUkInstant,
  getWeekStart,
} from '../../src/domain/ukTime';
import { getProgressHeading, searchAndSelectPub } from '../support/crawlSteps';
import { expect, test } from '../support/fixtures';
import { createSharedCrawl, joinCrawlByApi } from '../support/sharingSteps';

// The server expires codes by the real clock, so the crawl is in the current week.
const SATURDAY = addUkDays(getWeekStart(getUkDate(new Date())), 5);
const START_TIME = getUkInstant(SATURDAY, '22:00').toISOString();
const AFTER_MIDNIGHT = getUkInstant(
  addUkDays(SATURDAY, 1),
  '00:10',
).toISOString();
const PUB_NAMES = ['The Royal Oak', 'The Hope & Anchor', 'The Blue Bell'];
const GUEST_COUNT = 11;

test('an organiser leads twelve people past midnight on a bad signal', async ({
  device,
  page,
}) => {
  const code = await createSharedCrawl(
    device,
    'Birthday crawl',
    PUB_NAMES,
    START_TIME,
  );
  const fetchGuestCrawl = await joinCrawlByApi(device, code);

  await test.step('sees the group join', async () => {
    await Promise.all(
      Array.from({ length: GUEST_COUNT - 1 }, () =>
        joinCrawlByApi(device, code),
      ),
    );
    await expect(page.getByText(`12 going · Code ${code}`)).toBeVisible();
  });

  await test.step('starts and shows the group the first stop', async () => {
    await device.pressButton('Start');
    await device.pressButton('Show my stop');
    await device.pressButton('Arrived');
    await expect(page.getByText("You're at The Royal Oak")).toBeVisible();
    await expect(page.getByText('The group can see your stop')).toBeVisible();
  });

  await test.step('carries on while the phone looks online but every request fails', async () => {
    await page.route(/\/api\/(?!dev\/)/, route => route.abort('timedout'));
    await device.pressButton('Arrived');
    await expect(page.getByText('Changes waiting to send')).toBeVisible();
    await device.pressButton('Log drink');
    await device.pressButton('Add a new drink');
    await page.getByRole('textbox', { name: 'ABV' }).fill('4.5');
    await device.pressButton('Save drink');
    await expect(getProgressHeading(device)).toHaveText('Stop 3 of 3');
  });

  await test.step('reopens the app after midnight and swaps a pub that has shut', async () => {
    await device.setTime(AFTER_MIDNIGHT);
    await device.restartApp();
    await device.pressButton(/^Return to Birthday crawl/);
    await expect(page.getByText('Shut on arrival')).toBeVisible();
    await device.pressButton('Swap');
    await searchAndSelectPub(device, 'The Railway');
    await expect(
      page.getByRole('button', { name: /^Next: The Railway/ }),
    ).toBeVisible();
  });

  await test.step('finishes with the drinks of both days in the summary', async () => {
    await device.pressButton('Arrived');
    await expect(page.getByText('Crawl finished')).toBeVisible();
    await device.pressButton('Log drink');
    await device.pressButton(/^Log Beer/);
    await expect(
      page.getByRole('group', { name: 'Units logged, 5.2' }),
    ).toBeVisible();
  });

  await test.step('tells the group about the new last pub when the signal returns', async () => {
    await page.unrouteAll();
    await device.goOffline();
    await device.goOnline();
    await expect
      .poll(async () => {
        const { stops, ownerStopId } = await fetchGuestCrawl();
        return stops.find(stop => stop.id === ownerStopId)?.pub.name;
      })
      .toBe('The Railway');
  });
});
