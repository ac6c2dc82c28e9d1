import { joinCaption } from '@bluebell/functions/domain/text';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import PagedListCard from '../../../components/PagedListCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import ClinicalRecordLinks from './ClinicalRecordLinks';
import { getLicenceBadge } from './licenceDisplay';
import { usePractitioners } from './usePractitioners';

export default function PractitionersScreen() {
  const { today, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const query = usePractitioners();
  const practitioners = query.data?.filter((member) => member.active && (member.takesBookings || member.isDoctor));

  function renderPractitioner({ id, name, title, specialties, isDoctor, licence }) {
    return (
      <ListRow
        avatarName={name}
        title={name}
        caption={joinCaption(title || (isDoctor ? 'Doctor' : 'Practitioner'), specialties)}
        badge={isDoctor && getLicenceBadge(licence, today)}
        onPress={() => openScreen('Practitioner', { staffId: id })}
      />
    );
  }

  const emptyState = {
    icon: 'medkit',
    hue: 'purple',
    title: 'No practitioners yet',
    message: 'Doctors and everyone who takes bookings have a profile here.',
    action: hasPermission('manageStaff') && {
      label: 'Add staff',
      isWrite: true,
      onPress: () => openScreen('StaffForm'),
    },
  };

  return (
    <Screen title="Practitioners" subtitle="Profiles and licences" isNarrow>
      <PagedListCard query={{ ...query, data: practitioners }} renderRow={renderPractitioner} empty={emptyState} />
      {hasPermission('readCharts') && <ClinicalRecordLinks />}
    </Screen>
  );
}
