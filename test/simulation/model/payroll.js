import assert from 'node:assert';
import { addEarnings, getPayslip, settleBasePay } from './pay.js';
import { hasShiftToReview } from './shifts.js';
import { moveMoney } from './state.js';

function setActive(state, member, active) {
  if (active === member.active) return;
  member.active = active;
  if (active) member.absences.at(-1).returnMonth = state.month;
  else member.absences.push({ lastMonth: state.month });
}

/** `amount` is the signed effect on the payslip. Only an advance has an `account`. Returns the payslip's month. */
function postAdjustment(state, { staffId, month, amount, account }) {
  if (account) moveMoney(state, { account, amount, countsAs: 'expense' });
  return addEarnings(state.staff[staffId], month, { amount });
}

export function isReversible(state, { staffId, month, isReversed }) {
  return !isReversed && !state.staff[staffId].payrollsByMonth[month];
}

export const PAYROLL_RULES = {
  saveStaff: {
    apply(state, { id, active, commissionRates, rateFrom, payBasis, baseRate }) {
      const member = state.staff[id];
      Object.assign(member.commissionRates, commissionRates);
      if (rateFrom) member.rates.push({ rateFrom, payBasis, baseRate });
      setActive(state, member, active ?? member.active);
      settleBasePay(state, id);
    },
  },
  addPayAdjustment: {
    apply(state, input, { id }) {
      const adjustment = { ...input, id, amount: input.kind === 'bonus' ? input.amount : -input.amount };
      state.payAdjustments[id] = { ...adjustment, month: postAdjustment(state, adjustment) };
    },
  },
  reversePayAdjustment: {
    accepts: (state, { id }) => isReversible(state, state.payAdjustments[id]),
    apply(state, { id }) {
      const adjustment = state.payAdjustments[id];
      postAdjustment(state, { ...adjustment, amount: -adjustment.amount });
      adjustment.isReversed = true;
    },
  },
  payPayroll: {
    accepts: (state, { staffId, month }) =>
      month <= state.month && !state.staff[staffId].payrollsByMonth[month] && !hasShiftToReview(state, staffId, month),
    apply(state, { staffId, month, account }, result) {
      const member = state.staff[staffId];
      const { base, tips, payable } = getPayslip(state, member, month);
      assert.equal(result.payable, payable, `payable: expected ${payable}, got ${result.payable}`);
      member.payrollsByMonth[month] = { base, payable, settledBase: base };
      if (payable < 0) {
        addEarnings(member, month, { amount: payable, tips });
      } else {
        moveMoney(state, { account, amount: tips - payable, countsAs: 'expense' });
        moveMoney(state, { account, amount: -tips });
      }
    },
  },
};
