import { UPCOMING_STATUSES } from '../../domain/appointments/statuses.js';
import { planCustomerDeletion } from '../../domain/customers/customerRecord.js';
import { idInputSchema } from '../../domain/fieldSchemas.js';
import { logActivity } from '../../pipeline/logActivity.js';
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

export default {
  schema: idInputSchema,
  permission: 'manageCustomers',

  async execute(context) {
    const { store, input, today, now } = context;
    const queryByCustomer = (collection) => store.query({ collection, where: [['customerId', '==', input.id]] });
    const [customer, account, cards, appointments, waitlistEntries, parkedCarts] = await Promise.all([
      store.getRequired('customers', input.id),
      store.get('customerAccounts', input.id),
      ...['cards', 'appointments', 'waitlist', 'parkedCarts'].map(queryByCustomer),
    ]);

    writeCustomer(store, customer.id, planCustomerDeletion({ customer, account, cards, today, now }));
    await closeAppointments(context, appointments);
    await eraseChart(store, customer.id);
    waitlistEntries.forEach((entry) => store.delete('waitlist', entry.id));
    parkedCarts.forEach((cart) => store.delete('parkedCarts', cart.id));
    logActivity(context, { action: 'deletion', summary: 'Deleted a customer' });
    return { id: customer.id };
  },
};
