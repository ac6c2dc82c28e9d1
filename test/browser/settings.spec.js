import { movePeriodEnd } from '../../dev/movePeriodEnd.js';
import { addDays } from '../../functions/domain/time/days.js';
import { DAY_MS } from '../../functions/domain/time/durations.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

async function saveSettings(page) {
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(getVisibleText(page, 'Settings saved')).toBeVisible();
}

test('the profile can be saved while read-only', async ({ page, openApp, salon }) => {
  await movePeriodEnd(salon.ref, Date.now() - DAY_MS);
  await openApp('/settings');

  await page.getByRole('button', { name: 'Business profile' }).click();
  await page.getByLabel('Address').fill('12 Lê Lợi');
  await page.getByLabel('Phone').fill('0912 345 678');
  await saveSettings(page);

  expect(await salon.getBusiness()).toMatchObject({ address: '12 Lê Lợi', phone: '+84912345678' });
});

test('one day’s opening hours are copied to the other open days', async ({ page, openApp, salon }) => {
  await openApp('/settings/opening-hours');

  await page.getByRole('switch', { name: 'Set weekly hours' }).click();
  await page.getByRole('switch', { name: 'Sunday' }).click();
  await page.getByRole('group', { name: 'Monday' }).getByLabel('Until').fill('20:30');
  await page.getByRole('button', { name: 'Copy to all open days' }).click();
  await saveSettings(page);

  expect((await salon.getBusiness()).openingHours).toMatchObject({ 6: { startMinute: 540, endMinute: 1230 }, 7: null });
});

test('a range of closed dates is saved day by day', async ({ page, openApp, salon }) => {
  const closedDays = [addDays(salon.today, 3), addDays(salon.today, 4)];
  await openApp('/settings/opening-hours');

  await page.getByRole('button', { name: 'Add dates' }).click();
  await page.getByLabel('From', { exact: true }).fill(closedDays[0]);
  await page.getByLabel('To', { exact: true }).fill(closedDays[1]);
  await page.getByRole('button', { name: 'Add these dates' }).click();
  await saveSettings(page);

  expect(await salon.getBusiness()).toMatchObject({ closedDays });
});

test('one closed date takes one pick', async ({ page, openApp, salon }) => {
  const closedDay = addDays(salon.today, 3);
  await openApp('/settings/opening-hours');

  await page.getByRole('button', { name: 'Add dates' }).click();
  await page.getByLabel('From', { exact: true }).fill(closedDay);

  await expect(page.getByLabel('To', { exact: true })).toHaveValue(closedDay);
});

test('tax rates are saved with their decimals', async ({ page, openApp, salon }) => {
  await openApp('/settings/tax');

  await page.getByRole('switch', { name: 'Charge tax' }).click();
  await page.getByLabel('Rate on services').fill('8,875');
  await page.getByLabel('Rate on products').fill('10');
  await saveSettings(page);

  expect((await salon.getBusiness()).tax).toEqual({ serviceRate: 8.875, productRate: 10, isIncluded: true });
});

test('the set-up checklist ticks itself off', async ({ page, openApp, salon }) => {
  await openApp('/');
  await expect(getVisibleText(page, '1 of 7 done')).toBeVisible();

  await salon.runCommand('saveCustomer', { name: 'Linh' });

  await expect(getVisibleText(page, '2 of 7 done')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a customer' })).toBeHidden();
});

test('the activity log filters by kind and by person', async ({ page, openApp, salon }) => {
  async function chooseFilter(fieldLabel, optionLabel) {
    await page.getByRole('button', { name: fieldLabel }).click();
    await page.getByRole('dialog').getByRole('radio', { name: optionLabel }).click();
  }
  await salon.runCommand('saveBusiness', { acceptsTips: true });
  const { id } = await salon.runCommand('saveCustomer', { name: 'Linh' });
  await salon.runCommand('deleteCustomer', { id }, { as: 'manager' });
  await openApp('/settings/activity');
  const entries = page.getByText(/^(Changed tips|Deleted a customer|Nothing logged)$/);
  await expect(entries).toHaveCount(2);

  await chooseFilter('Kind of activity', 'Settings');
  await expect(entries).toHaveText(['Changed tips']);
  await chooseFilter('Done by', 'Marco Mills');
  await expect(entries).toHaveText(['Nothing logged']);
  await chooseFilter('Kind of activity', 'All activity');
  await expect(entries).toHaveText(['Deleted a customer']);
});
