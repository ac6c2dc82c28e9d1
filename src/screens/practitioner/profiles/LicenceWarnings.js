import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { getLicenceNotice } from './licenceDisplay';
import { usePractitioners } from './usePractitioners';

/**
 * One notice for each doctor whose licence needs attention, or only for `staffId`.
 * A member who does not manage staff sees only their own.
 */
export default function LicenceWarnings({ staffId }) {
  const { member, today, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const { data: practitioners = [] } = usePractitioners();
  const canManage = hasPermission('manageStaff');
  const onlyStaffId = canManage ? staffId : member.id;
  const doctors = practitioners.filter(
    ({ id, active, isDoctor }) => active && isDoctor && (!onlyStaffId || id === onlyStaffId),
  );

  function getAction({ id, licence }) {
    if (!canManage) return { label: 'View', onPress: () => openScreen('Practitioner', { staffId: id }) };
    return {
      label: licence ? 'Renew' : 'Add it',
      isWrite: true,
      onPress: () => openScreen('PractitionerForm', { staffId: id }),
    };
  }

  return doctors.map((doctor) => {
    const notice = getLicenceNotice(doctor, { viewerId: member.id, canManage, today });
    return notice && <Notice key={doctor.id} {...notice} action={getAction(doctor)} />;
  });
}
