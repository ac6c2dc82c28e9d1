import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommand from '../../../hooks/useCommand';
import { askConfirmation, showToast } from '../../../store/feedback';

export default function RequestActions({ request, customerName }) {
  const { openScreen } = useAppNavigation();
  const confirmCommand = useCommand('setAppointmentStatus');
  const declineCommand = useCommand('setAppointmentStatus');

  async function answerRequest(command, { status, outcomeText }) {
    const result = await command.run({ id: request.id, status });
    if (!result) return;
    if (result.isRequesterNotified) showToast(`${outcomeText}. We e-mailed ${customerName}.`);
    else showToast(`${outcomeText}, but no e-mail went out. Please tell ${customerName}.`, { isError: true });
  }

  async function declineRequest() {
    const isConfirmed = await askConfirmation({
      title: 'Decline this request?',
      message: `The time becomes free again, and ${customerName} is asked by e-mail to choose another.`,
      confirmLabel: 'Decline request',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await answerRequest(declineCommand, { status: 'cancelled', outcomeText: 'Declined' });
  }

  return (
    <Row wrap>
      <Button
        label="Decline"
        variant="danger"
        isCompact
        isWrite
        isBusy={declineCommand.isBusy}
        onPress={declineRequest}
        style={styles.button}
      />
      <Button
        label="Move"
        variant="secondary"
        isCompact
        isWrite
        onPress={() => openScreen('AppointmentForm', { id: request.id })}
        style={styles.button}
      />
      <Button
        label="Confirm"
        icon="checkmark"
        isCompact
        isWrite
        isBusy={confirmCommand.isBusy}
        onPress={() => answerRequest(confirmCommand, { status: 'confirmed', outcomeText: 'Confirmed' })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
