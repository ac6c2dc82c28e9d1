import { unique } from 'remeda';
import { changeStatus } from '../commands/appointments/changeStatus.js';
import { eraseCustomer } from '../commands/customers/eraseCustomer.js';
import { writeCustomer } from '../commands/customers/writeCustomer.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { loadServerContext } from '../pipeline/loadServerContext.js';
import { logActivity } from '../pipeline/logActivity.js';

const UNSERVED_STATUSES = ['requested', 'cancelled'];
const HISTORY_REFERENCES = [
  ...['invoices', 'cards', 'visitNotes', 'waitlist', 'parkedCarts'].map((collection) => [collection, 'customerId']),
  ['customers', 'mergedIntoId'],
];

/** True when the salon holds anything about `customer` besides the requester's unanswered and cancelled bookings. */
async function hasSalonHistory(store, customer, uid) {
  const [appointments, chart, ...referringRecords] = await Promise.all([
    store.query({ collection: 'appointments', where: [['customerId', '==', customer.id]] }),
    store.get('charts', customer.id),
    ...HISTORY_REFERENCES.map(([collection, field]) =>
      store.query({ collection, where: [[field, '==', customer.id]], limit: 1 }),
    ),
  ]);
  const isUnservedRequest = ({ requesterId, status }) => requesterId === uid && UNSERVED_STATUSES.includes(status);
  return (
    Boolean(chart || customer.notes) || referringRecords.flat().length > 0 || !appointments.every(isUnservedRequest)
  );
}

async function removeAccountDetails(context, customer) {
  const { store, requester } = context;
  if (await hasSalonHistory(store, customer, requester.uid)) {
    writeCustomer(store, customer.id, { ...customer, email: null });
    logActivity(context, {
      action: 'deletion',
      summary: 'Removed the e-mail address of a customer who deleted their account',
      source: { kind: 'customer', id: customer.id },
    });
  } else {
    await eraseCustomer(context, customer.id);
    logActivity(context, {
      action: 'deletion',
      summary: 'Erased a customer who deleted their account before any visit',
    });
  }
}

async function unlinkInBusiness(context) {
  const { store, requester, now } = context;
  const [bookings, customers] = await Promise.all([
    store.query({ collection: 'appointments', where: [['requesterId', '==', requester.uid]] }),
    store.query({ collection: 'customers', where: [['email', '==', requester.email]] }),
  ]);

  // A request creates its customer record in the same transaction. Any other record is the salon's own.
  const isCreatedOnline = (customer) => bookings.some((booking) => booking.createdAt === customer.createdAt);
  for (const customer of customers.filter(isCreatedOnline)) await removeAccountDetails(context, customer);

  for (const { id } of bookings.filter(({ status, start }) => status === 'requested' && start > now)) {
    // Read again, because erasing its customer has already cancelled it.
    const booking = await store.get('appointments', id);
    if (booking.status === 'requested') await changeStatus(context, booking, 'cancelled');
  }
  bookings.forEach(({ id }) => store.update('appointments', id, { requesterId: null }));
}

/** Removes a deleted account, `{ uid, email }`, from each salon where it booked. A rerun resumes with the rest. */
export async function unlinkRequester(dependencies, requester) {
  const { db } = dependencies;
  const { docs } = await db.collectionGroup('appointments').where('requesterId', '==', requester.uid).select().get();

  for (const businessId of unique(docs.map(({ ref }) => ref.parent.parent.id))) {
    await runBusinessTransaction(db, businessId, async (store) =>
      unlinkInBusiness({ ...(await loadServerContext(dependencies, store)), requester }),
    );
  }
}
