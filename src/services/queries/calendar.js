import { buildAppointmentsQuery, buildTimeOffQuery } from '@bluebell/functions/domain/appointments/queries';
import { MAX_ROOM_COUNT } from '@bluebell/functions/domain/schedules/limits';
import { MAX_STAFF_COUNT } from '@bluebell/functions/domain/staff/limits';

const MAX_WAITLIST_ENTRIES_PER_DAY = 20;

export const SCHEDULES_QUERY = { collection: 'staffSchedules', limit: MAX_STAFF_COUNT, persist: 'recent' };
export const ROOMS_QUERY = { collection: 'rooms', limit: MAX_ROOM_COUNT, persist: 'recent' };

export function buildAppointmentQuery(id) {
  return { collection: 'appointments', id, persist: 'recent' };
}

export function buildCalendarAppointmentsQuery({ days, staffId }) {
  return { ...buildAppointmentsQuery({ days, staffId }), persist: 'recent' };
}

export function buildCalendarTimeOffQuery({ days, staffId }) {
  return { ...buildTimeOffQuery({ days, staffId }), persist: 'recent' };
}

export function buildUpcomingTimeOffQuery({ staffId, today }) {
  return {
    collection: 'timeOff',
    where: [
      ['staffId', '==', staffId],
      ['toDay', '>=', today],
    ],
    orderBy: [['toDay', 'asc']],
  };
}

export function buildOpenWaitlistQuery(today) {
  return { collection: 'waitlist', where: [['toDay', '>=', today]], orderBy: [['toDay', 'asc']] };
}

export function buildDayWaitlistQuery(day) {
  return { collection: 'waitlist', where: [['days', 'array-contains', day]], limit: MAX_WAITLIST_ENTRIES_PER_DAY };
}
