import { getDayFields } from '@bluebell/functions/domain/appointments/appointmentRecord';
import { formatDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { useEffect, useMemo, useRef } from 'react';
import { pick } from 'remeda';
import useOptimisticCommand from '../../../hooks/useOptimisticCommand';
import useSalon from '../../../hooks/useSalon';
import { showToast } from '../../../store/feedback';
import { addRequesterNotice } from './appointmentText';

function getMovedFields(appointment, { staffId, start }, timezone) {
  const offsetMs = start - appointment.start;
  const times = { start, end: appointment.end + offsetMs, cleanupEnd: appointment.cleanupEnd + offsetMs };
  return { staffId, ...times, ...getDayFields(times, timezone) };
}

/** Returns `moveAppointment(appointment, { staffId, start })`, and `storedAppointments` with pending moves applied. */
export default function useMoveAppointment(storedAppointments) {
  const { business } = useSalon();
  const { run, applyPendingChange } = useOptimisticCommand('saveAppointment', { overrideLabel: 'Move anyway' });
  const appointments = useMemo(
    () => storedAppointments.map(applyPendingChange),
    [applyPendingChange, storedAppointments],
  );

  // Undo runs from a toast, after the move has replaced the stored record.
  const storedAppointmentsRef = useRef(storedAppointments);
  useEffect(() => {
    storedAppointmentsRef.current = storedAppointments;
  }, [storedAppointments]);

  function saveSlot(appointment, slot) {
    const record = storedAppointmentsRef.current.find(({ id }) => id === appointment.id) ?? appointment;
    const input = { ...pick(record, ['id', 'customerId', 'serviceIds']), ...slot };
    return run(input, { record, fields: getMovedFields(record, slot, business.timezone) });
  }

  async function undoMove(appointment) {
    const result = await saveSlot(appointment, pick(appointment, ['staffId', 'start']));
    if (result) showToast(addRequesterNotice('Moved back', result));
  }

  async function moveAppointment(appointment, slot) {
    const result = await saveSlot(appointment, slot);
    if (!result) return;
    const day = getDay(slot.start, business.timezone);
    const timeText = formatTime(slot.start, business.timezone);
    const slotText = day === appointment.day ? timeText : `${formatDay(day, 'EEEE')} ${timeText}`;
    const message = addRequesterNotice(`Moved to ${slotText}`, result);
    showToast(message, { action: { label: 'Undo', onPress: () => undoMove(appointment) } });
  }

  return { appointments, moveAppointment };
}
