import { salonSchema } from '../domain/bookings/schemas.js';
import { createCustomerHandler } from './createCustomerHandler.js';
import { describeBooking, loadRecentBookings } from './loadOwnBookings.js';

export const listMyBookings = createCustomerHandler({
  schema: salonSchema,
  isQuery: true,

  async execute(context) {
    const appointments = await loadRecentBookings(context);
    return { bookings: await Promise.all(appointments.map((appointment) => describeBooking(context, appointment))) };
  },
});
