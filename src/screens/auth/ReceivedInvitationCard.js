import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import useAsyncAction from '../../hooks/useAsyncAction';
import { declineInvitation, openBusiness } from '../../services/account';
import { askConfirmation, showToast } from '../../store/feedback';
import useConfirmLeave from './useConfirmLeave';

export default function ReceivedInvitationCard({ summary: { businessId, name, role }, onDeclined }) {
  const confirmLeave = useConfirmLeave();
  const accept = useAsyncAction(async () => {
    if (await confirmLeave()) await openBusiness(businessId);
  });
  const decline = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Decline to join ${name}?`,
      message: 'To join later, you will need a new invitation.',
      confirmLabel: 'Decline invitation',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await declineInvitation(businessId);
    showToast('Invitation declined');
    onDeclined();
  });

  return (
    <Card title="You are invited" gap={SPACE.xs}>
      <ListRow icon="mail-open" hue="orange" title={name} caption={`Join the team as ${role}`} />
      <ButtonRow>
        <Button label="Decline" variant="secondary" isCompact isBusy={decline.isBusy} onPress={decline.run} />
        <Button label="Accept" isCompact isBusy={accept.isBusy} onPress={accept.run} />
      </ButtonRow>
    </Card>
  );
}
