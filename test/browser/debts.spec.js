import { addOpeningDebt, addUnpaidInvoice } from '../support/invoiceBuilders.js';
import { getPrintedPage, getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

let customerId;
test.beforeEach(async ({ salon }) => {
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
  await addUnpaidInvoice(salon, { customerId, total: 500_000, paid: 300_000 });
});

test('collecting the remaining 200,000 clears the customer’s debt and pays the invoice', async ({ page, openApp }) => {
  const debtFigure = getVisibleText(page, 'Debt', { exact: true }).locator('..');
  await openApp(`/customers/${customerId}`, { as: 'manager' });
  await expect(debtFigure).toContainText('₫200,000');

  await page.getByRole('button', { name: 'Collect debt' }).click();
  await page.getByRole('button', { name: 'Collect ₫200,000' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Invoices' }).click();

  await expect(debtFigure).toContainText('₫0');
  await expect(page.getByRole('button', { name: /Invoice 1.*Paid/ })).toBeVisible();
});

test('collecting more than is owed shows the limit and keeps the amount', async ({ page, openApp }) => {
  await openApp(`/debts/${customerId}/collect`);

  await page.getByLabel('Amount').fill('250000');
  await page.getByRole('button', { name: 'Collect ₫250,000' }).click();

  await expect(getVisibleText(page, 'Enter ₫200,000 or less')).toBeVisible();
  await expect(page.getByLabel('Amount')).toHaveValue(/^250\s000$/);
});

test('the printed statement includes an imported debt', async ({ page, openApp, salon }) => {
  await addOpeningDebt(salon, { customerId, amount: 70_000 });
  await openApp('/debts', { as: 'manager' });

  await page.getByRole('radio', { name: 'Oldest first' }).click();
  await page.getByRole('button', { name: 'Linh Tran Opening debt' }).click();
  await page.getByRole('button', { name: 'Print' }).click();

  await expect(getPrintedPage(page)).toContainText('Opening debt');
  await expect(getPrintedPage(page)).toContainText('Total owed ₫270,000');
});

test('the owner writes off part of a debt', async ({ page, openApp }) => {
  await openApp(`/debts/${customerId}`);

  await page.getByRole('button', { name: 'Write off' }).click();
  await page.getByLabel('Amount').fill('150000');
  await page.getByLabel('Reason').fill('Moved abroad');
  await page.getByRole('button', { name: 'Write it off' }).click();

  await expect(getVisibleText(page, 'Owes', { exact: true }).locator('..')).toContainText('₫50,000');
});

for (const [screenName, path] of Object.entries({ 'the till': '/checkout', 'a booking': '/calendar/book' })) {
  test(`a debt is collected from ${screenName}, which then shows none`, async ({ page, openApp }) => {
    await openApp(`${path}?customerId=${customerId}`, { as: 'manager' });

    await page.getByRole('button', { name: 'Collect' }).click();
    await page.getByRole('button', { name: 'Collect ₫200,000' }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page).toHaveURL(new RegExp(path));
    await expect(page.getByRole('button', { name: 'Collect' })).toBeHidden();
  });
}
