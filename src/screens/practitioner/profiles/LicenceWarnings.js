import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { getLicenceNotice } from './licenceDisplay';
import { usePractitioners } from './usePractitioners';

/** One notice for each doctor whose licence needs attention: all doctors for the owner, else only the member. */
export default function LicenceWarnings() {
  const { member, today, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const { data: practitioners = [] } = usePractitioners();
  const doctors = practitioners.filter(
    ({ id, active, isDoctor }) => active && isDoctor && (id === member.id || hasPermission('manageStaff')),
  );

  return doctors.map((doctor) => {
    const notice = getLicenceNotice(doctor, { viewerId: member.id, today });
    const action = { label: 'View', onPress: () => openScreen('Practitioner', { staffId: doctor.id }) };
    return notice && <Notice key={doctor.id} {...notice} action={action} />;
  });
}
