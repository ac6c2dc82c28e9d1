import { addMonths, getMonth, getMonthRange, listDays } from '../../functions/domain/time/days.js';
import { addPayAdjustment, payPayroll, sellService } from '../support/payrollBuilders.js';
import { updateStaff } from '../support/staffBuilders.js';
import { getPrintedPage, getVisibleText } from './appDriver.js';
import { downloadFile } from './exportDriver.js';
import { expect, test } from './fixtures.js';

test.use({ businessFields: { acceptsTips: true } });

function getPayslipPath(salon) {
  return `/payroll/${salon.staff.practitioner.id}/${getMonth(salon.today)}`;
}

test('hourly pay and commission make the total, and marking it paid adds an expense', async ({
  page,
  openApp,
  salon,
}) => {
  const staffId = salon.staff.practitioner.id;
  await sellService(salon, { commission: 30_000 });
  await openApp(`/staff/${staffId}`);

  await page.getByRole('button', { name: 'Edit staff member' }).click();
  await page.getByLabel('Pay basis').selectOption('hourly');
  await page.getByLabel('Rate per hour').fill('50000');
  await page.getByRole('button', { name: 'Save staff member' }).click();
  await page.getByRole('button', { name: /^Shifts/ }).click();
  await page.getByRole('button', { name: 'Add shift' }).click();
  await page.getByLabel('Start', { exact: true }).fill('01:00');
  await page.getByLabel('End', { exact: true }).fill('11:00');
  await page.getByLabel('Reason').fill('Forgot to clock');
  await page.getByRole('button', { name: 'Save shift' }).click();
  await expect(getVisibleText(page, 'Shift saved')).toBeVisible();

  await page.goto('/payroll');
  const card = page.getByRole('group', { name: 'Priya Patel' });
  await expect(card.getByRole('button', { name: '₫530,000 Total' })).toBeVisible();
  await card.getByRole('button', { name: 'Mark paid' }).click();
  await page.getByRole('radio', { name: 'Drawer' }).click();
  await page.getByRole('button', { name: 'Pay ₫530,000' }).click();

  await expect(card.getByText('Paid', { exact: true })).toBeVisible();
  expect(await salon.listRecords('cashEntries', { where: [['type', '==', 'expense']] })).toMatchObject([
    { amount: 530_000, account: 'drawer', category: 'Salaries' },
  ]);
});

test('the commission figure opens onto its invoice lines', async ({ page, openApp, salon }) => {
  await sellService(salon, { commission: 30_000 });
  await openApp('/payroll');

  await page.getByRole('button', { name: 'Commission ₫30,000' }).click();

  await expect(page.getByRole('button', { name: /Hot stone massage.*Invoice 1.*₫30,000/ })).toBeVisible();
});

test('the printed payslip shows tips and an advance', async ({ page, openApp, salon }) => {
  await updateStaff(salon, 'practitioner', { payBasis: 'monthly', baseRate: 8_000_000 });
  await sellService(salon, { commission: 30_000, tip: 60_000 });
  await openApp(getPayslipPath(salon));

  await page.getByRole('button', { name: 'Bonus, deduction or advance' }).click();
  await page.getByRole('radio', { name: 'Advance' }).click();
  await page.getByLabel('Amount').fill('1000000');
  await page.getByLabel('Reason').fill('Rent <May> & bills');
  await page.getByRole('button', { name: 'Save advance' }).click();
  await expect(getVisibleText(page, '₫7,090,000')).toBeVisible();
  await page.getByRole('button', { name: 'Print payslip' }).click();

  await expect(getPrintedPage(page)).toContainText(
    /Total₫8,030,000.*Tips₫60,000.*Rent <May> & bills−₫1,000,000.*Payable₫7,090,000/s,
  );
});

test('a negative month is pointed out before paying, and carries forward', async ({ page, openApp, salon }) => {
  await updateStaff(salon, 'practitioner', { payBasis: 'monthly', baseRate: 8_000_000 });
  await addPayAdjustment(salon, { month: addMonths(getMonth(salon.today), -1), kind: 'advance', amount: 200_000 });
  await openApp(getPayslipPath(salon));

  await page.getByRole('button', { name: 'Mark paid' }).click();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await page.getByRole('button', { name: 'Carry forward' }).click();
  await page.getByRole('button', { name: 'Carry −₫200,000 forward' }).click();
  await expect(getVisibleText(page, 'Carried forward')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Pay ₫7,800,000' })).toBeVisible();
});

test('Payroll leads to last month’s unpaid part month, which is prorated', async ({ page, openApp, salon }) => {
  const month = addMonths(getMonth(salon.today), -1);
  const days = listDays(getMonthRange(month));
  const pay = { payBasis: 'monthly', baseRate: days.length * 100_000, rateFrom: month };
  await updateStaff(salon, 'practitioner', { ...pay, startDay: days.at(-4) });
  await openApp('/payroll');

  await page.getByRole('status').filter({ hasText: 'still has 1 person to pay' }).getByRole('button').click();
  await page.getByRole('button', { name: 'Mark paid' }).click();
  await page.getByRole('button', { name: 'Deduct' }).click();
  await page.getByRole('button', { name: 'Save deduction' }).click();

  await expect(page.getByRole('button', { name: 'Pay ₫400,000' })).toBeVisible();
});

test('a payslip steps to the previous month', async ({ page, openApp, salon }) => {
  await addPayAdjustment(salon, { month: addMonths(getMonth(salon.today), -1), kind: 'bonus', amount: 100_000 });
  await openApp(getPayslipPath(salon));

  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(getVisibleText(page, '+₫100,000')).toBeVisible();
});

test('a wrong bonus is taken back with an opposite line', async ({ page, openApp, salon }) => {
  await addPayAdjustment(salon, { month: getMonth(salon.today), kind: 'bonus', amount: 100_000 });
  await openApp(getPayslipPath(salon));

  await page.getByRole('button', { name: /Bonus.*Tap to take back/ }).click();
  await page.getByLabel('Reason').fill('Wrong person');
  await page.getByRole('button', { name: 'Take back', exact: true }).click();

  await expect(getVisibleText(page, '−₫100,000')).toBeVisible();
});

test('the owner bases commission on what the customer paid', async ({ page, openApp, salon }) => {
  await openApp('/payroll');

  await page.getByRole('button', { name: 'Commission is based on' }).click();
  await page.getByRole('radio', { name: 'What the customer paid' }).click();

  await expect.poll(salon.getBusiness).toMatchObject({ commissionBase: 'paid' });
});

test('a member sees a sale made after payment on their next payslip', async ({ page, openApp, salon }) => {
  await payPayroll(salon, getMonth(salon.today));
  salon.clock.now += 1;
  await sellService(salon, { commission: 30_000 });
  await openApp('/my-pay', { as: 'practitioner' });

  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('button', { name: /Late change to commission.*\+₫30,000/ }).click();

  await expect(getVisibleText(page, 'Today · Invoice 1')).toBeVisible();
});

test('the month exports as CSV', async ({ page, openApp, salon }) => {
  await updateStaff(salon, 'practitioner', { payBasis: 'monthly', baseRate: 8_000_000 });
  await sellService(salon, { commission: 30_000, tip: 60_000 });
  await openApp('/payroll');

  const content = await downloadFile(page, 'Export as CSV');

  expect(String(content)).toContain(
    `Priya Patel,${getMonth(salon.today)},monthly,0.00,8000000,8000000,30000,8030000,60000,0,0,8090000,VND,`,
  );
});

test("a practitioner's Dashboard shows a commission line as soon as it is earned", async ({ page, openApp, salon }) => {
  await openApp('/', { as: 'practitioner' });
  await expect(getVisibleText(page, 'No commission yet')).toBeVisible();

  await sellService(salon, { commission: 30_000 });

  await expect(page.getByRole('button', { name: '₫30,000 Commission' })).toBeVisible();
  await expect(getVisibleText(page, 'Today · Invoice 1')).toBeVisible();
});

test('Payroll leads to the pay form of a member without a rate', async ({ page, openApp }) => {
  await openApp('/payroll');

  await page.getByRole('group', { name: 'Priya Patel' }).getByRole('button', { name: 'Set pay' }).click();

  await expect(page.getByLabel('Pay basis')).toBeVisible();
});
