// A `calendar` holds the facts that availability depends on: `{ business, schedules, timeOff, appointments }`.
import { listBookedServices } from '../appointments/appointmentRecord.js';
import { addDays } from '../time/days.js';
import { getDay, getInstant } from '../time/zonedTime.js';
import { assignRooms } from './assignRooms.js';
import { isOverlapping } from './intervals.js';
import { listUnavailablePeriods } from './unavailablePeriods.js';
import { getVisitTimes } from './visitTimes.js';

/** Covers the next day too, because a visit can run past midnight. */
function listUnavailableIntervals(calendar, staffId, firstDay) {
  const { timezone } = calendar.business;
  return [firstDay, addDays(firstDay, 1)].flatMap((day) =>
    listUnavailablePeriods(calendar, staffId, day).map(({ kind, startMinute, endMinute }) => ({
      kind,
      start: getInstant(day, startMinute, timezone),
      end: getInstant(day, endMinute, timezone),
    })),
  );
}

function includeCleanup({ start, cleanupEnd }) {
  return { start, end: cleanupEnd };
}

function listAppointmentConflicts(visit, appointments) {
  return appointments
    .filter((other) => isOverlapping(includeCleanup(visit), includeCleanup(other)))
    .map((other) => ({
      kind: isOverlapping(visit, other) ? 'appointment' : 'cleanup',
      appointmentId: other.id,
      customerId: other.customerId,
      start: other.start,
      end: other.end,
    }));
}

/**
 * The availability function of the desk, the server and the customer app. Returns a function that maps a start
 * on `day` to `{ conflicts, roomBookings }`, so that many starts share the time zone arithmetic.
 */
export function createAvailabilityCheck(calendar, { staffId, day, services }) {
  const unavailableIntervals = listUnavailableIntervals(calendar, staffId, day);
  const appointments = calendar.appointments.filter((appointment) => appointment.status !== 'cancelled');
  const staffAppointments = appointments.filter((appointment) => appointment.staffId === staffId);
  const otherRoomBookings = appointments.flatMap((appointment) => appointment.roomBookings);

  return function checkStart(start) {
    const visit = getVisitTimes(start, services);
    const { roomBookings, conflicts: roomConflicts } = assignRooms({ start, services, otherRoomBookings });
    const conflicts = [
      ...listAppointmentConflicts(visit, staffAppointments),
      ...unavailableIntervals.filter((interval) => isOverlapping(visit, interval)),
      ...roomConflicts,
    ];
    return { conflicts, roomBookings };
  };
}

export function checkAvailability(calendar, { staffId, start, services }) {
  const day = getDay(start, calendar.business.timezone);
  return createAvailabilityCheck(calendar, { staffId, day, services })(start);
}

/** An appointment that is being moved must not conflict with its own stored slot. */
export function excludeAppointments(calendar, appointmentIds) {
  return { ...calendar, appointments: calendar.appointments.filter(({ id }) => !appointmentIds.includes(id)) };
}

/**
 * Checks appointments that are saved together, each against the calendar and the ones before it.
 * Returns `{ appointment, conflicts }` for each, with the appointment's rooms assigned.
 */
export function checkAppointments(calendar, appointments, servicesById) {
  const workingCalendar = excludeAppointments(
    calendar,
    appointments.map(({ id }) => id),
  );
  const results = [];
  for (const planned of appointments) {
    const { staffId, start, serviceIds, items } = planned;
    const services = listBookedServices({ serviceIds, servicesById, bookedItems: items });
    const { conflicts, roomBookings } = checkAvailability(workingCalendar, { staffId, start, services });
    const appointment = { ...planned, roomBookings };
    workingCalendar.appointments.push(appointment);
    results.push({ appointment, conflicts });
  }
  return results;
}
