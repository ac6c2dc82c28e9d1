import { reopenSignedIn, waitForDialog, waitForScreen } from '../browser/appDriver.js';
import { addUnpaidInvoice } from '../support/invoiceBuilders.js';
import { LONG_NAME, TEN_DIGIT_AMOUNT } from './extremeValues.js';

export default [
  {
    name: 'CustomerForm-sharedPhone',
    async open(page, salon) {
      const phone = '0912 345 678';
      await salon.runCommand('saveCustomer', { name: LONG_NAME, phone });
      await reopenSignedIn(page, salon, { path: '/customers', as: 'manager' });
      await waitForScreen(page, LONG_NAME);
      await page.getByRole('button', { name: 'New customer' }).click();
      await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Ana Ruiz');
      await page.getByRole('textbox', { name: 'Phone', exact: true }).fill(phone);
      await page.getByRole('button', { name: 'Save' }).click();
      await waitForDialog(page, 'This number is already on file');
    },
  },
  {
    name: 'CustomerForm-deleteDebtor',
    async open(page, salon) {
      const { id: customerId } = await salon.runCommand('saveCustomer', { name: LONG_NAME });
      await addUnpaidInvoice(salon, { customerId, total: TEN_DIGIT_AMOUNT });
      await reopenSignedIn(page, salon, { path: `/customers/edit?id=${customerId}`, as: 'owner' });
      await page.getByRole('button', { name: 'Delete customer' }).click();
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
      await waitForDialog(page, 'That did not go through');
    },
  },
];
