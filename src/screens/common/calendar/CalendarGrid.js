import { getInstant } from '@bluebell/functions/domain/time/zonedTime';
import { useCallback, useMemo } from 'react';
import EmptyState from '../../../components/EmptyState';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useIsWide from '../../../hooks/useIsWide';
import { buildColumns, getBookingMinute } from './grid/columns';
import TimeGrid from './grid/TimeGrid';
import useMoveAppointment from './useMoveAppointment';
import WeekBoard from './weekBoard/WeekBoard';

/** Connects the grids to the calendar's data and commands. `focus` is `{ day, staffId?, start? }` to scroll to. */
export default function CalendarGrid({ calendar, days, staff, focus, isLoaded, onSwipe }) {
  const { timezone } = calendar.business;
  const { openScreen } = useAppNavigation();
  const isWide = useIsWide();
  const { appointments, moveAppointment } = useMoveAppointment(calendar.appointments);
  const columns = useMemo(
    () => buildColumns({ ...calendar, appointments }, { days, staff }),
    [appointments, calendar, days, staff],
  );

  const bookSlot = useCallback(
    (column, slotMinute) => {
      const start = getInstant(column.day, getBookingMinute(column, slotMinute), timezone);
      openScreen('AppointmentForm', { staffId: column.member.id, start: String(start) });
    },
    [openScreen, timezone],
  );
  const bookDay = useCallback(
    ({ day, member }) => openScreen('AppointmentForm', { staffId: member.id, day }),
    [openScreen],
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

  const gridProps = { columns, focus, onAppointmentPress: openAppointment, onDrop: handleDrop, onSwipe };
  // A week by the hour is legible only for one person, and only on a wide screen.
  const fitsTimeGrid = days.length === 1 || (staff.length === 1 && isWide);
  if (fitsTimeGrid) return <TimeGrid onSlotPress={bookSlot} {...gridProps} />;
  return <WeekBoard staff={staff} isLoaded={isLoaded} onFreePress={bookDay} {...gridProps} />;
}
