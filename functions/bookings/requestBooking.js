import { isDeepEqual, pick } from 'remeda';
import { writeBookings } from '../commands/appointments/writeBookings.js';
import { writeCustomer } from '../commands/customers/writeCustomer.js';
import { assertAcceptsRequests, assertWithinRequestLimits } from '../domain/bookings/requestRules.js';
import { requestBookingSchema } from '../domain/bookings/schemas.js';
import { planCustomer } from '../domain/customers/customerRecord.js';
import { Refusal } from '../domain/refusal.js';
import { getDay } from '../domain/time/zonedTime.js';
import { createCustomerHandler } from './createCustomerHandler.js';
import { loadFreeTimes } from './loadFreeTimes.js';
import { describeBooking, loadOpenRequests, loadRecentBookings } from './loadOwnBookings.js';

/** Matches on the verified e-mail address only, since anyone can type a phone. A matched record is not changed. */
async function findOrCreateCustomerId({ store, business, requester, input, now }) {
  const fields = { ...pick(input, ['name', 'phone']), email: requester.email };
  // Planned before the look-up, so that an `invalid_phone` refusal does not reveal whether a record exists.
  const newCustomer = planCustomer({ existing: null, fields, country: business.country, now });
  const [customer] = await store.query({ collection: 'customers', where: [['email', '==', fields.email]], limit: 1 });
  if (customer) return customer.id;

  const id = store.createId();
  writeCustomer(store, id, newCustomer);
  return id;
}

async function findFreeStaffId(context) {
  const { business, input } = context;
  const freeTimes = await loadFreeTimes(context, { ...input, day: getDay(input.start, business.timezone) });
  const freeTime = freeTimes.find(({ start }) => start === input.start);
  if (!freeTime) throw new Refusal('time_not_available');
  return freeTime.staffIds[0];
}

/** Replaces the desk's conflict refusal, whose details name the other customer. */
async function writeRequest(context, fields) {
  try {
    const [appointment] = await writeBookings(context, [{ fields }]);
    return appointment;
  } catch (error) {
    throw error.reason === 'appointment_conflict' ? new Refusal('time_not_available') : error;
  }
}

export const requestBooking = createCustomerHandler({
  schema: requestBookingSchema,

  async execute(context) {
    const { requester, input, now } = context;
    assertAcceptsRequests(context);
    const [openRequests, recentBookings] = await Promise.all([loadOpenRequests(context), loadRecentBookings(context)]);

    // A call that is resent after a timeout gets the request that it already made.
    const sameRequest = openRequests.find(
      ({ start, serviceIds }) => start === input.start && isDeepEqual(serviceIds, input.serviceIds),
    );
    if (sameRequest) return { booking: await describeBooking(context, sameRequest) };
    assertWithinRequestLimits({ openRequests, recentBookings, now });

    const [staffId, customerId] = await Promise.all([findFreeStaffId(context), findOrCreateCustomerId(context)]);
    const appointment = await writeRequest(context, {
      ...pick(input, ['serviceIds', 'start', 'note']),
      staffId,
      customerId,
      status: 'requested',
      source: 'customer_app',
      requesterId: requester.uid,
    });
    return { booking: await describeBooking(context, appointment) };
  },
});
