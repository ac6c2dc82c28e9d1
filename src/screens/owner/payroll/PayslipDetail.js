import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import { useStaff } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import useWriteBlockReason from '../../../hooks/useWriteBlockReason';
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
  const isWriteBlocked = useWriteBlockReason() !== null;
  const adjustmentSheet = useDisclosure();
  const [lineToReverse, setLineToReverse] = useState(null);
  const isUnpaid = payslip.paidAt === null;

  function handleSaved() {
    adjustmentSheet.close();
    setLineToReverse(null);
    onChanged();
  }

  function getLineAction(line) {
    if (!isUnpaid || isWriteBlocked || !isReversible(line, payslip.lines)) return null;
    return { label: 'Take back', onPress: () => setLineToReverse(line) };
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
      <PayslipView payslip={payslip} getLineAction={getLineAction} />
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
