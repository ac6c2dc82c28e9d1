import { canUndoStatus } from '@bluebell/functions/domain/appointments/statuses';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import Button from '../../../../components/Button';
import ListCard from '../../../../components/ListCard';
import ListRow from '../../../../components/ListRow';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';
import { useStaff } from '../../../../hooks/useCatalog';
import useSalon from '../../../../hooks/useSalon';

export default function StatusHistory({ appointment, isBusy, onUndo }) {
  const { business, hasPermission } = useSalon();
  const staff = useStaff();
  const { statusHistory, createdAt, source } = appointment;
  const canUndo = hasPermission('manageAllAppointments') && canUndoStatus(appointment);

  function renderTransition(transition) {
    const { label, icon, hue } = APPOINTMENT_STATUS_DISPLAY[transition.to];
    const author = transition.byStaffId ? staff.byId[transition.byStaffId]?.name : 'by the customer';
    const undoButton = (
      <Button
        variant="link"
        label="Undo"
        aria-label={`Undo ${label}`}
        isWrite
        disabled={isBusy}
        onPress={() => onUndo(transition)}
      />
    );
    return (
      <ListRow
        key={transition.to}
        icon={icon}
        hue={hue}
        title={label}
        caption={joinCaption(formatDateTime(transition.at, business.timezone), author)}
        trailing={canUndo && transition === statusHistory.at(-1) && undoButton}
      />
    );
  }

  return (
    <ListCard title="History">
      {[...statusHistory].reverse().map(renderTransition)}
      <ListRow
        icon="calendar"
        title={source === 'customer_app' ? 'Sent from the customer app' : 'Booked'}
        caption={formatDateTime(createdAt, business.timezone)}
      />
    </ListCard>
  );
}
