import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import useBusinessList from '../../hooks/useBusinessList';
import useDisclosure from '../../hooks/useDisclosure';
import { signOut } from '../../services/account';
import AuthPage from './AuthPage';
import BusinessChooser from './BusinessChooser';
import DeleteAccountSheet from './DeleteAccountSheet';
import FirstBusinessForm from './FirstBusinessForm';
import InvitationCheck from './InvitationCheck';
import { TRIAL_OFFER_TEXT } from './useNewBusinessForm';

const CREATE_HEADINGS = { title: 'Create your business', subtitle: TRIAL_OFFER_TEXT };
const CHOOSE_HEADINGS = { title: 'Choose a business', subtitle: 'You can switch at any time in Settings.' };

export default function ChooseBusinessScreen() {
  const businessList = useBusinessList();
  const deleteSheet = useDisclosure();

  const hasNoBusiness = Boolean(businessList.data) && Object.values(businessList.data).flat().length === 0;
  const headings = hasNoBusiness ? CREATE_HEADINGS : CHOOSE_HEADINGS;

  return (
    <AuthPage {...(businessList.data && headings)}>
      {hasNoBusiness ? <FirstBusinessForm /> : <BusinessChooser query={businessList} />}
      {businessList.data?.invitations.length === 0 && <InvitationCheck onFound={businessList.retry} />}
      <ButtonRow>
        <Button label="Sign out" variant="link" onPress={signOut} />
        <Button label="Delete my account" variant="link" onPress={deleteSheet.open} />
      </ButtonRow>
      {deleteSheet.isOpen && <DeleteAccountSheet onClose={deleteSheet.close} />}
    </AuthPage>
  );
}
