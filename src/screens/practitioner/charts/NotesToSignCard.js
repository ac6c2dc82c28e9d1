import { sortBy } from 'remeda';
import PagedListCard from '../../../components/PagedListCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommandQuery from '../../../hooks/useCommandQuery';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildNonClinicalDraftVisitsQuery, buildUnsignedVisitsQuery } from '../../../services/queries/clinical';
import VisitRow from '../profiles/VisitRow';
import { NOTE_STATUS_BADGES } from './noteStatusBadges';

const PAGE_SIZE = 6;

function toVisitEntry({ id, customerId, start, items, visitNoteStatus }) {
  return { id, at: start, services: items, status: visitNoteStatus, noteAddress: { customerId, appointmentId: id } };
}

function toDraftEntry({ id, customerId, at, services }) {
  return { id, at, services, status: 'draft', noteAddress: { customerId, id } };
}

/** The member's clinical visits without a signed note, and all their other drafts. */
export default function NotesToSignCard() {
  const { member } = useSalon();
  const { openScreen } = useAppNavigation();
  const visitsQuery = usePagedQuery(buildUnsignedVisitsQuery(member.id), PAGE_SIZE);
  const draftVisits = useLiveQuery(buildNonClinicalDraftVisitsQuery(member.id)).data ?? [];
  const drafts = useCommandQuery('listDraftNotes', {}).data?.drafts ?? [];

  const entries =
    visitsQuery.data &&
    sortBy(
      [...visitsQuery.data.map(toVisitEntry), ...draftVisits.map(toVisitEntry), ...drafts.map(toDraftEntry)],
      [(entry) => entry.at, 'desc'],
    );

  function renderEntry({ at, services, status, noteAddress }) {
    return (
      <VisitRow
        customerId={noteAddress.customerId}
        at={at}
        services={services}
        badge={NOTE_STATUS_BADGES[status]}
        onPress={() => openScreen('VisitNote', noteAddress)}
      />
    );
  }

  return <PagedListCard title="Notes to sign" query={{ ...visitsQuery, data: entries }} renderRow={renderEntry} />;
}
