import { assertCanManageColumn } from '../../domain/appointments/access.js';
import { MAX_SERIES_LENGTH } from '../../domain/appointments/schemas.js';
import { filterFollowingVisits } from '../../domain/appointments/series.js';

/** Loads an appointment that the caller may change. */
export async function loadManagedAppointment({ store, caller }, id) {
  const appointment = await store.getRequired('appointments', id);
  assertCanManageColumn(caller, appointment.staffId);
  return appointment;
}

/** Loads the upcoming visits that follow `appointment` in its series. The caller must manage all of them. */
export async function loadFollowingVisits({ store, caller }, appointment) {
  if (!appointment.seriesId) return [];
  const seriesVisits = await store.query({
    collection: 'appointments',
    where: [['seriesId', '==', appointment.seriesId]],
    limit: MAX_SERIES_LENGTH,
  });
  const visits = filterFollowingVisits(seriesVisits, appointment);
  visits.forEach((visit) => assertCanManageColumn(caller, visit.staffId));
  return visits;
}
