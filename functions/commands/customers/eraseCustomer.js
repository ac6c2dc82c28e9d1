import { UPCOMING_STATUSES } from '../../domain/appointments/statuses.js';
import { planCustomerDeletion } from '../../domain/customers/customerRecord.js';
import { changeStatus } from '../appointments/changeStatus.js';
import { eraseChart } from '../clinical/eraseChart.js';
import { writeCustomer } from './writeCustomer.js';

/** Frees the customer's upcoming slots, and clears the notes, which may hold personal details. */
async function closeAppointments(context, appointments) {
  for (const appointment of appointments) {
    const isUpcoming = UPCOMING_STATUSES.includes(appointment.status) && appointment.end > context.now;
    if (isUpcoming) await changeStatus(context, appointment, 'cancelled');
    if (appointment.note) context.store.update('appointments', appointment.id, { note: '' });
  }
}

/** Erases a customer's personal details and keeps their invoices. Refuses if they have debt or an active card. */
export async function eraseCustomer(context, customerId) {
  const { store, today, now } = context;
  const queryByCustomer = (collection) => store.query({ collection, where: [['customerId', '==', customerId]] });
  const [customer, account, cards, appointments, waitlistEntries, parkedCarts] = await Promise.all([
    store.getRequired('customers', customerId),
    store.get('customerAccounts', customerId),
    ...['cards', 'appointments', 'waitlist', 'parkedCarts'].map(queryByCustomer),
    eraseChart(store, customerId),
  ]);

  writeCustomer(store, customerId, planCustomerDeletion({ customer, account, cards, today, now }));
  await closeAppointments(context, appointments);
  waitlistEntries.forEach((entry) => store.delete('waitlist', entry.id));
  parkedCarts.forEach((cart) => store.delete('parkedCarts', cart.id));
}
