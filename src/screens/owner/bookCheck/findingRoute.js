import { getSourceRoute } from '../../../utils/sourceRoutes';

/** Returns `{ name, params }` of the screen that shows a finding's record. */
export function getFindingRoute(finding) {
  const { refKind, refId, month } = finding;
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
