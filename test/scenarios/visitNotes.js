import { addDays } from '../../functions/domain/time/days.js';
import { reopenSignedIn, waitForDialog, waitForScreen } from '../browser/appDriver.js';
import { addClinicalVisit, addSignedNote } from '../support/clinicalBuilders.js';
import { LONG_NAME } from './extremeValues.js';

/** Resolves to the address of the visit's note. */
async function addVisit(salon) {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: LONG_NAME });
  const { id: appointmentId } = await addClinicalVisit(salon, { customerId, start: salon.clock.now });
  return { customerId, appointmentId };
}

function openNote(page, salon, { customerId, appointmentId }) {
  return reopenSignedIn(page, salon, {
    path: `/customers/${customerId}/note?appointmentId=${appointmentId}`,
    as: 'doctor',
  });
}

export default [
  {
    name: 'VisitNote-sign',
    async open(page, salon) {
      await openNote(page, salon, await addVisit(salon));
      await page.getByLabel('Procedure').fill('One pass');
      await waitForScreen(page, 'Draft saved');
      await page.getByRole('button', { name: 'Sign note' }).click();
      await waitForDialog(page, 'Sign this note?');
    },
  },
  {
    name: 'VisitNote-signed',
    async open(page, salon) {
      const noteAddress = await addVisit(salon);
      const content = { procedure: 'One pass', followUpDay: addDays(salon.today, 14) };
      await addSignedNote(salon, { ...noteAddress, content });
      await openNote(page, salon, noteAddress);
      await waitForScreen(page, 'Book follow-up');
    },
  },
];
