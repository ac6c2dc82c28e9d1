import { addMonths } from '@bluebell/functions/domain/time/days';
import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import usePayslip from '../../practitioner/earnings/usePayslip';

/** Warns when the month before `payslip` is unsettled, because a negative payable carries forward only once it is. */
export default function PreviousMonthNotice({ payslip }) {
  const { formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const params = { staffId: payslip.staffId, month: addMonths(payslip.month, -1) };
  const { data: previousPayslip } = usePayslip(params);
  if (!previousPayslip || previousPayslip.paidAt || previousPayslip.payable === 0) return null;

  return (
    <Notice
      message={`${formatMonth(params.month)} is not settled yet: ${formatMoney(previousPayslip.payable)}.`}
      action={{ label: 'Open', onPress: () => openScreen('Payslip', params) }}
    />
  );
}
