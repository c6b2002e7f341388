import { createEmail } from './support/Device';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.completeOnboarding();
  await device.openTab('Settings');
});

test('the right code signs in after a wrong one', async ({ device, page }) => {
  const email = createEmail();
  await device.pressButton('Sign in');
  const codeInput = await device.requestSignInCode(email.toUpperCase());
  const code = await device.readSignInCode(email);

  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await codeInput.fill(code);

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('sign-in returns to the action that needed it', async ({
  device,
  page,
}) => {
  await page.getByRole('switch', { name: 'Sync drink log' }).click();

  await device.completeSignIn();

  await expect(
    page.getByRole('dialog', { name: 'Sync your drink log?' }),
  ).toBeVisible();
});
