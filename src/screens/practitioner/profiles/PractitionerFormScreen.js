import QueryScreen from '../../../components/frame/QueryScreen';
import useSalon from '../../../hooks/useSalon';
import PractitionerDetail from './PractitionerDetail';
import PractitionerForm from './PractitionerForm';
import { usePractitioner } from './usePractitioners';

export default function PractitionerFormScreen({ staffId }) {
  const { member, hasPermission } = useSalon();
  const practitionerQuery = usePractitioner(staffId);
  const Profile = staffId === member.id || hasPermission('manageStaff') ? PractitionerForm : PractitionerDetail;
  return (
    <QueryScreen title="Edit profile" isNarrow query={practitionerQuery}>
      {(practitioner) => <Profile practitioner={practitioner} />}
    </QueryScreen>
  );
}
