import { addMonths, getMonth } from '../../functions/domain/time/days.js';
import { reopenSignedIn, waitForDialog, waitForScreen } from '../browser/appDriver.js';
import { updateStaff } from '../support/staffBuilders.js';
import { LONG_NAME, TEN_DIGIT_AMOUNT } from './extremeValues.js';

async function openWithUnpaidPartMonth(page, salon) {
  const month = addMonths(getMonth(salon.today), -1);
  const pay = { payBasis: 'monthly', baseRate: TEN_DIGIT_AMOUNT, rateFrom: month };
  await updateStaff(salon, 'practitioner', { ...pay, name: LONG_NAME, startDay: `${month}-20` });
  await reopenSignedIn(page, salon, { path: '/payroll', as: 'owner' });
  await waitForScreen(page, 'still has 1 person to pay');
}

export default [
  { name: 'Payroll-previousUnpaid', open: openWithUnpaidPartMonth },
  {
    name: 'Payroll-partMonth',
    async open(page, salon) {
      await openWithUnpaidPartMonth(page, salon);
      await page.getByRole('button', { name: 'Show', exact: true }).click();
      await page.getByRole('button', { name: 'Mark paid' }).click();
      await page.getByRole('button', { name: 'Deduct' }).click();
      await waitForDialog(page, 'Add to the payslip');
    },
  },
];
