import QueryScreen from '../../../components/frame/QueryScreen';
import PractitionerForm from './PractitionerForm';
import { usePractitioner } from './usePractitioners';

export default function PractitionerFormScreen({ staffId }) {
  const practitionerQuery = usePractitioner(staffId);
  return (
    <QueryScreen title="Edit profile" isNarrow query={practitionerQuery}>
      {(practitioner) => <PractitionerForm practitioner={practitioner} />}
    </QueryScreen>
  );
}
