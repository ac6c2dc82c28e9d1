import { acceptsConsent, hasConsent, requiresConsent } from '@bluebell/functions/domain/clinical/consent';
import { ATTENDED_STATUSES } from '@bluebell/functions/domain/clinical/visitNote';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import ConsentStatusRow from './ConsentStatusRow';
import { NOTE_STATUS_BADGES } from './noteStatusBadges';

/** Shows only the status fields stored on the appointment, so it is safe for every role. */
export default function AppointmentClinicalCard({ appointment }) {
  const { member, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const services = useServices();
  const { id: appointmentId, customerId, serviceIds, visitNoteStatus } = appointment;

  const isOwnVisit = appointment.staffId === member.id && hasPermission('writeCharts');
  if (!acceptsConsent(appointment) || !(appointment.isClinical || isOwnVisit)) return null;

  const isAttended = ATTENDED_STATUSES.includes(appointment.status);
  const consentServices = (services.data ?? []).filter(
    (service) => serviceIds.includes(service.id) && (requiresConsent(service) || hasConsent(appointment, service.id)),
  );
  const attendedCaption = isOwnVisit && visitNoteStatus !== 'signed' ? 'Write and sign it' : 'Kept in the chart';
  const upcomingCaption = isOwnVisit ? 'Write it after check-in' : 'The doctor writes it after check-in';
  const canOpenNote = isOwnVisit && isAttended;
  const openNote = () => openScreen('VisitNote', { customerId, appointmentId });
  const chartAction = hasPermission('readCharts') && {
    label: 'Open chart',
    onPress: () => openScreen('Chart', { customerId }),
  };

  return (
    <ListCard title="Clinical" action={chartAction}>
      {consentServices.map((service) => (
        <ConsentStatusRow key={service.id} appointment={appointment} service={service} />
      ))}
      <ListRow
        icon="document-text"
        hue="purple"
        title="Visit note"
        caption={isAttended ? attendedCaption : upcomingCaption}
        badge={isAttended && NOTE_STATUS_BADGES[visitNoteStatus]}
        trailing={canOpenNote && <Icon name="chevron-forward" size={18} color="muted" />}
        onPress={canOpenNote ? openNote : undefined}
      />
    </ListCard>
  );
}
