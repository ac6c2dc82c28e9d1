import QueryScreen from '../../../components/frame/QueryScreen';
import StaffForm from './StaffForm';
import useStaffMember from './useStaffMember';

export default function StaffFormScreen({ staffId }) {
  const memberQuery = useStaffMember(staffId);
  if (!staffId) return <StaffForm />;
  return (
    <QueryScreen title="Edit staff member" isNarrow query={memberQuery}>
      {({ member, payRates }) => <StaffForm member={member} payRates={payRates} />}
    </QueryScreen>
  );
}
