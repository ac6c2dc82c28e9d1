import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { isEmptyPayslip } from '@bluebell/functions/domain/payroll/payslip';
import { formatCount } from '@bluebell/functions/domain/text';
import { getMonth } from '@bluebell/functions/domain/time/days';
import { formatWorkedTime } from '@bluebell/functions/domain/timekeeping/shifts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Fact from '../../../components/Fact';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { SPACE, TOUCH_TARGET } from '../../../constants/layout';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { formatPayRate } from '../../../utils/payText';
import BreakdownSheet, { getFigureBreakdown } from '../../practitioner/earnings/BreakdownSheet';
import MarkPaidButton from './MarkPaidButton';

/** What makes the payable differ from the total. */
function listExtras({ tips, adjustments, advances }) {
  return [
    { label: 'Tips', amount: tips },
    { label: 'Adjustments', amount: adjustments },
    { label: 'Advances', amount: -advances },
  ].filter((extra) => extra.amount !== 0);
}

export default function PayrollCard({ payslip, onChanged }) {
  const { business, today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const [breakdown, setBreakdown] = useState(null);
  const { staffId, month, name, paidAt, payable, flaggedShiftCount } = payslip;
  const extras = listExtras(payslip);
  const showFigure = (kind) => setBreakdown(getFigureBreakdown(payslip, kind));

  function renderStatus() {
    if (paidAt) return <Badge label={payable < 0 ? 'Carried forward' : 'Paid'} hue="green" />;
    if (flaggedShiftCount > 0) {
      const label = `Review ${formatCount(flaggedShiftCount, 'shift')}`;
      return <Button label={label} icon="flag" variant="danger" isCompact onPress={() => showFigure('shifts')} />;
    }
    if (!isEmptyPayslip(payslip)) {
      return <MarkPaidButton payslip={payslip} onChanged={onChanged} variant="secondary" isCompact />;
    }
    if (payslip.baseRate > 0 || month < getMonth(today)) return <Badge label="Nothing to pay" hue="grey" />;
    const openPayForm = () => openScreen('StaffForm', { staffId });
    return <Button label="Set pay" variant="secondary" isCompact isWrite onPress={openPayForm} />;
  }

  function renderFigure(kind, label, value) {
    return (
      <Touchable onPress={() => showFigure(kind)} style={styles.figure}>
        <Fact label={label} value={value} color="accent" />
      </Touchable>
    );
  }

  function renderExtra({ label, amount }) {
    return (
      <AppText key={label} variant="caption" color="secondary">
        {label} {formatSignedMoney(amount, business)}
      </AppText>
    );
  }

  return (
    <Card role="group" aria-label={name} gap={SPACE.sm} style={styles.card}>
      <ListRow
        avatarName={name}
        title={name}
        caption={formatPayRate(payslip, business)}
        value={formatMoney(payslip.total)}
        valueCaption="Total"
        onPress={() => openScreen('Payslip', { staffId, month })}
      />
      <Row wrap align="flex-start" style={styles.figures}>
        {renderFigure('shifts', 'Hours', formatWorkedTime(payslip.workedMs))}
        {renderFigure('shifts', 'Base pay', formatMoney(payslip.base))}
        {renderFigure('commission', 'Commission', formatMoney(payslip.commission))}
      </Row>
      {extras.length > 0 && (
        <Row gap={SPACE.md} wrap>
          {extras.map(renderExtra)}
        </Row>
      )}
      <Divider />
      <Row justify="space-between" wrap style={styles.footer}>
        <Fact label="Payable" value={formatMoney(payable)} />
        {renderStatus()}
      </Row>
      {breakdown && <BreakdownSheet breakdown={breakdown} onClose={() => setBreakdown(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  figures: { flexGrow: 1 },
  figure: { minWidth: '30%', minHeight: TOUCH_TARGET, paddingRight: SPACE.xs },
  footer: { minHeight: TOUCH_TARGET + SPACE.xs, alignContent: 'center' },
});
