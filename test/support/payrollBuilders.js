// Each builder applies to the salon's practitioner unless `staffId` is given.
import { addService } from './catalogBuilders.js';
import { checkOut, createServiceLine } from './saleBuilders.js';

export async function getPayslip(salon, month, staffId = salon.staff.practitioner.id) {
  const { payslips } = await salon.runCommand('getPayroll', { month, staffId });
  return payslips[0];
}

/** Marks `month` paid from the bank and returns the stored payroll. */
export async function payPayroll(salon, month, overrides = {}) {
  const input = { staffId: salon.staff.practitioner.id, month, account: 'bank', ...overrides };
  const { id } = await salon.runCommand('payPayroll', input);
  return salon.getRecord('payrolls', id);
}

export function addPayAdjustment(salon, overrides = {}) {
  return salon.runCommand('addPayAdjustment', {
    staffId: salon.staff.practitioner.id,
    month: '2027-03',
    kind: 'bonus',
    amount: 100_000,
    reason: 'As agreed',
    account: 'drawer',
    ...overrides,
  });
}

/** Sells a service that earns the practitioner exactly `commission` and `tip`, and returns the invoice. */
export async function sellService(salon, { commission, tip }) {
  const service = await addService(salon, { commissionType: 'fixed', commissionValue: commission });
  const lines = [createServiceLine(service, { performerId: salon.staff.practitioner.id })];
  return checkOut(salon, { lines, tip: tip && { amount: tip, method: 'cash' } });
}
