import { addDays, getMonth } from '../../functions/domain/time/days.js';
import { getInstant } from '../../functions/domain/time/zonedTime.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

function addYesterdayShift(salon, { alias, startHour, endHour }) {
  const toInstant = (hour) => getInstant(addDays(salon.today, -1), hour * 60, salon.timezone);
  return salon.runCommand('saveTimeEntry', {
    staffId: salon.staff[alias].id,
    clockIn: toInstant(startHour),
    clockOut: endHour ? toInstant(endHour) : null,
    reason: 'From the paper sheet',
  });
}

test('the owner corrects a flagged shift from the Dashboard, and the original stays visible', async ({
  page,
  openApp,
  salon,
}) => {
  await addYesterdayShift(salon, { alias: 'practitioner', startHour: 9 });
  await openApp('/');
  await expect(getVisibleText(page, 'Priya Patel’s shift was left open for over 16 hours')).toBeVisible();

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Correct' }).click();
  await page.getByLabel('End', { exact: true }).fill('17:30');
  await page.getByRole('button', { name: 'Save shift' }).click();

  await expect(getVisibleText(page, /Was .*, from 9:00 · Missed clock-out/)).toBeVisible();
  await expect(getVisibleText(page, '8 h 30 min')).toBeVisible();
});

test('Payroll leads to the flagged shift that blocks a payment', async ({ page, openApp, salon }) => {
  await addYesterdayShift(salon, { alias: 'practitioner', startHour: 9 });
  await openApp(`/payroll?month=${getMonth(addDays(salon.today, -1))}`);

  await page.getByRole('button', { name: 'Review 1 shift' }).click();
  await page.getByRole('button', { name: 'Flagged' }).click();

  await expect(page.getByRole('button', { name: 'Correct' })).toBeVisible();
});

test.describe('the shift table', () => {
  const getRows = (page) => page.getByRole('button', { name: /Added$/ });

  test.beforeEach(async ({ salon }) => {
    await addYesterdayShift(salon, { alias: 'practitioner', startHour: 9, endHour: 17 });
    await addYesterdayShift(salon, { alias: 'doctor', startHour: 10, endHour: 13 });
  });

  test('sorts by hours', async ({ page, openApp }) => {
    await openApp('/timekeeping');
    await expect(getRows(page)).toHaveText([/Dana Diaz/, /Priya Patel/]);

    await page.getByRole('button', { name: 'Sort by Hours' }).click();

    await expect(getRows(page)).toHaveText([/Priya Patel/, /Dana Diaz/]);
  });

  test('totals the hours of the chosen person', async ({ page, openApp }) => {
    const total = page.getByText('Total hours').locator('..');
    await openApp('/timekeeping');
    await expect(total).toContainText('11 h');

    await page.getByRole('button', { name: 'Whose shifts' }).click();
    await page.getByRole('radio', { name: 'Dana Diaz' }).click();

    await expect(total).toContainText('3 h');
  });

  test('lists the shifts of a business in data format 1', async ({ page, openApp, salon }) => {
    await salon.dependencies.db.recursiveDelete(salon.ref.collection('timesheets'));
    await salon.ref.update({ dataFormatVersion: 1 });

    await openApp('/timekeeping');

    await expect(getRows(page)).toHaveText([/Dana Diaz/, /Priya Patel/]);
  });

  test('shows a practitioner only their own shifts', async ({ page, openApp }) => {
    await openApp('/timekeeping', { as: 'practitioner' });

    await expect(getRows(page)).toHaveText([/9:00–17:00/]);
  });
});
