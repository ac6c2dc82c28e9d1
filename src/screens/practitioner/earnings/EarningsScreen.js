import Screen from '../../../components/frame/Screen';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import useSalon from '../../../hooks/useSalon';
import MonthStepper from './MonthStepper';
import PayslipPrintButtons from './PayslipPrintButtons';
import PayslipView from './PayslipView';
import useMonthParam from './useMonthParam';
import usePayslip from './usePayslip';

export default function EarningsScreen() {
  const { member } = useSalon();
  const [month, setMonth] = useMonthParam();
  const payslipQuery = usePayslip({ staffId: member.id, month });

  return (
    <Screen
      title="My pay"
      subtitle={member.name}
      isNarrow
      actions={payslipQuery.data && <PayslipPrintButtons payslip={payslipQuery.data} />}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <QueryView query={payslipQuery} skeleton={<Skeleton blockHeights={[112, 70]} rowCount={2} />}>
        {(payslip) => <PayslipView payslip={payslip} />}
      </QueryView>
    </Screen>
  );
}
