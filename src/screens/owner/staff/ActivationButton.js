import { isOnlyOwner } from '@bluebell/functions/domain/staff/staffRecord';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useStaff } from '../../../hooks/useCatalog';
import useCommand from '../../../hooks/useCommand';
import useDisclosure from '../../../hooks/useDisclosure';
import DeactivateSheet from './DeactivateSheet';

export default function ActivationButton({ member, onDeactivated }) {
  const staff = useStaff();
  const sheet = useDisclosure();
  const reactivate = useCommand('saveStaff', { successMessage: `${member.name} is back on the team` });

  function handleDeactivated() {
    sheet.close();
    onDeactivated();
  }

  if (isOnlyOwner(member, staff.data)) {
    return (
      <AppText variant="caption" color="secondary" align="center">
        The only owner cannot be deactivated.
      </AppText>
    );
  }
  return (
    <>
      {member.active ? (
        <Button
          label="Deactivate"
          icon="lock-closed"
          variant="danger"
          isWrite
          isAllowedWhenReadOnly
          onPress={sheet.open}
        />
      ) : (
        <Button
          label="Reactivate"
          icon="lock-open"
          variant="secondary"
          isWrite
          isBusy={reactivate.isBusy}
          onPress={() => reactivate.run({ id: member.id, name: member.name, active: true })}
        />
      )}
      {sheet.isOpen && <DeactivateSheet member={member} onSaved={handleDeactivated} onClose={sheet.close} />}
    </>
  );
}
