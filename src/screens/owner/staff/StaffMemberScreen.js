import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import StaffMemberDetail from './StaffMemberDetail';
import useStaffMember from './useStaffMember';

export default function StaffMemberScreen({ staffId }) {
  const memberQuery = useStaffMember(staffId);
  return (
    <QueryScreen title="Staff member" query={memberQuery} skeleton={<Skeleton blockHeights={[130, 150]} />}>
      {({ member, payRates }) => <StaffMemberDetail member={member} payRates={payRates} />}
    </QueryScreen>
  );
}
