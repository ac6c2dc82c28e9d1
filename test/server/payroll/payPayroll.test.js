import { addPayAdjustment, getPayslip, payPayroll, sellService } from '../../support/payrollBuilders.js';
import { addStaff, updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';
import { addShift } from '../../support/timekeepingBuilders.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon({ now: Date.parse('2027-03-10T18:00+07:00'), acceptsTips: true });
  await updateStaff(salon, 'practitioner', { payBasis: 'hourly', baseRate: 50_000 });
  await addShift(salon, { clockIn: '2027-03-02T08:00+07:00', clockOut: '2027-03-02T18:00+07:00' });
});

function listCashEntries(refKind) {
  return salon.listRecords('cashEntries', { where: [['refKind', '==', refKind]] });
}

async function getExpenses() {
  return (await salon.getRecord('dayTotals', '2027-03-10')).expenses;
}

describe('payPayroll', () => {
  test('totals 530,000 for 10 hours at 50,000 and 30,000 commission', async () => {
    await sellService(salon, { commission: 30_000 });

    expect(await payPayroll(salon, '2027-03')).toMatchObject({
      hours: 10,
      base: 500_000,
      commission: 30_000,
      total: 530_000,
      paidAt: salon.clock.now,
    });
  });

  test('posts the expense to the chosen account and points to it', async () => {
    const { cashEntryIds } = await payPayroll(salon, '2027-03', { account: 'drawer' });

    expect(await listCashEntries('payroll')).toMatchObject([
      { id: cashEntryIds[0], type: 'expense', amount: 500_000, account: 'drawer', countsAs: 'expense' },
    ]);
  });

  test('leaves the payee out of every cash entry', async () => {
    await addPayAdjustment(salon, { kind: 'advance', reason: 'Priya asked' });
    await payPayroll(salon, '2027-03');

    const entriesJson = JSON.stringify(await salon.listRecords('cashEntries'));
    expect(entriesJson).not.toMatch(new RegExp(`Priya|${salon.staff.practitioner.id}`));
  });

  test('pays tips without counting them as an expense', async () => {
    await sellService(salon, { commission: 30_000, tip: 60_000 });

    const { payable } = await payPayroll(salon, '2027-03');

    expect({ payable, expenses: await getExpenses() }).toEqual({ payable: 590_000, expenses: { Salaries: 530_000 } });
  });

  test('pays once when two requests arrive concurrently', async () => {
    await Promise.allSettled([payPayroll(salon, '2027-03'), payPayroll(salon, '2027-03')]);

    expect(await listCashEntries('payroll')).toHaveLength(1);
  });

  test('pays a member without an e-mail address', async () => {
    const staffId = await addStaff(salon, { payBasis: 'monthly', baseRate: 8_000_000 });

    expect(await payPayroll(salon, '2027-03', { staffId })).toMatchObject({ payable: 8_000_000 });
  });

  test('refuses while a shift has been open for over 16 hours', async () => {
    await addShift(salon, { clockIn: '2027-03-10T01:59+07:00' });

    await expect(payPayroll(salon, '2027-03')).rejects.toMatchObject({ reason: 'payroll_has_flagged_shifts' });
  });

  test('pays while a shift has been open for 16 hours or less', async () => {
    await addShift(salon, { clockIn: '2027-03-10T02:00+07:00' });

    expect(await payPayroll(salon, '2027-03')).toMatchObject({ hours: 10 });
  });

  test('refuses a month that has not started', async () => {
    await expect(payPayroll(salon, '2027-04')).rejects.toMatchObject({ reason: 'payroll_month_not_started' });
  });

  test('refuses when the payable differs from the one on screen', async () => {
    await expect(payPayroll(salon, '2027-03', { expectedPayable: 450_000 })).rejects.toMatchObject({
      reason: 'payable_changed',
      details: { payable: 500_000 },
    });
  });

  test('refuses a manager', async () => {
    const input = { staffId: salon.staff.manager.id, month: '2027-03', account: 'drawer' };

    await expect(salon.runCommand('payPayroll', input, { as: 'manager' })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});

describe('adjustments', () => {
  test('change the payable but not the total', async () => {
    await addPayAdjustment(salon, { kind: 'bonus', amount: 100_000 });
    await addPayAdjustment(salon, { kind: 'deduction', amount: 20_000 });
    await addPayAdjustment(salon, { kind: 'advance', amount: 200_000 });

    expect(await getPayslip(salon, '2027-03')).toMatchObject({
      total: 500_000,
      adjustments: 80_000,
      advances: 200_000,
      payable: 380_000,
    });
  });

  test('an advance is a salary expense on the day that it is given', async () => {
    await addPayAdjustment(salon, { kind: 'advance', amount: 200_000 });

    expect(await getExpenses()).toEqual({ Salaries: 200_000 });
  });

  test('reversing an advance cancels its expense', async () => {
    const { id } = await addPayAdjustment(salon, { kind: 'advance', amount: 200_000 });

    await salon.runCommand('reversePayAdjustment', { id, reason: 'Wrong person' });

    expect(await getExpenses()).toEqual({ Salaries: 0 });
  });

  test('an adjustment is reversed at most once', async () => {
    const { id } = await addPayAdjustment(salon);
    await salon.runCommand('reversePayAdjustment', { id, reason: 'Wrong person' });

    await expect(salon.runCommand('reversePayAdjustment', { id, reason: 'Again' })).rejects.toMatchObject({
      reason: 'adjustment_not_reversible',
    });
  });
});

describe('getPayroll', () => {
  test('returns a member their own payslip', async () => {
    const input = { month: '2027-03', staffId: salon.staff.practitioner.id };

    expect(await salon.runCommand('getPayroll', input, { as: 'practitioner' })).toMatchObject({
      payslips: [{ total: 500_000 }],
    });
  });

  test.each([
    ["a colleague's payslip", () => salon.staff.practitioner.id],
    ['the whole payroll', () => null],
  ])('refuses a manager %s', async (_, getStaffId) => {
    const input = { month: '2027-03', staffId: getStaffId() };

    await expect(salon.runCommand('getPayroll', input, { as: 'manager' })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  test('omits a member who left before the month', async () => {
    await updateStaff(salon, 'manager', { active: false, lastDay: '2027-02-28' });

    const { payslips } = await salon.runCommand('getPayroll', { month: '2027-03' });

    expect(payslips.map((payslip) => payslip.staffId)).not.toContain(salon.staff.manager.id);
  });
});
