import Screen from '../../../components/frame/Screen';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import { useStaff } from '../../../hooks/useCatalog';
import MonthStepper from '../../practitioner/earnings/MonthStepper';
import PayslipPrintButtons from '../../practitioner/earnings/PayslipPrintButtons';
import useMonthParam from '../../practitioner/earnings/useMonthParam';
import usePayslip from '../../practitioner/earnings/usePayslip';
import AdjustablePayslip from './AdjustablePayslip';
import MarkPaidButton from './MarkPaidButton';

export default function PayslipScreen({ staffId }) {
  const memberName = useStaff().byId[staffId]?.name;
  const [month, setMonth] = useMonthParam();
  const payslipQuery = usePayslip({ staffId, month });
  const { data: payslip, retry: reloadPayslip } = payslipQuery;

  return (
    <Screen
      title="Payslip"
      subtitle={memberName}
      isNarrow
      actions={payslip && <PayslipPrintButtons payslip={payslip} />}
      footer={
        payslip?.paidAt === null && (
          <MarkPaidButton payslip={payslip} disabled={payslip.flaggedShiftCount > 0} onChanged={reloadPayslip} />
        )
      }
    >
      <MonthStepper month={month} onChange={setMonth} />
      <QueryView query={payslipQuery} skeleton={<Skeleton blockHeights={[112, 70]} rowCount={2} />}>
        {() => <AdjustablePayslip payslip={payslip} onChanged={reloadPayslip} />}
      </QueryView>
    </Screen>
  );
}
