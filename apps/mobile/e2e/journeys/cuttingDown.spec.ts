import { exportData, logDrink, pickImportFile } from '../support/drinkSteps';
import { expect, test } from '../support/fixtures';

const TUESDAY = '2027-01-12T20:00:00Z';
const THURSDAY = '2027-01-14T20:00:00Z';
const SATURDAY = '2027-01-16T20:00:00Z';

test('someone cutting down keeps their log and limit on a new phone', async ({
  device: oldPhone,
  secondDevice: newPhone,
}) => {
  await test.step('sets a weekly limit before the first drink', async () => {
    await oldPhone.completeOnboarding({ now: TUESDAY, location: null });
    await oldPhone.openTab('Drinks');
    await oldPhone.pressButton('Insights');
    await oldPhone.pressButton('Your weekly limit, None');
    await oldPhone.page.getByRole('radio', { name: '6 units' }).click();
    await expect(
      oldPhone.page.getByLabel('Your weekly limit, 6 units'),
    ).toBeVisible();
    await oldPhone.pressButton('Back');
  });

  await test.step('has two pints on Tuesday', async () => {
    await logDrink(oldPhone, { name: 'Stout', abv: '4,5' });
    await oldPhone.pressButton('Log Stout, pint');
    await expect(oldPhone.page.getByLabel('5.2 units today')).toBeVisible();
  });

  await test.step('has the alcohol-free version on Thursday', async () => {
    const { page } = oldPhone;
    await oldPhone.setTime(THURSDAY);
    await oldPhone.pressButton('Log a drink');
    await page.getByRole('textbox', { name: 'Name' }).fill('Stout');
    await oldPhone.toggleCheckbox('Alcohol-free');
    await oldPhone.pressButton('Save drink');
    await expect(page.getByLabel(/^Stout, 0.0 units/)).toBeVisible();
  });

  await test.step('moves to a new phone, offline and with no account', async () => {
    const exportedText = await exportData(oldPhone);
    await newPhone.completeOnboarding({ now: SATURDAY, location: null });
    await newPhone.goOffline();
    await newPhone.openTab('Drinks');
    await pickImportFile(newPhone, 'Import from your old phone', exportedText);
    await expect(newPhone.page.getByRole('dialog')).toContainText('3 drinks');
    await newPhone.pressButton('OK');
  });

  await test.step('repeats a pint and sees that it exceeds the limit', async () => {
    const { page } = newPhone;
    await newPhone.pressButton('Log Stout, pint');
    await expect(page.getByLabel('This week, 7.8 units')).toBeVisible();
    await expect(page.getByText('Over your 6-unit limit')).toBeVisible();
  });

  await test.step('still has Wednesday to Friday as drink-free days', async () => {
    await newPhone.pressButton('Insights');
    await expect(newPhone.page.getByLabel('Drink-free days, 3')).toBeVisible();
  });
});
