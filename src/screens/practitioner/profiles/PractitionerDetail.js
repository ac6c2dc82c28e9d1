import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fact from '../../../components/Fact';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import LicenceCard from './LicenceCard';
import { getLicenceNotice } from './licenceDisplay';
import PractitionerVisits from './PractitionerVisits';

function formatPerformedServices({ serviceIds, isDoctor }, services) {
  if (serviceIds.length === 0) return isDoctor ? 'All services' : 'All services that need no doctor';
  return services
    .filter((service) => serviceIds.includes(service.id))
    .map((service) => service.name)
    .join(', ');
}

export default function PractitionerDetail({ practitioner }) {
  const { member, today, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const services = useServices();

  const isOwnProfile = practitioner.id === member.id;
  const showsVisits = isOwnProfile || hasPermission('manageAllAppointments');
  const canManage = hasPermission('manageStaff');
  const licenceNotice =
    practitioner.isDoctor && getLicenceNotice(practitioner, { viewerId: member.id, canManage, today });
  const openForm = () => openScreen('PractitionerForm', { staffId: practitioner.id });

  return (
    <Screen
      title={practitioner.name}
      subtitle={practitioner.title}
      isNarrow={!showsVisits}
      actions={
        (isOwnProfile || canManage) && <IconButton icon="create" label="Edit profile" isWrite onPress={openForm} />
      }
    >
      {licenceNotice ? <Notice {...licenceNotice} /> : null}
      <Grid wideColumns={showsVisits ? 2 : 1}>
        <Stack>
          <Card title="Profile">
            <Fact label="Specialties" value={practitioner.specialties} />
            <Fact label="Qualifications" value={practitioner.qualifications} />
            <Fact label="Services" value={formatPerformedServices(practitioner, services.active)} />
          </Card>
          {practitioner.isDoctor && <LicenceCard licence={practitioner.licence} onEdit={openForm} />}
          {practitioner.isDoctor && isOwnProfile && (
            <Button
              label="My treatment register"
              icon="document-text"
              variant="secondary"
              onPress={() => openScreen('TreatmentRegister')}
            />
          )}
        </Stack>
        {showsVisits && <PractitionerVisits staffId={practitioner.id} />}
      </Grid>
    </Screen>
  );
}
