import { addDays } from '../../functions/domain/time/days.js';
import { getInstant } from '../../functions/domain/time/zonedTime.js';
import { reopenSignedIn, waitForDialog } from '../browser/appDriver.js';
import { addService } from '../support/catalogBuilders.js';
import { updateStaff } from '../support/staffBuilders.js';
import { LONG_NAME } from './extremeValues.js';

/** Books the practitioner at 10:00 tomorrow, and resolves to the booking's input. */
async function bookTomorrow(salon) {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: LONG_NAME });
  const service = await addService(salon);
  const booking = {
    customerId,
    staffId: salon.staff.practitioner.id,
    serviceIds: [service.id],
    start: getInstant(addDays(salon.today, 1), 10 * 60, salon.timezone),
  };
  await salon.runCommand('saveAppointment', { ...booking, override: true });
  return booking;
}

export default [
  {
    name: 'AppointmentForm-bookAnyway',
    async open(page, salon) {
      const booking = await bookTomorrow(salon);
      await reopenSignedIn(page, salon, { path: `/calendar/book?${new URLSearchParams(booking)}`, as: 'manager' });
      await page.getByRole('button', { name: 'Book appointment' }).click();
      await waitForDialog(page, 'Check before you go on');
    },
  },
  {
    name: 'StaffMember-handOver',
    async open(page, salon) {
      const { staffId } = await bookTomorrow(salon);
      await updateStaff(salon, 'practitioner', { name: LONG_NAME, active: false, lastDay: salon.today });
      await reopenSignedIn(page, salon, { path: `/staff/${staffId}`, as: 'owner' });
      await page.getByRole('button', { name: 'Hand over' }).click();
      await waitForDialog(page, 'Hand over their bookings?');
    },
  },
];
