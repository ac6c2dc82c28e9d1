import { getMonth } from '../../functions/domain/time/days.js';
import { addCashEntry } from '../support/cashBookBuilders.js';
import { addService } from '../support/catalogBuilders.js';
import { checkOut, createServiceLine } from '../support/saleBuilders.js';
import { getPrintedPage, waitForScreen } from './appDriver.js';
import { expect, test } from './fixtures.js';

async function getOnlyEntryPath(salon) {
  const [entry] = await salon.listRecords('cashEntries');
  return `/cash-book/entries/${entry.id}`;
}

test('an entry prints as a slip with its text unchanged', async ({ page, openApp, salon }) => {
  await addCashEntry(salon, { counterparty: 'Cắt & Gội <VIP> "5"' });
  await openApp(await getOnlyEntryPath(salon));

  await page.getByRole('button', { name: 'Print slip' }).click();

  await expect(getPrintedPage(page)).toContainText('Paid to Cắt & Gội <VIP> "5"');
});

test('the entry of a sale opens its invoice', async ({ page, openApp, salon }) => {
  const invoice = await checkOut(salon, { lines: [createServiceLine(await addService(salon))] });
  await openApp(await getOnlyEntryPath(salon), { as: 'manager' });

  await page.getByRole('button', { name: 'Invoice 1' }).click();

  await expect(page).toHaveURL(new RegExp(invoice.id));
});

test.describe('a salary entry', () => {
  test.beforeEach(async ({ salon }) => {
    const { id, name } = salon.staff.practitioner;
    await salon.runCommand('saveStaff', { id, name, payBasis: 'monthly', baseRate: 8_000_000 });
    await salon.runCommand('payPayroll', { staffId: id, month: getMonth(salon.today), account: 'bank' });
  });

  test('tells the owner whose pay it is', async ({ page, openApp, salon }) => {
    await openApp(await getOnlyEntryPath(salon), { as: 'owner' });

    await expect(page.getByRole('button', { name: 'Priya Patel' })).toBeVisible();
  });

  test('does not tell a manager whose pay it is', async ({ page, openApp, salon }) => {
    await openApp(await getOnlyEntryPath(salon), { as: 'manager' });
    await waitForScreen(page, '−₫8,000,000');

    await expect(page.getByRole('main')).not.toContainText('Priya');
  });
});

test('the first closing offers the opening balances that were never set', async ({ page, openApp, salon }) => {
  await addCashEntry(salon, { amount: 150_000 });
  await openApp('/cash-book/close');

  await page.getByRole('button', { name: 'Set balances' }).click();
  await page.getByLabel('Drawer', { exact: true }).fill('1000000');
  await page.getByRole('button', { name: 'Save balances' }).click();
  await page.getByLabel('Counted cash').fill('850000');

  await expect(page.getByText('That is exactly as expected.')).toBeVisible();
});

test('a transfer swaps its accounts when the destination is chosen as the source', async ({ page, openApp }) => {
  await openApp('/cash-book/transfer');

  await page.getByRole('radiogroup', { name: 'From' }).getByRole('radio', { name: 'Bank' }).click();

  await expect(page.getByRole('radiogroup', { name: 'To' }).getByRole('radio', { name: 'Drawer' })).toBeChecked();
});
