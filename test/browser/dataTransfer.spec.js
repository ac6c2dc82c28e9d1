import { unzipSync } from 'fflate';
import { chooseImportFile, uploadImportFile } from '../screens/dataTransfer.js';
import { importFile, US_BUSINESS } from '../support/importBuilders.js';
import { getVisibleText } from './appDriver.js';
import { downloadFile } from './exportDriver.js';
import { expect, test } from './fixtures.js';

test.use({ businessFields: US_BUSINESS });

test('a file with unclear dates is imported once the question is answered', async ({ page, openApp, salon }) => {
  await openApp('/settings/import');
  await chooseImportFile(page, 'customers-unclear-dates.csv');

  await page.getByRole('radio', { name: 'Day first' }).click();
  await page.getByRole('button', { name: 'Import 2 customers' }).click();

  await expect(getVisibleText(page, '2 customers imported')).toBeVisible();
  expect(await salon.listRecords('customers', { orderBy: [['name']] })).toMatchObject([
    { birthday: '1993-07-02' },
    { birthday: '1980-01-09' },
  ]);
});

test('an answer can be changed before importing', async ({ page, openApp }) => {
  await openApp('/settings/import');
  await chooseImportFile(page, 'customers-unclear-dates.csv');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(getVisibleText(page, '2 July 1993')).toBeVisible();

  await page.getByRole('radio', { name: 'Month first' }).click();

  await expect(getVisibleText(page, '7 February 1993')).toBeVisible();
});

test('Back returns from the preview to the choice of a file', async ({ page, openApp }) => {
  await openApp('/settings/import');
  await chooseImportFile(page, 'customers-split-names.csv');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Choose file' })).toBeVisible();
});

test('Back asks before it discards changed columns', async ({ page, openApp }) => {
  await openApp('/settings/import');
  await chooseImportFile(page, 'customers-split-names.csv');
  await page.getByRole('button', { name: 'Email Address' }).click();
  await page.getByRole('radio', { name: 'Not imported' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('button', { name: 'Email Address' })).toContainText('Not imported');
});

test('a file that cannot be read says how to save it', async ({ page, openApp }) => {
  await openApp('/settings/import');

  await uploadImportFile(page, { name: 'clients.xls', mimeType: 'application/vnd.ms-excel', buffer: Buffer.from('x') });

  await expect(getVisibleText(page, 'Save it as CSV or XLSX')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose another file' })).toBeVisible();
});

test('changing a column updates the preview', async ({ page, openApp }) => {
  await openApp('/settings/import');
  await chooseImportFile(page, 'customers-split-names.csv');
  await expect(getVisibleText(page, 'is not a valid e-mail address')).toBeVisible();

  await page.getByRole('button', { name: 'Email Address' }).click();
  await page.getByRole('radio', { name: 'Not imported' }).click();

  await expect(page.getByRole('button', { name: 'Email Address' })).toContainText('Not imported');
  await expect(getVisibleText(page, 'is not a valid e-mail address')).toBeHidden();
});

test('the rows that were left out download with their problem', async ({ page, openApp }) => {
  await openApp('/settings/import');
  await page.getByRole('radio', { name: 'Products' }).click();
  await chooseImportFile(page, 'products.csv');

  const content = await downloadFile(page, 'Download the rows left out');

  expect(String(content)).toContain('3,Price: “variable” is not an amount in your currency,Salt scrub,00732');
});

test('an undo lists the records that it kept', async ({ page, openApp, salon }) => {
  await importFile(salon, { kind: 'customers', content: 'Name,Debt\nMia Ortega,40\nSean Hara,0' });
  const [{ customerId }] = await salon.listRecords('invoices');
  await salon.runCommand('collectDebt', { customerId, method: 'cash', amount: 1000 });
  await openApp('/settings/import');

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await page.getByRole('button', { name: '1 kept' }).click();

  await expect(page.getByRole('dialog')).toContainText('Mia Ortega');
});

test('the whole business exports after the trial has ended', async ({ page, openApp, salon }) => {
  await salon.ref.update({ trialEndsAt: salon.clock.now });
  await openApp('/settings/export');

  const files = unzipSync(await downloadFile(page, 'Export everything'));

  expect(Object.keys(files)).toEqual(expect.arrayContaining(['customers.csv', 'cards.csv', 'records/staff.csv']));
});

test('a likely duplicate is merged from the list', async ({ page, openApp, salon }) => {
  await salon.runCommand('saveCustomer', { name: 'Mia Ortega', phone: '2025550141' });
  await salon.runCommand('saveCustomer', { name: 'Ortega, Mia', phone: '2025550141' });
  await openApp('/settings/duplicates');

  await page.getByRole('button', { name: 'Same name and phone' }).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();

  await expect(getVisibleText(page, 'No likely duplicates')).toBeVisible();
});
