import { getSourceRoute } from '../../../utils/sourceRoutes';

/** Returns `{ name, params }` of the screen that shows a finding's record, or null when it has none. */
export function getFindingRoute(finding) {
  const { refKind, refId, month, defect } = finding;
  // A record's screen relies on its shape and references.
  if (defect) return null;
  switch (refKind) {
    case 'account':
      return { name: 'CashBook' };
    case 'counter':
      return { name: refId === 'invoices' ? 'Invoices' : 'CreditNotes' };
    case 'day':
      return { name: 'Reports', params: { fromDay: refId, toDay: refId } };
    case 'payslip':
      return { name: 'Payslip', params: { staffId: refId, month } };
    case 'totalDebt':
      return { name: 'Debts' };
    case 'voucher':
      return { name: 'VoucherForm', params: { id: refId } };
    default:
      return getSourceRoute(finding);
  }
}
