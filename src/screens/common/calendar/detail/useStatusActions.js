import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';
import useOptimisticCommand from '../../../../hooks/useOptimisticCommand';
import { showToast } from '../../../../store/feedback';
import { addRequesterNotice } from '../appointmentText';

/** Status changes that show at once. `appointment` is `storedAppointment` with any pending change applied. */
export default function useStatusActions(storedAppointment) {
  const setCommand = useOptimisticCommand('setAppointmentStatus');
  const undoCommand = useOptimisticCommand('undoAppointmentStatus', { overrideLabel: 'Restore anyway' });
  const appointment = undoCommand.applyPendingChange(setCommand.applyPendingChange(storedAppointment));
  const { id } = appointment;

  async function runChange(command, input, status) {
    const result = await command.run(input, { record: storedAppointment, fields: { status } });
    const statusText = APPOINTMENT_STATUS_DISPLAY[status].label.toLowerCase();
    if (result) showToast(addRequesterNotice(`Marked as ${statusText}`, result));
    return result;
  }

  return {
    appointment,
    isBusy: setCommand.isBusy || undoCommand.isBusy,
    setStatus: (status, options) => runChange(setCommand, { id, status, ...options }, status),
    undoTransition: ({ from, to }) => runChange(undoCommand, { id, expectedStatus: to }, from),
  };
}
