import { useMemo } from 'react';
import {
  buildCalendarAppointmentsQuery,
  buildCalendarTimeOffQuery,
  SCHEDULES_QUERY,
} from '../services/queries/calendar';
import useLiveQuery from './useLiveQuery';
import useSalon from './useSalon';

const NO_RECORDS = [];

/**
 * Follows `days` for everyone that the member may see, or only for `staffId`; falsy `days` reads nothing.
 * Returns the `calendar` that the availability functions take, which is empty until `appointmentsQuery` loads.
 */
export default function useCalendar(days, staffId = null) {
  const { business, member, hasPermission } = useSalon();
  const scope = { days, staffId: hasPermission('manageAllAppointments') ? staffId : member.id };
  const appointmentsQuery = useLiveQuery(days && buildCalendarAppointmentsQuery(scope));
  const { data: appointments = NO_RECORDS } = appointmentsQuery;
  const { data: timeOff = NO_RECORDS } = useLiveQuery(days && buildCalendarTimeOffQuery(scope));
  const { data: schedules = NO_RECORDS } = useLiveQuery(days && SCHEDULES_QUERY);

  const calendar = useMemo(
    () => ({ business, appointments, timeOff, schedules }),
    [appointments, business, schedules, timeOff],
  );
  return { calendar, appointmentsQuery };
}
