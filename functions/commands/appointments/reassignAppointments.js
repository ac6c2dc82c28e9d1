import { buildUpcomingAppointmentsQuery, MAX_REASSIGNED_COUNT } from '../../domain/appointments/queries.js';
import { reassignAppointmentsSchema } from '../../domain/appointments/schemas.js';
import { writeBookings } from './writeBookings.js';

export default {
  schema: reassignAppointmentsSchema,
  permission: 'manageAllAppointments',
  listPrefetchIds: ({ input }) => ({
    staff: [input.fromStaffId, input.toStaffId],
    practitionerProfiles: [input.toStaffId],
    staffSchedules: [input.toStaffId],
  }),

  async execute(context) {
    const { store, input, today } = context;
    const [appointments] = await Promise.all([
      store.query(buildUpcomingAppointmentsQuery({ staffId: input.fromStaffId, today })),
      store.getMany('staff', [input.fromStaffId, input.toStaffId]),
    ]);

    const bookings = appointments.map((existing) => ({ existing, fields: { staffId: input.toStaffId } }));
    await writeBookings(context, bookings);
    return { id: input.toStaffId, visitCount: bookings.length, hasMore: bookings.length === MAX_REASSIGNED_COUNT };
  },
};
