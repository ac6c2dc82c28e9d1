import { omit, pick } from 'remeda';
import { assertCanManageColumn } from '../../domain/appointments/access.js';
import { saveAppointmentSchema } from '../../domain/appointments/schemas.js';
import { getFollowingStart, listRepeatStarts } from '../../domain/appointments/series.js';
import { isEditable } from '../../domain/appointments/statuses.js';
import { assertPermission } from '../../domain/permissions.js';
import { Refusal } from '../../domain/refusal.js';
import { changeStatus } from './changeStatus.js';
import { loadFollowingVisits, loadManagedAppointment } from './loadAppointments.js';
import { writeBookings } from './writeBookings.js';

async function createAppointments(context, fields) {
  const { store, business, caller, input } = context;
  const repeatStarts = input.repeat ? listRepeatStarts(fields.start, input.repeat, business.timezone) : [];
  const seriesId = repeatStarts.length > 0 ? store.createId() : null;
  const bookings = [fields.start, ...repeatStarts].map((start) => ({ fields: { ...fields, start, seriesId } }));
  const appointments = await writeBookings(context, bookings);

  if (input.isWalkIn) await changeStatus(context, appointments[0], 'checked_in');
  if (input.waitlistEntryId) {
    assertPermission(caller, 'manageAllAppointments');
    const { id } = await store.getRequired('waitlist', input.waitlistEntryId);
    store.delete('waitlist', id);
  }
  return appointments;
}

async function editAppointments(context, fields) {
  const { business, input } = context;
  const appointment = await loadManagedAppointment(context, input.id);
  if (!isEditable(appointment)) throw new Refusal('appointment_not_editable', { status: appointment.status });

  const followingVisits = input.includeFollowing ? await loadFollowingVisits(context, appointment) : [];
  const followingBookings = followingVisits.map((visit) => ({
    existing: visit,
    fields: {
      ...omit(fields, ['note']),
      start: getFollowingStart({ visit, appointment, newStart: fields.start, timezone: business.timezone }),
    },
  }));
  return writeBookings(context, [{ existing: appointment, fields }, ...followingBookings]);
}

export default {
  schema: saveAppointmentSchema,
  permission: 'manageOwnAppointments',
  listPrefetchIds: ({ input }) => ({
    appointments: [input.id],
    customers: [input.customerId],
    services: input.serviceIds,
    staff: [input.staffId],
    staffSchedules: [input.staffId],
  }),

  async execute(context) {
    const { caller, input } = context;
    assertCanManageColumn(caller, input.staffId);

    const fields = pick(input, ['customerId', 'staffId', 'serviceIds', 'start', 'note']);
    const appointments = input.id ? await editAppointments(context, fields) : await createAppointments(context, fields);
    return { id: appointments[0].id, visitCount: appointments.length };
  },
};
