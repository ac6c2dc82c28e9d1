import { sortBy } from 'remeda';
import PagedListCard from '../../../components/PagedListCard';
import useNow from '../../../hooks/useNow';
import ShiftRow from '../../common/timekeeping/ShiftRow';
import useShifts from '../../common/timekeeping/useShifts';

const NO_SHIFTS_STATE = {
  icon: 'time',
  hue: 'orange',
  title: 'No shifts',
  message: 'Nothing was clocked in this month.',
};

export default function MonthShifts({ staffId, month }) {
  const now = useNow();
  const query = useShifts({ staffId, fromMonth: month, toMonth: month });
  return (
    <PagedListCard
      query={{ ...query, data: query.data && sortBy(query.data, [(shift) => shift.clockIn, 'desc']) }}
      renderRow={(shift) => <ShiftRow shift={shift} now={now} />}
      empty={NO_SHIFTS_STATE}
      isInSheet
    />
  );
}
