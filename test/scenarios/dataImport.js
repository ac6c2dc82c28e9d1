import { blockCommand, reopenSignedIn, waitForDialog, waitForScreen } from '../browser/appDriver.js';
import { chooseImportFile } from '../screens/dataTransfer.js';
import { importFile } from '../support/importBuilders.js';
import { addUnpaidInvoice } from '../support/invoiceBuilders.js';
import { LONG_NAME, TEN_DIGIT_AMOUNT } from './extremeValues.js';

async function startImport(page, salon) {
  await reopenSignedIn(page, salon, { path: '/settings/import', as: 'owner' });
  await chooseImportFile(page, 'customers-vietnamese.txt');
  await page.getByRole('button', { name: /^Import \d/ }).click();
}

async function startBlockedImport(page, salon) {
  await blockCommand(page, 'importRows');
  await startImport(page, salon);
  await waitForScreen(page, 'Keep Bluebell open');
}

export default [
  { name: 'Import-progress', needsOwnPage: true, open: startBlockedImport },
  {
    name: 'Import-progress-leave',
    needsOwnPage: true,
    async open(page, salon) {
      await startBlockedImport(page, salon);
      await page.getByRole('button', { name: 'Back' }).click();
      await waitForDialog(page, 'Leave while importing?');
    },
  },
  {
    name: 'Import-finished',
    async open(page, salon) {
      await startImport(page, salon);
      await waitForScreen(page, 'Import finished');
    },
  },
  {
    name: 'Import-kept',
    async open(page, salon) {
      const { id } = await importFile(salon, { kind: 'customers', content: `Name\n${LONG_NAME}` });
      const [customer] = await salon.listRecords('customers');
      await addUnpaidInvoice(salon, { customerId: customer.id, total: TEN_DIGIT_AMOUNT });
      await salon.runCommand('undoImport', { id });
      await reopenSignedIn(page, salon, { path: '/settings/import', as: 'owner' });
      await page.getByRole('button', { name: '1 kept' }).click();
      await page.getByRole('dialog').getByText(LONG_NAME).waitFor();
    },
  },
];
