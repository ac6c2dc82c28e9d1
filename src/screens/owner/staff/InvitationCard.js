import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import useCommand from '../../../hooks/useCommand';
import { showInvitationToast } from './staffText';

const TITLE_BY_STATUS = { pending: 'Invitation pending', declined: 'Invitation declined' };

/** For an active member who has not accepted an invitation. */
export default function InvitationCard({ member }) {
  const { id, email, invitationStatus } = member;
  const invite = useCommand('inviteStaff');
  const withdraw = useCommand('withdrawInvitation', { successMessage: 'Invitation withdrawn' });
  const isPending = invitationStatus === 'pending';

  async function sendInvitation() {
    const result = await invite.run({ id });
    if (result) showInvitationToast(result, email);
  }

  if (!email) {
    return (
      <Notice
        hue="sky"
        icon="mail"
        message="They can be booked and paid. To let them sign in, add an e-mail address."
      />
    );
  }
  return (
    <Card title={TITLE_BY_STATUS[invitationStatus] ?? 'Not invited'}>
      <AppText color="secondary">
        {isPending ? `They get access once they sign in with ${email} and accept.` : 'They have no access to Bluebell.'}
      </AppText>
      <ButtonRow>
        <Button
          label={isPending ? 'Resend' : 'Send invitation'}
          icon="mail"
          variant="secondary"
          isCompact
          isWrite
          isBusy={invite.isBusy}
          onPress={sendInvitation}
        />
        {isPending && (
          <Button
            label="Withdraw"
            variant="danger"
            isCompact
            isWrite
            isAllowedWhenReadOnly
            isBusy={withdraw.isBusy}
            onPress={() => withdraw.run({ id })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
