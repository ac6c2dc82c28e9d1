import { joinCaption } from '@bluebell/functions/domain/text';
import { formatTime } from '@bluebell/functions/domain/time/timeText';
import { useDispatch } from 'react-redux';
import { sortBy } from 'remeda';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildUnbilledDayVisitsQuery } from '../../../services/queries/checkout';
import { cartActions } from '../../../store/cartSlice';
import { formatServiceNames } from '../../common/calendar/appointmentText';
import { listVisitLines } from './visitLines';

/** Today's completed visits that have no invoice. Tapping one fills the empty cart. */
export default function UnbilledVisits() {
  const dispatch = useDispatch();
  const { business, today } = useSalon();
  const { getName } = useCustomerDirectory();
  const { data: visits = [] } = useLiveQuery(buildUnbilledDayVisitsQuery(today));
  if (visits.length === 0) return null;

  function startSale(visit) {
    dispatch(cartActions.setCustomer(visit.customerId));
    dispatch(cartActions.addLines(listVisitLines(visit)));
  }

  return (
    <ListCard title="Ready to check out">
      {sortBy(visits, (visit) => visit.start).map((visit) => (
        <ListRow
          key={visit.id}
          avatarName={getName(visit.customerId)}
          title={getName(visit.customerId)}
          caption={joinCaption(formatTime(visit.start, business.timezone), formatServiceNames(visit.items))}
          onPress={() => startSale(visit)}
        />
      ))}
    </ListCard>
  );
}
