import { addPayAdjustment, getPayslip, payPayroll, sellService } from '../../support/payrollBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';
import { addShift, correctShift, recordClockEvent } from '../../support/timekeepingBuilders.js';

const TEN_HOUR_SHIFT = { clockIn: '2027-03-02T08:00+07:00', clockOut: '2027-03-02T18:00+07:00' };
const EIGHT_HOUR_SHIFT = { ...TEN_HOUR_SHIFT, clockOut: '2027-03-02T16:00+07:00' };
const APRIL_INSTANT = Date.parse('2027-04-05T09:00+07:00');

let salon;
let shiftId;
beforeEach(async () => {
  salon = await createTestSalon({ now: Date.parse('2027-03-28T18:00+07:00'), acceptsTips: true });
  await updateStaff(salon, 'practitioner', { payBasis: 'hourly', baseRate: 50_000 });
  shiftId = await addShift(salon, TEN_HOUR_SHIFT);
});

async function listAprilLines() {
  return (await getPayslip(salon, '2027-04')).lines;
}

test('a paid payslip stays frozen', async () => {
  const payroll = await payPayroll(salon, '2027-03');

  await correctShift(salon, shiftId, EIGHT_HOUR_SHIFT);
  await sellService(salon, { commission: 30_000 });

  expect(await getPayslip(salon, '2027-03')).toEqual(payroll);
});

describe('the next payslip takes', () => {
  test('a corrected shift', async () => {
    await payPayroll(salon, '2027-03');

    await correctShift(salon, shiftId, EIGHT_HOUR_SHIFT);

    expect(await listAprilLines()).toMatchObject([
      { kind: 'late_base', amount: -100_000, reason: 'Shift of 2 March, after March 2027 was paid' },
    ]);
  });

  test('a shift worked after the running month was paid', async () => {
    await payPayroll(salon, '2027-03');

    await recordClockEvent(salon, 'in', '2027-03-28T15:00+07:00');
    await recordClockEvent(salon, 'out', '2027-03-28T18:00+07:00');

    expect(await listAprilLines()).toMatchObject([{ kind: 'late_base', amount: 150_000 }]);
  });

  test('a later sale and its tip', async () => {
    await payPayroll(salon, '2027-03');

    await sellService(salon, { commission: 30_000, tip: 60_000 });

    expect(await listAprilLines()).toMatchObject([
      { kind: 'late_commission', amount: 30_000 },
      { kind: 'late_tips', amount: 60_000, tipAmount: 60_000 },
    ]);
  });

  test('a void', async () => {
    const invoice = await sellService(salon, { commission: 30_000 });
    await payPayroll(salon, '2027-03');

    await salon.runCommand('voidInvoice', { id: invoice.id, reason: 'Wrong customer' });

    expect(await listAprilLines()).toMatchObject([{ kind: 'late_commission', amount: -30_000 }]);
  });

  test('a back-dated raise', async () => {
    await payPayroll(salon, '2027-03');
    salon.clock.now = APRIL_INSTANT;

    await updateStaff(salon, 'practitioner', { baseRate: 60_000, rateFrom: '2027-03' });

    expect(await listAprilLines()).toMatchObject([{ kind: 'late_base', amount: 100_000 }]);
  });

  test('a bonus for the paid month', async () => {
    await payPayroll(salon, '2027-03');

    await addPayAdjustment(salon, { month: '2027-03', kind: 'bonus', amount: 100_000 });

    expect(await listAprilLines()).toMatchObject([{ kind: 'bonus', amount: 100_000 }]);
  });

  test('a negative payable', async () => {
    await addPayAdjustment(salon, { kind: 'advance', amount: 700_000 });

    await payPayroll(salon, '2027-03');

    expect(await listAprilLines()).toMatchObject([{ kind: 'carried', amount: -200_000 }]);
  });
});

test('a correction skips the months that are already paid', async () => {
  await payPayroll(salon, '2027-03');
  salon.clock.now = APRIL_INSTANT;
  await payPayroll(salon, '2027-04');

  await correctShift(salon, shiftId, EIGHT_HOUR_SHIFT);

  expect(await getPayslip(salon, '2027-05')).toMatchObject({ payable: -100_000 });
});

test('a late commission is paid only once', async () => {
  await payPayroll(salon, '2027-03');
  await sellService(salon, { commission: 30_000 });
  salon.clock.now = APRIL_INSTANT;

  const april = await payPayroll(salon, '2027-04');

  expect([april.payable, (await getPayslip(salon, '2027-05')).payable]).toEqual([30_000, 0]);
});
