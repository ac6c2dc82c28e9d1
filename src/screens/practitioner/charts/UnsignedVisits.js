import PagedListCard from '../../../components/PagedListCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildUnsignedVisitsQuery } from '../../../services/queries/clinical';
import VisitRow from '../profiles/VisitRow';
import { NOTE_STATUS_BADGES } from './noteStatusBadges';

const PAGE_SIZE = 6;

export default function UnsignedVisits() {
  const { member } = useSalon();
  const { openScreen } = useAppNavigation();
  const visitsQuery = usePagedQuery(buildUnsignedVisitsQuery(member.id), PAGE_SIZE);

  function renderVisit(appointment) {
    const { id: appointmentId, customerId, visitNoteStatus } = appointment;
    return (
      <VisitRow
        appointment={appointment}
        badge={NOTE_STATUS_BADGES[visitNoteStatus]}
        onPress={() => openScreen('VisitNote', { customerId, appointmentId })}
      />
    );
  }

  return <PagedListCard title="Notes to sign" query={visitsQuery} renderRow={renderVisit} />;
}
