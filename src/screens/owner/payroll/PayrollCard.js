import { isEmptyPayslip } from '@bluebell/functions/domain/payroll/payslip';
import { formatCount } from '@bluebell/functions/domain/text';
import { formatWorkedTime } from '@bluebell/functions/domain/timekeeping/shifts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/Badge';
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

/** Returns null when the payslip can be paid. */
function getStatusBadge(payslip) {
  const { paidAt, payable, flaggedShiftCount } = payslip;
  if (paidAt) return { label: payable < 0 ? 'Carried forward' : 'Paid', hue: 'green' };
  if (flaggedShiftCount > 0) return { label: formatCount(flaggedShiftCount, 'flagged shift'), hue: 'red' };
  return isEmptyPayslip(payslip) ? { label: 'Nothing to pay', hue: 'grey' } : null;
}

export default function PayrollCard({ payslip, onChanged }) {
  const { business, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const [breakdown, setBreakdown] = useState(null);
  const { staffId, month, name } = payslip;
  const statusBadge = getStatusBadge(payslip);

  function renderFigure(kind, label, value) {
    return (
      <Touchable onPress={() => setBreakdown(getFigureBreakdown(payslip, kind))} style={styles.figure}>
        <Fact label={label} value={value} color="accent" />
      </Touchable>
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
      <Row wrap>
        {renderFigure('shifts', 'Hours', formatWorkedTime(payslip.workedMs))}
        {renderFigure('shifts', 'Base pay', formatMoney(payslip.base))}
        {renderFigure('commission', 'Commission', formatMoney(payslip.commission))}
      </Row>
      <Divider />
      <Row justify="space-between" wrap style={styles.footer}>
        <Fact label="Payable" value={formatMoney(payslip.payable)} />
        {statusBadge ? (
          <Badge {...statusBadge} />
        ) : (
          <MarkPaidButton payslip={payslip} onChanged={onChanged} variant="secondary" isCompact />
        )}
      </Row>
      {breakdown && <BreakdownSheet breakdown={breakdown} onClose={() => setBreakdown(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  figure: { minWidth: '31%', minHeight: TOUCH_TARGET },
  footer: { minHeight: TOUCH_TARGET + SPACE.xs, alignContent: 'center' },
});
