import { joinCaption } from '@bluebell/functions/domain/text';
import { partition, sumBy } from 'remeda';
import MoneyCard from '../../../components/MoneyCard';
import useSalon from '../../../hooks/useSalon';

/** A negative payable is carried forward, so it does not reduce what colleagues are paid. */
function sumPayouts(payslips) {
  return sumBy(payslips, (payslip) => Math.max(0, payslip.payable));
}

export default function PayrollSummary({ payslips }) {
  const { formatMoney } = useSalon();
  const [paidPayslips, unpaidPayslips] = partition(payslips, (payslip) => payslip.paidAt !== null);
  const advances = sumBy(payslips, (payslip) => payslip.advances);

  return (
    <MoneyCard
      label="Left to pay"
      value={formatMoney(sumPayouts(unpaidPayslips))}
      caption={joinCaption(
        `${formatMoney(sumPayouts(paidPayslips))} paid`,
        advances > 0 && `${formatMoney(advances)} in advances`,
      )}
    />
  );
}
