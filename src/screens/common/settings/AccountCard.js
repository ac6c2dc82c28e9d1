import { joinCaption } from '@bluebell/functions/domain/text';
import { useSelector } from 'react-redux';
import { capitalize } from 'remeda';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import { signOut } from '../../../services/account';
import { selectUser } from '../../../store/sessionSlice';
import DeleteAccountSheet from '../../auth/DeleteAccountSheet';
import useConfirmLeave from '../../auth/useConfirmLeave';
import DeleteBusinessSheet from './DeleteBusinessSheet';

const DELETION_ROW_PROPS = { hue: 'red', isWrite: true, isAllowedWhenReadOnly: true };

const SIGN_OUT_QUESTION = {
  title: 'Sign out of Bluebell?',
  message: 'This clears the cart and the offline copy on this device. You sign back in with an e-mailed code.',
  confirmLabel: 'Sign out',
};

export default function AccountCard() {
  const { email } = useSelector(selectUser);
  const { member, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const accountSheet = useDisclosure();
  const businessSheet = useDisclosure();
  const confirmLeave = useConfirmLeave();

  async function confirmSignOut() {
    if (await confirmLeave(SIGN_OUT_QUESTION)) await signOut();
  }

  return (
    <>
      <ListCard title="Your account">
        <ListRow avatarName={member.name} title={member.name} caption={joinCaption(capitalize(member.role), email)} />
        <ListRow icon="swap-horizontal" title="Switch business" onPress={() => openScreen('SwitchBusiness')} />
        <ListRow icon="log-out" hue="grey" title="Sign out" onPress={confirmSignOut} />
        <ListRow icon="person-remove" title="Delete my account" onPress={accountSheet.open} {...DELETION_ROW_PROPS} />
        {hasPermission('manageBusiness') && (
          <ListRow icon="trash" title="Delete this business" onPress={businessSheet.open} {...DELETION_ROW_PROPS} />
        )}
      </ListCard>
      {accountSheet.isOpen && <DeleteAccountSheet onClose={accountSheet.close} />}
      {businessSheet.isOpen && <DeleteBusinessSheet onClose={businessSheet.close} />}
    </>
  );
}
