import { changeStatus } from '../commands/appointments/changeStatus.js';
import { canRequesterCancel } from '../domain/bookings/requestRules.js';
import { cancelBookingSchema } from '../domain/bookings/schemas.js';
import { Refusal } from '../domain/refusal.js';
import { createCustomerHandler } from './createCustomerHandler.js';
import { describeBooking } from './loadOwnBookings.js';

/** Works while online booking is off or paused, so that the salon does not wait for someone who is not coming. */
export const cancelMyBooking = createCustomerHandler({
  schema: cancelBookingSchema,
  listPrefetchIds: ({ input }) => ({ appointments: [input.id] }),

  async execute(context) {
    const { store, requester, input, now } = context;
    const appointment = await store.get('appointments', input.id);
    if (appointment?.requesterId !== requester.uid) throw new Refusal('not_found', { collection: 'appointments' });

    if (appointment.status !== 'cancelled') {
      if (!canRequesterCancel(appointment, now)) throw new Refusal('booking_not_cancellable');
      await changeStatus(context, appointment, 'cancelled');
    }
    return { booking: await describeBooking(context, await store.get('appointments', input.id)) };
  },
});
