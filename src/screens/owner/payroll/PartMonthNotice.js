import { suggestPartMonthDeduction } from '@bluebell/functions/domain/payroll/partMonth';
import Notice from '../../../components/Notice';
import { useStaff } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import AdjustmentSheet from './AdjustmentSheet';

/** Warns that a member who started or left during the month gets the full monthly rate, and offers a deduction. */
export default function PartMonthNotice({ payslip, onChanged }) {
  const member = useStaff().byId[payslip.staffId];
  const sheet = useDisclosure();
  const deduction = member && suggestPartMonthDeduction(payslip, member);
  if (!deduction) return null;

  function handleSaved() {
    sheet.close();
    onChanged();
  }

  const reason = `Employed for ${deduction.employedDayCount} of ${deduction.monthDayCount} days`;
  return (
    <>
      <Notice
        message={`${reason}, but the base pay is a full month’s.`}
        action={{ label: 'Deduct', isWrite: true, onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <AdjustmentSheet
          payslip={payslip}
          presetValues={{ kind: 'deduction', amount: deduction.amount, reason }}
          onSaved={handleSaved}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
