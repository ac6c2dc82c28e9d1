import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import { formatWorkedTime } from '@bluebell/functions/domain/timekeeping/shifts';
import { useState } from 'react';
import FigureRow from '../../../components/FigureRow';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import MoneyCard from '../../../components/MoneyCard';
import Notice from '../../../components/Notice';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useSalon from '../../../hooks/useSalon';
import { describeBasePay, getPayLineTitle, shouldShowTips } from '../../../utils/payText';
import BreakdownSheet, { getFigureBreakdown, getLineBreakdown } from './BreakdownSheet';

const ICON_BY_LINE_KIND = { bonus: 'star', deduction: 'remove-circle', advance: 'cash' };

function describeUnpaidAmount(payable) {
  if (payable < 0) return 'Below zero, so it will carry forward';
  return payable === 0 ? 'Nothing to pay' : 'Not paid yet';
}

function getHeadline({ paidAt, payable, account }, timezone) {
  if (!paidAt) return { label: 'Payable', caption: describeUnpaidAmount(payable) };
  const paidText = formatDateTime(paidAt, timezone);
  if (payable < 0) return { label: 'Carried forward', caption: paidText };
  return { label: 'Paid', caption: joinCaption(paidText, ACCOUNT_LABELS[account]) };
}

/** `getLineAction(line)` may return `{ label, onPress }` for a tap on that line. */
export default function PayslipView({ payslip, getLineAction }) {
  const { business, formatMoney } = useSalon();
  const [breakdown, setBreakdown] = useState(null);
  const { base, workedMs, commission, total, tips, lines, payable, flaggedShiftCount } = payslip;
  const showFigure = (kind) => setBreakdown(getFigureBreakdown(payslip, kind));

  function renderLine(line) {
    const lineBreakdown = getLineBreakdown(payslip, line);
    const action = lineBreakdown
      ? { label: 'Tap for details', onPress: () => setBreakdown(lineBreakdown) }
      : getLineAction?.(line);
    return (
      <ListRow
        key={line.id}
        icon={ICON_BY_LINE_KIND[line.kind] ?? 'return-down-forward'}
        hue={line.amount < 0 ? 'red' : 'green'}
        title={getPayLineTitle(line)}
        caption={line.reason}
        value={formatSignedMoney(line.amount, business)}
        valueColor={line.amount < 0 ? 'danger' : 'success'}
        valueCaption={action?.label}
        onPress={action?.onPress}
      />
    );
  }

  return (
    <>
      {flaggedShiftCount > 0 && (
        <Notice
          icon="flag"
          message={`${formatCount(flaggedShiftCount, 'flagged shift')} must be corrected before this month is paid.`}
          action={{ label: 'Review', onPress: () => showFigure('shifts') }}
        />
      )}
      <MoneyCard value={formatMoney(payable)} {...getHeadline(payslip, business.timezone)} />
      <FigureRow
        figures={[
          { label: 'Hours', value: formatWorkedTime(workedMs), color: 'accent', onPress: () => showFigure('shifts') },
          { label: 'Base pay', value: formatMoney(base), color: 'accent', onPress: () => showFigure('shifts') },
          {
            label: 'Commission',
            value: formatMoney(commission),
            color: 'accent',
            onPress: () => showFigure('commission'),
          },
        ]}
      />
      <ListCard title="How it adds up">
        <ListRow
          icon="wallet"
          title="Total earned"
          caption={`${describeBasePay(payslip, business)}, plus commission`}
          value={formatMoney(total)}
        />
        {shouldShowTips(payslip, business) && (
          <ListRow
            icon="heart"
            hue="pink"
            title="Tips"
            caption="Taken at the till"
            value={formatSignedMoney(tips, business)}
            valueColor="accent"
            onPress={() => showFigure('tip')}
          />
        )}
        {lines.map(renderLine)}
      </ListCard>
      {breakdown && <BreakdownSheet breakdown={breakdown} onClose={() => setBreakdown(null)} />}
    </>
  );
}
