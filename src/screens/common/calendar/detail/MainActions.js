import { STATUS_TRANSITIONS } from '@bluebell/functions/domain/appointments/statuses';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/Button';
import Row from '../../../../components/Row';
import Stack from '../../../../components/Stack';
import { SPACE } from '../../../../constants/layout';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useSalon from '../../../../hooks/useSalon';
import { hideToast } from '../../../../store/feedback';

const FORWARD_LABELS = { confirmed: 'Confirm', checked_in: 'Check in', completed: 'Complete' };

/** The next step of the visit, from its confirmation to its invoice. */
export default function MainActions({ appointment, isBusy, setStatus }) {
  const { openScreen } = useAppNavigation();
  const canSell = useSalon().hasPermission('manageSales');
  const { id, status, invoiceId } = appointment;
  const nextStatus = STATUS_TRANSITIONS[status].find((candidate) => FORWARD_LABELS[candidate]);
  // The buttons change at once, so they are disabled to keep a double tap from taking two steps.
  const buttonProps = { isWrite: true, disabled: isBusy };

  const openCheckout = () => openScreen('Checkout', { appointmentId: id });
  async function completeAndCheckOut() {
    if (!(await setStatus('completed'))) return;
    // The status toast would cover the till's Charge button.
    hideToast();
    openCheckout();
  }

  if (nextStatus === 'completed' && canSell) {
    return (
      <Row gap={SPACE.md} align="stretch">
        <Button
          label="Complete"
          variant="secondary"
          style={styles.completeButton}
          onPress={() => setStatus('completed')}
          {...buttonProps}
        />
        <Stack fill>
          <Button label="Complete and check out" onPress={completeAndCheckOut} {...buttonProps} />
        </Stack>
      </Row>
    );
  }
  if (nextStatus) {
    return <Button label={FORWARD_LABELS[nextStatus]} onPress={() => setStatus(nextStatus)} {...buttonProps} />;
  }
  if (status !== 'completed' || !canSell) return null;
  if (!invoiceId) return <Button label="Checkout" icon="cart" onPress={openCheckout} {...buttonProps} />;
  return <Button label="View invoice" icon="receipt" onPress={() => openScreen('Invoice', { id: invoiceId })} />;
}

const styles = StyleSheet.create({ completeButton: { paddingHorizontal: SPACE.lg } });
