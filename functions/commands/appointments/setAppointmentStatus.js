import { setAppointmentStatusSchema } from '../../domain/appointments/schemas.js';
import { changeStatus } from './changeStatus.js';
import { loadFollowingVisits, loadManagedAppointment } from './loadAppointments.js';

export default {
  schema: setAppointmentStatusSchema,
  permission: 'manageOwnAppointments',
  listPrefetchIds: ({ input }) => ({ appointments: [input.id] }),

  async execute(context) {
    const { id, status, includeFollowing } = context.input;
    const appointment = await loadManagedAppointment(context, id);
    const visits = [appointment, ...(includeFollowing ? await loadFollowingVisits(context, appointment) : [])];

    for (const visit of visits) await changeStatus(context, visit, status);
    return { id, visitCount: visits.length };
  },
};
