// The expected figures are worked out by hand. Prices include tax, at 8% on services and 10% on products.
import { addDays, getMonth } from '../../functions/domain/time/days.js';
import { addCourseTemplate, addService } from '../support/catalogBuilders.js';
import { addProduct } from '../support/inventoryBuilders.js';
import { updateStaff } from '../support/staffBuilders.js';
import { getPrintedPage, getVisibleText } from './appDriver.js';
import {
  dragWithMouse,
  getAppointmentBlock,
  getMorningPath,
  getSlot,
  pickCustomerAndService,
} from './calendarDriver.js';
import { expect, isolatedTest as test } from './fixtures.js';
import { addCatalogItem, clickButton, openMenuItem, openTab } from './journeyDriver.js';
import { choosePaymentMode, getCart } from './tillDriver.js';
import { DESK_VIEWPORT } from './viewports.js';

test.use({
  viewport: DESK_VIEWPORT,
  businessFields: { acceptsTips: true, tax: { serviceRate: 8, productRate: 10, isIncluded: true } },
});

test.beforeEach(async ({ salon }) => {
  const massage = await addService(salon, {
    name: 'Deep tissue',
    price: 540_000,
    commissionType: 'percent',
    commissionValue: 10,
  });
  await addService(salon, { name: 'Express facial', price: 324_000, commissionType: 'fixed', commissionValue: 30_000 });
  await addCourseTemplate(salon, { name: 'Five massages', serviceId: massage.id, sessions: 5, price: 2_160_000 });
  await addProduct(salon, { name: 'Argan oil', price: 220_000, stock: 5 });
  await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  await updateStaff(salon, 'practitioner', { payBasis: 'monthly', baseRate: 8_000_000 });
  await salon.runCommand('saveOpeningBalances', { drawer: 1_000_000, day: addDays(salon.today, -1) });
});

async function expectPrintedRows(page, rows) {
  for (const row of rows) await expect(getPrintedPage(page)).toContainText(row, { useInnerText: true });
}

async function bookAndDragVisit(page) {
  await getSlot(page, 'Dana Diaz', '9:00').click();
  await pickCustomerAndService(page, 'Linh Tran', 'Deep tissue');
  await clickButton(page, 'Book appointment');
  await getAppointmentBlock(page, '9:00 Linh Tran').hover();

  await dragWithMouse(page, getSlot(page, 'Dana Diaz', '9:00'), getSlot(page, 'Priya Patel', '10:00'));
  await expect(getVisibleText(page, 'Moved to 10:00')).toBeVisible();
}

async function sellCourseOnInstallments(page) {
  await getAppointmentBlock(page, '10:00 Linh Tran, Deep tissue with Priya Patel').click();
  await clickButton(page, 'Check in');
  await clickButton(page, 'Complete and check out');
  await expect(getCart(page)).toContainText('Deep tissue');
  await addCatalogItem(page, 'Five massages');
  await choosePaymentMode(page, 'Split');
  await page.getByLabel('Method of payment 1').selectOption('Cash');
  await page.getByLabel('Amount of payment 1').fill('1000000');
  await clickButton(page, 'Charge ₫1,000,000 · ₫1,160,000 as debt');

  // The course is taxed, 2,160,000 × 8 ÷ 108, and its session is not.
  await clickButton(page, 'Print');
  await expectPrintedRows(page, [
    'Total ₫2,700,000',
    'Includes tax 8% ₫160,000',
    'Course session ₫540,000',
    'Cash ₫1,000,000',
    'Still to pay ₫1,160,000',
    '4 of 5 left',
  ]);
  await clickButton(page, 'Done');
}

async function bookRemainingSessions(page) {
  await openTab(page, 'Calendar');
  await clickButton(page, 'Next day');
  await getSlot(page, 'Priya Patel', '10:00').click();
  await pickCustomerAndService(page, 'Linh Tran', 'Deep tissue');
  await clickButton(page, 'Book all 4 sessions left');
  await clickButton(page, 'Book the series');
  await expect(getVisibleText(page, '4 visits booked')).toBeVisible();
}

async function serveWalkInWithTip(page) {
  await clickButton(page, 'Walk-in');
  await pickCustomerAndService(page, 'Ana Ruiz', 'Express facial');
  await page.getByRole('radio', { name: 'Priya Patel' }).click();
  await clickButton(page, 'Book and check in');
  await getAppointmentBlock(page, 'Ana Ruiz, Express facial with Priya Patel').click();
  await clickButton(page, 'Complete and check out');
  await expect(getCart(page)).toContainText('Express facial');

  await addCatalogItem(page, 'Argan oil');
  await addCatalogItem(page, 'Argan oil');
  await clickButton(page, 'Add tip');
  await page.getByLabel('Tip amount').fill('50000');
  await clickButton(page, 'Done');
  await choosePaymentMode(page, 'Cash');
  // 324,000 + 2 × 220,000 + 50,000
  await clickButton(page, 'Charge ₫814,000');
}

async function correctCashToCard(page) {
  await clickButton(page, 'Open invoice');
  await clickButton(page, 'Change payment method');
  await expect(page.getByRole('group', { name: 'What will change' })).toContainText('Card+₫814,000');
  await clickButton(page, 'Save correction');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goBack();
  await clickButton(page, 'Print');
  await expectPrintedRows(page, [
    'Total ₫764,000',
    'Includes tax 8% ₫24,000',
    'Includes tax 10% ₫40,000',
    'Card ₫764,000',
    'Tip · Card ₫50,000',
  ]);
}

async function refundOneProductInCash(page) {
  await clickButton(page, 'Open invoice');
  await clickButton(page, 'Refund');
  await clickButton(page, 'Refund more of Argan oil');
  await page.getByLabel('Give money back by').selectOption('Cash');
  await expect(page.getByRole('group', { name: 'What will change' })).toContainText('Cash−₫220,000');
  await page.getByLabel('Reason').fill('One bottle is enough');
  await clickButton(page, 'Issue credit note');
  await expect(page.getByRole('heading', { name: 'Credit note 1' })).toBeVisible();
}

async function collectSecondInstallment(page) {
  await openTab(page, 'Customers');
  await clickButton(page, 'Linh Tran');
  await clickButton(page, 'Collect debt');
  await page.getByLabel('Amount', { exact: true }).fill('500000');
  await page.getByLabel('Paid by').selectOption('Transfer');
  await clickButton(page, 'Collect ₫500,000');
  await clickButton(page, 'Done');

  // The session was paid by the course, so only the course counts as spent.
  await expect(page.getByRole('main')).toContainText(['₫2,160,000', 'Spent', '₫660,000', 'Debt'].join(''));
  await expect(page.getByRole('button', { name: 'Five massages' })).toContainText('4 of 5');
}

async function closeDrawer(page) {
  await openMenuItem(page, 'Cash book');
  await clickButton(page, 'Close the day');
  // 1,000,000 opening + 1,000,000 installment − 220,000 refund. The corrected payment nets to zero.
  await expect(page.getByRole('main')).toContainText(['Expected cash', '₫1,780,000'].join(''));
  await page.getByLabel('Counted cash').fill('1750000');
  await page.getByLabel('Goes to the bank').fill('1000000');
  await clickButton(page, 'Close the day');
  await clickButton(page, 'Close anyway');

  await clickButton(page, 'Print summary');
  await expectPrintedRows(page, ['₫30,000 short', 'Left in the drawer ₫750,000']);
}

async function expectCashBookBalances(page) {
  await openMenuItem(page, 'Cash book');
  await page.getByRole('radiogroup', { name: 'Account' }).getByRole('radio', { name: 'All' }).click();

  await expect(getVisibleText(page, 'Drawer: ₫750,000 Bank: ₫1,500,000 Card terminal: ₫814,000')).toBeVisible();
}

async function expectReportFigures(page) {
  await openMenuItem(page, 'Reports');

  const figures = [
    'Revenue ₫2,704,000', // 2,160,000 + 764,000 − 220,000
    'Tax −₫204,000', // 160,000 + 24,000 + 40,000 − 20,000
    'Expenses −₫30,000', // The drawer's shortage
    '₫2,470,000 Profit',
    'Tips for the team ₫50,000',
    'Money received ₫2,094,000', // 2,704,000 + 50,000 − 660,000
    'Paid by course and prepaid cards ₫540,000',
  ];
  for (const name of figures) await expect(page.getByRole('button', { name }).first()).toBeVisible();
}

async function expectPayslipFigures(page) {
  await clickButton(page, 'Print payslip');

  // 10% of the session's price of 540,000, and 30,000 for the facial.
  await expectPrintedRows(page, ['Commission ₫84,000', 'Total ₫8,084,000', 'Tips ₫50,000', 'Payable ₫8,134,000']);
}

test('a whole day agrees on the receipts, the customer, the cash book, the report and the payslip', async ({
  page,
  openApp,
  salon,
}) => {
  test.slow();
  await openApp(getMorningPath(salon), { as: 'manager' });

  await bookAndDragVisit(page);
  await sellCourseOnInstallments(page);
  await bookRemainingSessions(page);
  await serveWalkInWithTip(page);
  await correctCashToCard(page);
  await refundOneProductInCash(page);
  await collectSecondInstallment(page);
  await closeDrawer(page);

  await expectCashBookBalances(page);
  await expectReportFigures(page);
  await openApp(`/payroll/${salon.staff.practitioner.id}/${getMonth(salon.today)}`, { as: 'owner' });
  await expectPayslipFigures(page);
});
