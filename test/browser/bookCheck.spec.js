import { addUnpaidInvoice } from '../support/invoiceBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

let customerId;
test.beforeEach(async ({ page, salon, openApp }) => {
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
  await addUnpaidInvoice(salon, { customerId, total: 500_000, paid: 300_000 });
  await openApp('/settings');
  await page.getByRole('button', { name: 'Check my books' }).click();
});

test('a wrong debt is named with both figures, and opens its customer', async ({ page, salon }) => {
  await salon.ref.collection('customerAccounts').doc(customerId).update({ debt: 150_000 });

  await page.getByRole('button', { name: 'Start the check' }).click();
  await expect(getVisibleText(page, '1 record disagrees')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Linh Tran Debt: ₫150,000, but the records give ₫200,000' }).click();

  await expect(page.getByRole('heading', { name: 'Linh Tran' })).toBeVisible();
});

test('a check that loses its connection keeps its progress and can be resumed', async ({ page }) => {
  await page.route('**/runCommand', (route) =>
    route.request().postData().includes('"stock"') ? route.abort() : route.continue(),
  );
  await page.getByRole('button', { name: 'Start the check' }).click();
  await expect(page.getByRole('alert')).toBeVisible({ timeout: 60_000 });
  await expect(getVisibleText(page, '46% checked')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Carry on' }).click();

  await expect(getVisibleText(page, 'Your books add up')).toBeVisible();
});
