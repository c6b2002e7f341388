import { captureScene } from '../support/captureScene';
import { createEmail } from '../support/Device';
import { buildHistoryFile } from '../support/drinkHistory';
import { importData, logDrink } from '../support/drinkSteps';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.completeOnboarding();
  await device.openTab('Settings');
});

test('signed out', async ({ device }) => {
  await captureScene(device, 'settings-signed-out');

  await importData(device, '{"format": "ginnel-export", "version": 2}');
  await captureScene(device, 'settings-import-refused');

  await device.pressButton('OK');
  await importData(device, buildHistoryFile());
  await device.pressButton('OK');
  await device.pressButton('Clear local data');
  await captureScene(device, 'settings-clear');

  await device.pressButton('Cancel');
  await device.pressButton('About Ginnel');
  await captureScene(device, 'settings-about');
});

test('sign-in', async ({ device, page }) => {
  await device.pressButton('Sign in');
  await captureScene(device, 'sign-in-email');

  const codeInput = await device.requestSignInCode(createEmail());
  await codeInput.fill('042');
  await captureScene(device, 'sign-in-code');

  await codeInput.fill('042917');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await captureScene(device, 'sign-in-wrong-code');

  await device.goOffline();
  await device.pressButton('Use a different email');
  await captureScene(device, 'sign-in-offline');
});

test('refused sign-in', async ({ device, page }) => {
  await device.pressButton('Sign in');
  const codeInput = await device.requestSignInCode(createEmail());
  await page.route('**/api/auth/verify', route =>
    route.fulfill({
      status: 400,
      json: { errorCode: 'code_expired', message: 'code has expired' },
    }),
  );
  await codeInput.fill('042917');
  await expect(page.getByText('That code has expired')).toBeVisible();
  await captureScene(device, 'sign-in-expired-code');

  await page.route('**/api/auth/code', route =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '900' },
      json: { errorCode: 'rate_limited', message: 'rate limit exceeded' },
    }),
  );
  await device.pressButton('Use a different email');
  await device.pressButton('Email me a code');
  await expect(page.getByText('Try again in 15 minutes')).toBeVisible();
  await captureScene(device, 'sign-in-rate-limited');
});

test('sync', async ({ device, page }) => {
  const drinkSwitch = page.getByRole('switch', { name: 'Sync drink log' });
  await device.openTab('Drinks');
  await logDrink(device, { abv: '4.5' });
  await device.signIn();
  await captureScene(device, 'settings-signed-in');

  await drinkSwitch.click();
  await captureScene(device, 'settings-sync-on');

  const rejected = [
    { index: 0, errorCode: 'validation_failed', message: 'invalid drink' },
  ];
  await page.route('**/api/drinks/sync', route =>
    route.fulfill({
      json: { changes: [], pubs: [], rejected, cursor: '0', hasMore: false },
    }),
  );
  await device.pressButton('Turn on sync');
  await device.pressButton("1 change couldn't sync");
  await captureScene(device, 'settings-sync-rejected');

  await device.pressButton('Keep for later');
  await device.goOffline();
  await device.openTab('Drinks');
  await device.pressButton('Log Water');
  await device.openTab('Settings');
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();
  await captureScene(device, 'settings-sync-waiting');

  await drinkSwitch.click();
  await captureScene(device, 'settings-sync-off');
});

test('deletion', async ({ device }) => {
  await device.signIn(`a.long.name.with.no.spaces.in.it.${createEmail()}`);
  await device.pressButton('Delete my account and data');
  await captureScene(device, 'settings-delete');

  await device.goOffline();
  await captureScene(device, 'settings-delete-offline');
});

test('another account', async ({ device, page }) => {
  const email = createEmail();
  await device.signIn();
  await device.signOut();
  await device.pressButton('Sign in');
  const codeInput = await device.requestSignInCode(email);
  await codeInput.fill(await device.readSignInCode(email));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScene(device, 'sign-in-other-account');
});
