// Query descriptors that the server and the app share.
import { listStaffConditions } from '../queryConditions.js';
import { UPCOMING_STATUSES } from './statuses.js';

export const MAX_REASSIGNED_COUNT = 200;

function buildDaysQuery(collection, { days, staffId }) {
  return { collection, where: [['occupiedDays', 'array-contains-any', days], ...listStaffConditions(staffId)] };
}

/** Includes an appointment that began the day before and runs past midnight. `staffId` is optional. */
export function buildAppointmentsQuery({ days, staffId }) {
  return buildDaysQuery('appointments', { days, staffId });
}

export function buildTimeOffQuery({ days, staffId }) {
  return buildDaysQuery('timeOff', { days, staffId });
}

/** The appointments that one `reassignAppointments` command hands over. */
export function buildUpcomingAppointmentsQuery({ staffId, today }) {
  return {
    collection: 'appointments',
    where: [
      ['staffId', '==', staffId],
      ['status', 'in', UPCOMING_STATUSES],
      ['day', '>=', today],
    ],
    limit: MAX_REASSIGNED_COUNT,
  };
}
