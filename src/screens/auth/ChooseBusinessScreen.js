import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import QueryView from '../../components/QueryView';
import useBusinessList from '../../hooks/useBusinessList';
import useDisclosure from '../../hooks/useDisclosure';
import useRegions from '../../hooks/useRegions';
import { signOut } from '../../services/account';
import { selectUser } from '../../store/sessionSlice';
import AuthPage from './AuthPage';
import BusinessChooser from './BusinessChooser';
import DeleteAccountSheet from './DeleteAccountSheet';
import FirstBusinessForm from './FirstBusinessForm';
import { TRIAL_OFFER_TEXT } from './useNewBusinessForm';

const CREATE_HEADINGS = { title: 'Create your business', subtitle: TRIAL_OFFER_TEXT };
const CHOOSE_HEADINGS = { title: 'Choose a business', subtitle: 'You can switch at any time in Settings.' };

export default function ChooseBusinessScreen() {
  const { email } = useSelector(selectUser);
  const businessList = useBusinessList();
  const regionsQuery = useRegions();
  const deleteSheet = useDisclosure();

  const hasNoBusiness = Boolean(businessList.data) && Object.values(businessList.data).flat().length === 0;
  const headings = hasNoBusiness ? CREATE_HEADINGS : CHOOSE_HEADINGS;

  return (
    <AuthPage {...(businessList.data && headings)}>
      {hasNoBusiness ? (
        <QueryView query={regionsQuery}>{(regions) => <FirstBusinessForm regions={regions} />}</QueryView>
      ) : (
        <BusinessChooser query={businessList} />
      )}
      <AppText variant="caption" color="secondary" align="center">
        Joining a team? Ask its owner to invite {email}.
      </AppText>
      <Button label="Check for invitations" icon="refresh" variant="secondary" isCompact onPress={businessList.retry} />
      <ButtonRow>
        <Button label="Sign out" variant="link" onPress={signOut} />
        <Button label="Delete my account" variant="link" onPress={deleteSheet.open} />
      </ButtonRow>
      {deleteSheet.isOpen && <DeleteAccountSheet onClose={deleteSheet.close} />}
    </AuthPage>
  );
}
