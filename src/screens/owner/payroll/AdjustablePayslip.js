import { isReversibleLine } from '@bluebell/functions/domain/payroll/payslip';
import { useState } from 'react';
import Button from '../../../components/Button';
import useDisclosure from '../../../hooks/useDisclosure';
import useWriteBlockReason from '../../../hooks/useWriteBlockReason';
import PayslipView from '../../practitioner/earnings/PayslipView';
import AdjustmentSheet from './AdjustmentSheet';
import PartMonthNotice from './PartMonthNotice';
import ReverseAdjustmentSheet from './ReverseAdjustmentSheet';

export default function AdjustablePayslip({ payslip, onChanged }) {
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
    if (!isUnpaid || isWriteBlocked || !isReversibleLine(line, payslip.lines)) return null;
    return { label: 'Tap to take back', onPress: () => setLineToReverse(line) };
  }

  return (
    <>
      <PartMonthNotice payslip={payslip} onChanged={onChanged} />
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
    </>
  );
}
