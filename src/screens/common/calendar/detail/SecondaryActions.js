import { isEditable, STATUS_TRANSITIONS } from '@bluebell/functions/domain/appointments/statuses';
import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../../hooks/useCustomerDirectory';
import useSalon from '../../../../hooks/useSalon';
import { askConfirmation } from '../../../../store/feedback';
import CancelButton from './CancelButton';

const NO_SHOW_QUESTION = {
  title: 'Mark as a no-show?',
  message: 'It goes on the customer’s record, and only a manager can undo it.',
  confirmLabel: 'Mark no-show',
  isDestructive: true,
};

export default function SecondaryActions({ appointment, isBusy, setStatus, onReschedule }) {
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const { status, customerId, staffId, serviceIds } = appointment;
  const hasCustomer = Boolean(useCustomerDirectory().getEntry(customerId));
  const nextStatuses = STATUS_TRANSITIONS[status];
  const buttonProps = { variant: 'secondary', isCompact: true, isWrite: true, disabled: isBusy };

  const bookAgain = () => openScreen('AppointmentForm', { customerId, staffId, serviceIds: serviceIds.join(',') });

  async function markNoShow() {
    const canUndo = hasPermission('manageAllAppointments');
    if (canUndo || (await askConfirmation(NO_SHOW_QUESTION))) setStatus('no_show');
  }

  return (
    <ButtonRow>
      {isEditable(appointment) && <Button label="Reschedule" icon="calendar" onPress={onReschedule} {...buttonProps} />}
      {hasCustomer && status !== 'requested' && (
        <Button label="Book again" icon="repeat" onPress={bookAgain} {...buttonProps} />
      )}
      {nextStatuses.includes('no_show') && (
        <Button label="No-show" icon="ban" onPress={markNoShow} {...buttonProps} variant="danger" />
      )}
      {nextStatuses.includes('cancelled') && (
        <CancelButton
          appointment={appointment}
          disabled={isBusy}
          onCancel={(options) => setStatus('cancelled', options)}
        />
      )}
    </ButtonRow>
  );
}
