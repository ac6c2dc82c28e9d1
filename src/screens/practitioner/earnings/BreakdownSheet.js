import { joinCaption } from '@bluebell/functions/domain/text';
import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import Sheet from '../../../components/overlay/Sheet';
import { useStaff } from '../../../hooks/useCatalog';
import CommissionLines from './CommissionLines';
import MonthShifts from './MonthShifts';

const TITLE_BY_KIND = { shifts: 'Shifts', commission: 'Commission', tip: 'Tips' };
const KIND_BY_LINE_KIND = { late_base: 'shifts', late_commission: 'commission', late_tips: 'tip' };

/** `kind` is `shifts`, `commission` or `tip`. */
export function getFigureBreakdown({ staffId, month, paidAt }, kind) {
  return { kind, staffId, month, postedUntil: paidAt };
}

/** Returns undefined for a line that has no records behind it. */
export function getLineBreakdown({ staffId }, line) {
  const kind = KIND_BY_LINE_KIND[line.kind];
  return kind && { kind, staffId, month: line.sourceMonth, postedAfter: line.postedAfter };
}

/** The shifts or invoice lines behind one figure of a payslip. */
export default function BreakdownSheet({ breakdown: { kind, ...filter }, onClose }) {
  const staff = useStaff();
  const subtitle = joinCaption(staff.byId[filter.staffId]?.name, formatMonth(filter.month));
  return (
    <Sheet title={TITLE_BY_KIND[kind]} subtitle={subtitle} onClose={onClose}>
      {kind === 'shifts' ? (
        <MonthShifts staffId={filter.staffId} month={filter.month} />
      ) : (
        <CommissionLines filter={{ ...filter, purpose: kind }} isInSheet />
      )}
    </Sheet>
  );
}
