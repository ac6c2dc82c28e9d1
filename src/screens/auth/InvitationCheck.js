import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import useAsyncAction from '../../hooks/useAsyncAction';
import { listBusinesses } from '../../services/account';
import { showToast } from '../../store/feedback';
import { selectUser } from '../../store/sessionSlice';

export default function InvitationCheck({ onInvitationFound }) {
  const { email } = useSelector(selectUser);
  const check = useAsyncAction(async () => {
    const { invitations } = await listBusinesses();
    if (invitations.length > 0) onInvitationFound();
    else showToast(`No invitation for ${email} yet`);
  });

  return (
    <>
      <AppText variant="caption" color="secondary" align="center">
        Joining a team? Ask its owner to invite {email}.
      </AppText>
      <Button
        label="Check for invitations"
        icon="refresh"
        variant="secondary"
        isCompact
        isBusy={check.isBusy}
        onPress={check.run}
      />
    </>
  );
}
