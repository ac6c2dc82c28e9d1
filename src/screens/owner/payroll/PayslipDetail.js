import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import IconButton from '../../../components/IconButton';
import { useStaff } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import PayslipPrintButtons from '../../practitioner/earnings/PayslipPrintButtons';
import PayslipView from '../../practitioner/earnings/PayslipView';
import AdjustmentSheet from './AdjustmentSheet';
import MarkPaidButton from './MarkPaidButton';
import ReverseAdjustmentSheet from './ReverseAdjustmentSheet';

function isReversible(line, lines) {
  return !line.sourceMonth && !line.reversesId && !lines.some((other) => other.reversesId === line.id);
}

export default function PayslipDetail({ payslip, onChanged }) {
  const staff = useStaff();
  const adjustmentSheet = useDisclosure();
  const [lineToReverse, setLineToReverse] = useState(null);
  const isUnpaid = payslip.paidAt === null;

  function handleSaved() {
    adjustmentSheet.close();
    setLineToReverse(null);
    onChanged();
  }

  function renderReverseButton(line) {
    if (!isUnpaid || !isReversible(line, payslip.lines)) return null;
    const label = `Take back ${line.kind}: ${line.reason}`;
    return (
      <IconButton icon="arrow-undo" label={label} variant="plain" isWrite onPress={() => setLineToReverse(line)} />
    );
  }

  return (
    <Screen
      title={staff.byId[payslip.staffId]?.name}
      subtitle={`Payslip for ${formatMonth(payslip.month)}`}
      isNarrow
      actions={<PayslipPrintButtons payslip={payslip} />}
      footer={
        isUnpaid && <MarkPaidButton payslip={payslip} disabled={payslip.flaggedShiftCount > 0} onChanged={onChanged} />
      }
    >
      <PayslipView payslip={payslip} renderLineAction={renderReverseButton} />
      {isUnpaid && (
        <Button
          label="Bonus, deduction or advance"
          icon="add"
          variant="secondary"
          isWrite
          onPress={adjustmentSheet.open}
        />
      )}
      {adjustmentSheet.isOpen && (
        <AdjustmentSheet payslip={payslip} onSaved={handleSaved} onClose={adjustmentSheet.close} />
      )}
      {lineToReverse && (
        <ReverseAdjustmentSheet line={lineToReverse} onSaved={handleSaved} onClose={() => setLineToReverse(null)} />
      )}
    </Screen>
  );
}
