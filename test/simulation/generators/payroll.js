import { fromKeys } from 'remeda';
import { DAY_MS, HOUR_MS, shiftMonth } from '../model/calendar.js';
import { isReversible } from '../model/payroll.js';
import { findOpenShift, needsReview } from '../model/shifts.js';

const reason = 'Agreed with the owner';

function generatePayTerms(state, random) {
  const payBasis = random.pickOne(['monthly', 'hourly']);
  return {
    payBasis,
    baseRate: random.nextAmount(payBasis === 'monthly' ? 5 : 0.3),
    rateFrom: shiftMonth(state.month, random.pickOne([-1, 0, 0, 1])),
    commissionRates: fromKeys(['service', 'product', 'card'], () =>
      random.pickOne([null, 0, 7.5, random.nextPercent()]),
    ),
  };
}

function generateStaffChange(state, random) {
  const { id, name, role, active } = random.pickRecord(state.staff);
  const changesEmployment = !active || (role === 'practitioner' && random.nextBoolean(0.25));
  return { id, name, ...(changesEmployment ? { active: !active } : generatePayTerms(state, random)) };
}

function generateClockEvent(state, random) {
  const clockedInMember = Object.values(state.staff).find(({ id, active }) => active && findOpenShift(state, id));
  const { id: staffId } = clockedInMember ?? random.pickRecord(state.staff, ({ active }) => active);
  return { staffId, direction: clockedInMember ? 'out' : 'in', at: state.now };
}

/** Corrects a flagged shift if there is one; otherwise edits any shift or adds one within the last three days. */
function generateShift(state, random) {
  const shifts = Object.values(state.shifts).filter((shift) => !shift.isRemoved);
  const flaggedShift = shifts.find((shift) => needsReview(state, shift));
  const existing = flaggedShift ?? (random.nextBoolean(0.25) ? random.pickOne(shifts) : undefined);
  const clockIn = existing?.clockIn ?? state.now - random.nextInt(HOUR_MS, 3 * DAY_MS);
  const clockOut = Math.min(state.now, clockIn + random.nextInt(1, 14 * HOUR_MS));
  return {
    id: existing?.id,
    staffId: existing?.staffId ?? random.pickRecord(state.staff).id,
    clockIn,
    clockOut,
    reason,
  };
}

function generateShiftRemoval(state, random) {
  const shift = random.pickRecord(state.shifts, ({ isRemoved }) => !isRemoved);
  return shift && { id: shift.id, reason };
}

function generateAdjustment(state, random) {
  const kind = random.pickOne(['bonus', 'deduction', 'advance']);
  return {
    staffId: random.pickRecord(state.staff).id,
    month: shiftMonth(state.month, random.nextInt(-1, 0)),
    kind,
    amount: random.nextAmount(2),
    account: kind === 'advance' ? random.nextAccount() : null,
    reason,
  };
}

function generateAdjustmentReversal(state, random) {
  const adjustment = random.pickRecord(state.payAdjustments, (candidate) => isReversible(state, candidate));
  return adjustment && { id: adjustment.id, reason };
}

function generatePayout(state, random) {
  const month = shiftMonth(state.month, random.nextBoolean(0.03) ? 1 : random.nextInt(-1, 0));
  const member = random.pickRecord(state.staff, ({ payrollsByMonth }) => !payrollsByMonth[month]);
  return member && { staffId: member.id, month, account: random.nextAccount() };
}

export const PAYROLL_GENERATORS = [
  { name: 'saveStaff', weight: 2.5, generate: generateStaffChange },
  { name: 'recordClockEvent', weight: 4, generate: generateClockEvent },
  { name: 'saveTimeEntry', weight: 5, generate: generateShift },
  { name: 'removeTimeEntry', weight: 1, generate: generateShiftRemoval },
  { name: 'addPayAdjustment', weight: 2, generate: generateAdjustment },
  { name: 'reversePayAdjustment', weight: 1, generate: generateAdjustmentReversal },
  { name: 'payPayroll', weight: 4, generate: generatePayout },
];
