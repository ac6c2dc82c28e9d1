import { getInstant, getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { useCallback, useMemo, useState } from 'react';
import EmptyState from '../../../components/EmptyState';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { getServerNow } from '../../../services/serverClock';
import { buildColumns, findColumnIndex, getBookingMinute, getMinuteRange } from './grid/columns';
import TimeGrid from './grid/TimeGrid';
import useMoveAppointment from './useMoveAppointment';

/** Connects the time grid to the calendar's data and commands. `focus` is `{ day, staffId?, start? }` to scroll to. */
export default function CalendarGrid({ calendar, days, staff, focus, onSwipe }) {
  const { business } = calendar;
  const { timezone } = business;
  const { openScreen } = useAppNavigation();
  const { appointments, moveAppointment } = useMoveAppointment(calendar.appointments);
  const [openedAt] = useState(() => getServerNow());
  const columns = useMemo(
    () => buildColumns({ ...calendar, appointments }, { days, staff }),
    [appointments, calendar, days, staff],
  );

  const openBookingForm = useCallback(
    (column, slotMinute) => {
      const start = getInstant(column.day, getBookingMinute(column, slotMinute), timezone);
      openScreen('AppointmentForm', { staffId: column.member.id, start: String(start) });
    },
    [openScreen, timezone],
  );
  const openAppointment = useCallback(({ id }) => openScreen('Appointment', { id }), [openScreen]);

  function handleDrop(appointment, { column, startMinute }) {
    moveAppointment(appointment, { staffId: column.member.id, start: getInstant(column.day, startMinute, timezone) });
  }

  if (staff.length === 0) {
    return (
      <EmptyState
        icon="people"
        title="Nobody takes bookings"
        message="The owner can give someone a calendar column under Staff."
      />
    );
  }
  return (
    <TimeGrid
      columns={columns}
      minuteRange={getMinuteRange(business, columns)}
      focusedColumnIndex={findColumnIndex(columns, focus)}
      focusedMinute={getMinuteOfDay(focus.start ?? openedAt, timezone)}
      onSlotPress={openBookingForm}
      onAppointmentPress={openAppointment}
      onDrop={handleDrop}
      onSwipe={onSwipe}
    />
  );
}
