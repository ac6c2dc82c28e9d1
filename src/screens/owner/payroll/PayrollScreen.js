import { isEmptyPayslip } from '@bluebell/functions/domain/payroll/payslip';
import { formatCount } from '@bluebell/functions/domain/text';
import { addMonths, getMonth } from '@bluebell/functions/domain/time/days';
import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import { indexBy, sortBy } from 'remeda';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { useStaff } from '../../../hooks/useCatalog';
import useCachedCommandQuery from '../../../hooks/useCachedCommandQuery';
import useSalon from '../../../hooks/useSalon';
import { shareCsv } from '../../../services/csvSharing';
import MonthStepper from '../../practitioner/earnings/MonthStepper';
import useMonthParam from '../../practitioner/earnings/useMonthParam';
import CommissionBaseCard from './CommissionBaseCard';
import { buildPayrollRows } from './payrollCsv';
import PayrollCard from './PayrollCard';
import PayrollSummary from './PayrollSummary';

/** Adds each member's name, and keeps the order of `staff`. */
function joinStaffNames(payslips, staff) {
  const payslipsByStaffId = indexBy(payslips, (payslip) => payslip.staffId);
  return staff.filter(({ id }) => payslipsByStaffId[id]).map(({ id, name }) => ({ ...payslipsByStaffId[id], name }));
}

export default function PayrollScreen() {
  const { business, today } = useSalon();
  const staff = useStaff();
  const [month, setMonth] = useMonthParam();
  const payrollQuery = useCachedCommandQuery('getPayroll', { month });
  const payslips = joinStaffNames(payrollQuery.data?.payslips ?? [], staff.data);
  const previousMonth = addMonths(month, -1);
  const previousUnpaidCount = payrollQuery.data?.previousUnpaidCount ?? 0;
  const csvExport = useAsyncAction(() =>
    shareCsv({ title: `Payroll ${formatMonth(month)}`, rows: buildPayrollRows(payslips, business) }),
  );

  function renderPayroll() {
    if (payslips.length === 0) {
      return <EmptyState icon="cash" hue="green" title="Nobody to pay" message="No one worked here in this month." />;
    }
    return (
      <>
        <PayrollSummary payslips={payslips} />
        <Grid>
          {sortBy(payslips, isEmptyPayslip).map((payslip) => (
            <PayrollCard key={payslip.staffId} payslip={payslip} onChanged={payrollQuery.retry} />
          ))}
        </Grid>
      </>
    );
  }

  return (
    <Screen
      title="Payroll"
      subtitle="Tap a figure for its details"
      actions={
        payslips.length > 0 && (
          <IconButton icon="share" label="Export as CSV" isBusy={csvExport.isBusy} onPress={csvExport.run} />
        )
      }
    >
      <MonthStepper month={month} onChange={setMonth} />
      {previousUnpaidCount > 0 && previousMonth < getMonth(today) && (
        <Notice
          message={`${formatMonth(previousMonth)} still has ${formatCount(previousUnpaidCount, 'person', 'people')} to pay.`}
          action={{ label: 'Show', onPress: () => setMonth(previousMonth) }}
        />
      )}
      <QueryView query={payrollQuery} skeleton={<Skeleton blockHeights={[112]} />}>
        {renderPayroll}
      </QueryView>
      <CommissionBaseCard />
    </Screen>
  );
}
