import { joinCaption } from '@bluebell/functions/domain/text';
import { formatTime } from '@bluebell/functions/domain/time/timeText';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'remeda';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildUnbilledDayVisitsQuery } from '../../../services/queries/checkout';
import { formatServiceNames } from '../../common/calendar/appointmentText';

/** Today's completed visits that have no invoice. Tapping one fills the empty cart. */
export default function UnbilledVisits() {
  const navigation = useNavigation();
  const { business, today } = useSalon();
  const { getName } = useCustomerDirectory();
  const { data: visits = [] } = useLiveQuery(buildUnbilledDayVisitsQuery(today));
  if (visits.length === 0) return null;

  return (
    <ListCard title="Ready to check out">
      {sortBy(visits, (visit) => visit.start).map((visit) => (
        <ListRow
          key={visit.id}
          avatarName={getName(visit.customerId)}
          title={getName(visit.customerId)}
          caption={joinCaption(formatTime(visit.start, business.timezone), formatServiceNames(visit.items))}
          onPress={() => navigation.setParams({ appointmentId: visit.id })}
        />
      ))}
    </ListCard>
  );
}
