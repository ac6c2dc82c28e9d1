import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import useAsyncAction from '../../hooks/useAsyncAction';
import { listBusinesses } from '../../services/account';
import { showToast } from '../../store/feedback';
import { selectUser } from '../../store/sessionSlice';

export default function InvitationCheck({ onFound }) {
  const { email } = useSelector(selectUser);
  const check = useAsyncAction(async () => {
    const { invitations } = await listBusinesses();
    if (invitations.length > 0) onFound();
    else showToast('No invitation yet');
  });

  return (
    <ListCard>
      <ListRow
        title="Joining a team?"
        caption={`Ask its owner to invite ${email}.`}
        trailing={
          <Button
            label="Check"
            aria-label="Check for invitations"
            variant="secondary"
            isCompact
            isBusy={check.isBusy}
            onPress={check.run}
          />
        }
      />
    </ListCard>
  );
}
