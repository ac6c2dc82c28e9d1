import { checkAppointments } from '../../domain/availability/availability.js';
import { hasPermission } from '../../domain/permissions.js';
import { Refusal } from '../../domain/refusal.js';
import { formatDateTime } from '../../domain/time/timeText.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { assertPerformerQualified } from './assertPerformerQualified.js';
import { loadCalendar } from './loadCalendar.js';

const MAX_REPORTED_CONFLICTS = 5;

/** Adds what the warning shows: the visit's day, its staff member, and the other booking's customer. */
function describeConflicts(store, results, staffById) {
  const conflicts = results.flatMap(({ appointment, conflicts: visitConflicts }) =>
    visitConflicts.map((conflict) => ({
      ...conflict,
      day: appointment.day,
      staffName: staffById[appointment.staffId].name,
    })),
  );
  return Promise.all(
    conflicts.slice(0, MAX_REPORTED_CONFLICTS).map(async (conflict) => {
      const customer = conflict.customerId && (await store.get('customers', conflict.customerId));
      return customer ? { ...conflict, customerName: customer.name } : conflict;
    }),
  );
}

async function overrideOrRefuse(context, conflictingResults, staffById) {
  const { store, business, caller, input } = context;
  const canOverride = hasPermission(caller, 'overrideWarnings');
  if (!input.override || !canOverride) {
    const conflicts = await describeConflicts(store, conflictingResults, staffById);
    throw new Refusal('appointment_conflict', { conflicts, visitCount: conflictingResults.length, canOverride });
  }
  for (const { appointment } of conflictingResults) {
    const startText = formatDateTime(appointment.start, business.timezone);
    logActivity(context, {
      action: 'override',
      summary: `Booked ${staffById[appointment.staffId].name} for ${startText} despite a clash`,
      source: { kind: 'appointment', id: appointment.id },
    });
  }
}

/** Checks that planned `appointments` may take their slots, and returns them with their rooms assigned. */
export async function reserveSlots(context, appointments) {
  const { store } = context;
  const [servicesById, staffById] = await Promise.all([
    store.getMany(
      'services',
      appointments.flatMap((appointment) => appointment.serviceIds),
    ),
    store.getMany(
      'staff',
      appointments.map((appointment) => appointment.staffId),
    ),
  ]);
  const inactiveMember = Object.values(staffById).find((member) => !member.active);
  if (inactiveMember) throw new Refusal('staff_not_bookable', { field: 'staffId', name: inactiveMember.name });
  await Promise.all(appointments.map((appointment) => assertPerformerQualified(store, appointment)));

  const calendar = await loadCalendar(context, {
    days: appointments.flatMap((appointment) => appointment.occupiedDays),
    staffIds: Object.keys(staffById),
    services: Object.values(servicesById),
  });
  const results = checkAppointments(calendar, appointments, servicesById);
  const conflictingResults = results.filter((result) => result.conflicts.length > 0);
  if (conflictingResults.length > 0) await overrideOrRefuse(context, conflictingResults, staffById);
  return results.map((result) => result.appointment);
}
