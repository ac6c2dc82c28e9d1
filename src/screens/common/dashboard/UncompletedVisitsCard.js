import ListCard from '../../../components/ListCard';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../constants/appointmentStatuses';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildUncompletedVisitsQuery } from '../../../services/queries/clinical';
import VisitRow from '../../practitioner/profiles/VisitRow';

/** The member's visits of earlier days that are still checked in, and so have neither used stock nor been charged. */
export default function UncompletedVisitsCard() {
  const { member, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const { data: visits } = useLiveQuery(buildUncompletedVisitsQuery({ staffId: member.id, beforeDay: today }));
  if (!visits?.length) return null;

  return (
    <ListCard title="Visits to complete">
      {visits.map(({ id, customerId, start, items, status }) => (
        <VisitRow
          key={id}
          customerId={customerId}
          at={start}
          services={items}
          badge={APPOINTMENT_STATUS_DISPLAY[status]}
          onPress={() => openScreen('Appointment', { id })}
        />
      ))}
    </ListCard>
  );
}
