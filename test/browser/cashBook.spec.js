import { addDays } from '../../functions/domain/time/days.js';
import { addCashEntry, addRecurringEntry } from '../support/cashBookBuilders.js';
import { getPrintedPage, getVisibleText } from './appDriver.js';
import { downloadCsv } from './exportDriver.js';
import { expect, test } from './fixtures.js';

test.beforeEach(async ({ salon }) => {
  await salon.runCommand('saveOpeningBalances', { drawer: 1_000_000, day: addDays(salon.today, -10) });
});

test('a new expense appears with its running balance', async ({ page, openApp }) => {
  await openApp('/cash-book', { as: 'manager' });

  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByLabel('Amount').fill('150000');
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('radio', { name: 'Laundry' }).click();
  await page.getByLabel('Paid to').fill('Towel service');
  await page.getByRole('button', { name: 'Save entry' }).click();

  await expect(page.getByRole('button', { name: 'Towel service −₫150,000 ₫850,000' })).toBeVisible();
});

test('a past range shows its own opening and closing balances', async ({ page, openApp, salon }) => {
  const day = addDays(salon.today, -5);
  await addCashEntry(salon, { amount: 150_000, day });
  await addCashEntry(salon, { type: 'revenue', category: 'Other income', amount: 40_000, day });
  await addCashEntry(salon, { amount: 500_000 });
  await openApp('/cash-book');

  await page.getByRole('button', { name: 'Other dates' }).click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByLabel('From', { exact: true }).fill(day);
  await page.getByLabel('To', { exact: true }).fill(day);
  await page.getByRole('button', { name: 'Show these dates' }).click();

  await expect(page.getByRole('main')).toContainText(
    ['₫890,000', 'Closing balance', '₫1,000,000', 'Opening', '+₫40,000', 'In', '−₫150,000', 'Out'].join(''),
  );
});

test('the running balance continues on the next page', async ({ page, openApp, salon }) => {
  for (let index = 0; index < 31; index += 1) await addCashEntry(salon, { amount: 1000 });
  await openApp('/cash-book');

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByRole('button', { name: '−₫1,000 ₫999,000' })).toBeVisible();
});

test('entries can be filtered by type, category and author', async ({ page, openApp, salon }) => {
  await addCashEntry(salon, { counterparty: 'Supplier A' }, { as: 'manager' });
  await addCashEntry(salon, { counterparty: 'Supplier B' }, { as: 'owner' });
  await addCashEntry(salon, { counterparty: 'Supplier C', category: 'Rent' }, { as: 'manager' });
  await addCashEntry(salon, { counterparty: 'Supplier D', type: 'revenue' }, { as: 'manager' });
  await openApp('/cash-book');

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('radio', { name: 'Money out' }).click();
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('radio', { name: 'Laundry' }).click();
  await page.getByRole('button', { name: 'Recorded by' }).click();
  await page.getByRole('radio', { name: 'Marco Mills' }).click();
  await page.getByRole('button', { name: 'Show entries' }).click();

  await expect(page.getByRole('button', { name: 'Supplier' })).toHaveText([/Supplier A/]);
});

test('a transfer delivers its amount less the fee', async ({ page, openApp }) => {
  await openApp('/cash-book');

  await page.getByRole('button', { name: 'Cash book menu' }).click();
  await page.getByRole('button', { name: 'Transfer money' }).click();
  await page.getByLabel('Amount').fill('600000');
  await page.getByLabel('Fee').fill('5000');
  await page.getByRole('button', { name: 'Save transfer' }).click();
  await page.getByRole('radiogroup', { name: 'Account' }).getByRole('radio', { name: 'All' }).click();

  await expect(getVisibleText(page, 'Drawer: ₫400,000 Bank: ₫595,000')).toBeVisible();
});

test('a wrong entry is reversed and replaced in one step', async ({ page, openApp, salon }) => {
  await addCashEntry(salon, { amount: 510_000 });
  await openApp('/cash-book');

  await page.getByRole('button', { name: 'Laundry' }).click();
  await page.getByRole('button', { name: 'Correct' }).click();
  await page.getByLabel('Reason').fill('Swapped two digits');
  await page.getByLabel('Amount').fill('150000');
  await expect(getVisibleText(page, '+₫360,000')).toBeVisible();
  await page.getByRole('button', { name: 'Save correction' }).click();
  await expect(getVisibleText(page, 'by Olivia Owens: Swapped two digits')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: '−₫150,000 ₫850,000' })).toBeVisible();
});

test('a monthly entry that is due posts in one tap', async ({ page, openApp, salon }) => {
  await addRecurringEntry(salon, { amount: 900_000, account: 'drawer', dueDay: addDays(salon.today, -2) });
  await openApp('/cash-book', { as: 'manager' });

  await page.getByRole('button', { name: 'Record Rent' }).click();

  await expect(getVisibleText(page, 'Rent recorded with today’s date')).toBeVisible();
  await expect(page.getByRole('button', { name: '−₫900,000 ₫100,000' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Record Rent' })).toBeHidden();
});

test('a category that the owner adds is listed', async ({ page, openApp }) => {
  await openApp('/cash-book/categories');

  await page.getByRole('button', { name: 'New category' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Flowers');
  await page.getByRole('button', { name: 'Save category' }).click();

  await expect(page.getByRole('button', { name: 'Flowers' })).toBeVisible();
});

test('closing the day prints a summary with the shortage and the deposit', async ({ page, openApp }) => {
  await openApp('/cash-book/close', { as: 'manager' });

  await page.getByLabel('Counted cash').fill('970000');
  await page.getByLabel('Goes to the bank').fill('700000');
  await page.getByRole('button', { name: 'Close the day' }).click();
  await page.getByRole('button', { name: 'Close anyway' }).click();
  await page.getByRole('button', { name: 'Print summary' }).click();

  await expect(getPrintedPage(page)).toContainText(
    /₫30,000 short\s*To the bank\s*−₫700,000\s*Left in the drawer\s*₫270,000/,
  );
});

test('a range exports as CSV, oldest first, with formulas kept as text', async ({ page, openApp, salon }) => {
  await addCashEntry(salon, { counterparty: '=Towels' });
  const fromDay = addDays(salon.today, -10);
  await openApp(`/cash-book?fromDay=${fromDay}&toDay=${salon.today}`);

  expect(await downloadCsv(page)).toEqual([
    'Day,Account,Entry,Category,Counterparty,Note,Recorded by,Amount (VND),Balance (VND)',
    `${fromDay},Drawer,Opening balance,Opening balance,,,Olivia Owens,1000000,1000000`,
    `${salon.today},Drawer,Laundry,Laundry,"'=Towels",,Olivia Owens,-150000,850000`,
  ]);
});

test('a range exports as a PDF with its balances', async ({ page, openApp, salon }) => {
  await addCashEntry(salon, { amount: 150_000 });
  await openApp('/cash-book');

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'PDF document' }).click();

  await expect(getPrintedPage(page)).toContainText(['Drawer', '₫1,000,000', '₫0', '₫150,000', '₫850,000'].join(''));
});
