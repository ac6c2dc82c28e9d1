import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import PractitionerDetail from './PractitionerDetail';
import { usePractitioner } from './usePractitioners';

export default function PractitionerScreen({ staffId }) {
  const practitionerQuery = usePractitioner(staffId);
  return (
    <QueryScreen title="Practitioner" query={practitionerQuery} skeleton={<Skeleton blockHeights={[180]} />}>
      {(practitioner) => <PractitionerDetail practitioner={practitioner} />}
    </QueryScreen>
  );
}
