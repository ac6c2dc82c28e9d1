import { getMonth, getMonthRange } from '@bluebell/functions/domain/time/days';
import { formatWorkedTime, sumWorkedMs } from '@bluebell/functions/domain/timekeeping/shifts';
import { useState } from 'react';
import FigureRow from '../../../components/FigureRow';
import QueryView from '../../../components/QueryView';
import SectionTitle from '../../../components/SectionTitle';
import Skeleton from '../../../components/Skeleton';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCommissionTotalsQuery } from '../../../services/queries/team';
import { combineQueries } from '../../../utils/combineQueries';
import useShifts from '../../common/timekeeping/useShifts';
import BreakdownSheet from './BreakdownSheet';
import CommissionLines from './CommissionLines';

const PAGE_SIZE = 5;

/** The signed-in member's hours and commission in the running month, live. */
export default function OwnMonthCard() {
  const { business, member, today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const [breakdown, setBreakdown] = useState(null);
  const scope = { staffId: member.id, month: getMonth(today) };
  const monthQuery = combineQueries({
    shifts: useShifts({ staffId: member.id, fromMonth: scope.month, toMonth: scope.month }),
    totals: useLiveQuery(buildCommissionTotalsQuery(scope)),
  });

  const createFigure = (kind, label, value) => ({ label, value, onPress: () => setBreakdown({ ...scope, kind }) });

  function renderMonth({ shifts, totals }) {
    const workedMs = sumWorkedMs(shifts, getMonthRange(scope.month), business.timezone);
    return (
      <>
        <FigureRow
          figures={[
            createFigure('shifts', 'Hours', formatWorkedTime(workedMs)),
            createFigure('commission', 'Commission', formatMoney(totals?.commission ?? 0)),
            business.acceptsTips && createFigure('tip', 'Tips', formatMoney(totals?.tip ?? 0)),
          ]}
        />
        <CommissionLines filter={{ ...scope, purpose: 'commission' }} pageSize={PAGE_SIZE} />
      </>
    );
  }

  return (
    <>
      <SectionTitle title="This month" action={{ label: 'Payslip', onPress: () => openScreen('Earnings') }} />
      <QueryView query={monthQuery} skeleton={<Skeleton blockHeights={[70]} rowCount={2} />}>
        {renderMonth}
      </QueryView>
      {breakdown && <BreakdownSheet breakdown={breakdown} onClose={() => setBreakdown(null)} />}
    </>
  );
}
