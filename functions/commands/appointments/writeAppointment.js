import { notifyRequester } from '../../bookings/notifyRequester.js';

/** Stores an appointment, and tells the customer if they requested it online. `before` is null for a new one. */
export async function writeAppointment(context, { before, after }) {
  context.store.set('appointments', after.id, after);
  await notifyRequester(context, { before, after });
}
