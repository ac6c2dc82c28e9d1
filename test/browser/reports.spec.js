import { DAY_MS } from '../../functions/domain/time/durations.js';
import { addPrepaidTemplate } from '../support/catalogBuilders.js';
import { addSalesHistory, SALES_HISTORY_SETTINGS } from '../support/reportBuilders.js';
import { sellCard } from '../support/saleBuilders.js';
import { getPrintedPage, getVisibleText } from './appDriver.js';
import { downloadCsv } from './exportDriver.js';
import { expect, test } from './fixtures.js';

test('Reports is hidden from a practitioner', async ({ page, openApp }) => {
  await openApp('/reports', { as: 'practitioner' });

  await expect(getVisibleText(page, 'Not open to your role')).toBeVisible();
  await expect(getVisibleText(page, 'Reports', { exact: true })).toBeHidden();
});

test('the owner opens Reports from the menu', async ({ page, openApp }) => {
  await openApp('/', { as: 'owner' });

  await getVisibleText(page, 'Reports', { exact: true }).click();

  await expect(getVisibleText(page, 'No sales on these dates')).toBeVisible();
});

test('unused card value leaves out a card that ended before the daily job ran', async ({ page, openApp, salon }) => {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  salon.clock.now -= 5 * DAY_MS;
  await sellCard(salon, await addPrepaidTemplate(salon, { name: 'Short', price: 700_000, validDays: 2 }), customerId);
  await sellCard(salon, await addPrepaidTemplate(salon, { name: 'Open-ended', price: 900_000 }), customerId);

  await openApp('/reports');

  await expect(page.getByRole('button', { name: 'Unused card value' })).toContainText('₫900,000');
});

test.describe('with two days of sales', () => {
  test.use({ businessFields: SALES_HISTORY_SETTINGS });
  test.beforeEach(async ({ openApp, salon }) => {
    salon.clock.now -= DAY_MS;
    await addSalesHistory(salon);
    await openApp('/reports');
  });

  test('the report shows the figures of the range', async ({ page }) => {
    const expectedFigures = [
      '₫5,980,000 Profit',
      'Tax −₫430,000',
      'Tips for the team ₫50,000',
      'Money received ₫6,110,000',
      'Hot stone massage ₫680,000 3 sold · Plus ₫940,000 from courses and prepaid',
      '0–30 days ₫200,000',
      'Stock value At average cost ₫900,000',
      'Unused card value Paid for, not yet used ₫4,488,000',
    ];

    for (const name of expectedFigures) await expect(page.getByRole('button', { name })).toBeVisible();
  });

  test('a figure is compared with the period before', async ({ page }) => {
    await page.getByRole('radio', { name: 'Today' }).click();

    await expect(page.getByRole('button', { name: 'Sales Down 75% from 4' })).toBeVisible();
  });

  test('tapping a bar shows the revenue of its day', async ({ page }) => {
    const chart = page.getByRole('img', { name: 'Chart of revenue by day' });
    const barLabel = await chart.getByText('7.1M').boundingBox();

    await page.mouse.click(barLabel.x + barLabel.width / 2, barLabel.y + 3 * barLabel.height);

    await expect(page.getByRole('button', { name: 'Open the invoices ₫7,060,000' })).toBeVisible();
  });

  test('each figure opens the records behind it', async ({ page }) => {
    const recordByFigure = {
      'Laundry ₫150,000': 'Laundry Today · Drawer −₫150,000',
      'Argan oil': 'Invoice 3',
      'Other income ₫': 'Room or chair hire Today · Drawer +₫300,000',
      'Debts written off': 'Invoice 3 ₫70,000',
      'Tips for the team': 'Invoice 3 · Cash ₫50,000',
      'Money received': 'Invoice 6 · Transfer ₫140,000',
      'New 1': 'Linh Tran Yesterday · Invoice 1',
      'Returning 1': 'Linh Tran Today · Invoice 5',
      'Unused card value': /Linh Tran.* of \d+ left/,
    };

    for (const [figure, record] of Object.entries(recordByFigure)) {
      await page.getByRole('button', { name: figure }).click();
      await expect(page.getByRole('button', { name: record })).toBeVisible();
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    }
  });

  test('the report exports as a PDF with a chart', async ({ page }) => {
    await page.getByRole('button', { name: 'Export' }).click();
    await page.getByRole('button', { name: 'PDF document' }).click();

    await expect(getPrintedPage(page)).toContainText('Profit₫5,980,000');
    await expect(getPrintedPage(page).locator('svg rect')).toHaveCount(7);
  });

  test('the report exports as CSV with plain numbers', async ({ page, salon }) => {
    expect(await downloadCsv(page)).toContain(`${salon.today},-730000,-30000,940000,0,-200000,150000`);
  });
});
