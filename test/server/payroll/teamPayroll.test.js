import { range } from 'remeda';
import { recordFirestoreCalls } from '../../../bench/server/firestoreRecording.js';
import { voidInvoice } from '../../support/invoiceBuilders.js';
import { addPayAdjustment, payPayroll, sellService } from '../../support/payrollBuilders.js';
import { addStaff, updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';
import { addShift, correctShift } from '../../support/timekeepingBuilders.js';

const TEAM_SIZE = 12;

let salon;
beforeEach(async () => {
  salon = await createTestSalon({ subscriptionStatus: 'active' });
});

function createShiftTimes(day) {
  return { clockIn: `${day}T06:00+07:00`, clockOut: `${day}T08:00+07:00` };
}

async function findPractitionerPayslip(month) {
  const { payslips } = await salon.runCommand('getPayroll', { month });
  return payslips.find((payslip) => payslip.staffId === salon.staff.practitioner.id);
}

/** Gives each of twelve members a paid March, and a shift and a bonus in April. */
async function fillTeamPayroll() {
  for (const index of range(Object.keys(salon.staff).length, TEAM_SIZE)) {
    await addStaff(salon, { name: `Mai ${index}` });
  }
  salon.clock.now = Date.parse('2027-04-30T10:00+07:00');
  for (const { id: staffId } of await salon.listRecords('staff')) {
    await payPayroll(salon, '2027-03', { staffId });
    await addShift(salon, { staffId, ...createShiftTimes('2027-04-01') });
    await addPayAdjustment(salon, { staffId, month: '2027-04' });
  }
}

describe('the team’s payroll', () => {
  test('takes at most 60 reads, in two round trips, for twelve members', async () => {
    await fillTeamPayroll();

    const { readCount, readDepth } = await recordFirestoreCalls(() =>
      salon.runCommand('getPayroll', { month: '2027-04' }),
    );

    expect(readCount).toBeLessThanOrEqual(60);
    expect(readDepth).toBeLessThanOrEqual(2);
  });

  test.each([
    ['2027-03', 0],
    ['2027-02', 2],
  ])('of %s counts %i hours for a shift that was moved from March to February', async (month, expectedHours) => {
    const id = await addShift(salon, createShiftTimes('2027-03-01'));

    await correctShift(salon, id, createShiftTimes('2027-02-26'));

    expect(await findPractitionerPayslip(month)).toMatchObject({ hours: expectedHours });
  });

  test('leaves out a former member', async () => {
    await updateStaff(salon, 'practitioner', { active: false });

    expect(await findPractitionerPayslip('2027-06')).toBeUndefined();
  });

  test('lists a former member whose sale was voided in the month', async () => {
    const invoice = await sellService(salon, { commission: 30_000 });
    await updateStaff(salon, 'practitioner', { active: false });
    salon.clock.now = Date.parse('2027-06-10T10:00+07:00');

    await voidInvoice(salon, invoice.id);

    expect(await findPractitionerPayslip('2027-06')).toMatchObject({ commission: -30_000 });
  });
});

describe('previousUnpaidCount', () => {
  async function countUnpaidInMarch() {
    salon.clock.now = Date.parse('2027-04-02T10:00+07:00');
    const { previousUnpaidCount } = await salon.runCommand('getPayroll', { month: '2027-04' });
    return previousUnpaidCount;
  }

  test('includes a member who earned only commission', async () => {
    await sellService(salon, { commission: 30_000 });

    expect(await countUnpaidInMarch()).toBe(1);
  });

  test('includes a member who left during that month', async () => {
    await updateStaff(salon, 'practitioner', { payBasis: 'monthly', baseRate: 8_000_000, active: false });

    expect(await countUnpaidInMarch()).toBe(1);
  });

  test('excludes a member whose pay starts in the later month', async () => {
    await updateStaff(salon, 'practitioner', { payBasis: 'monthly', baseRate: 8_000_000 });

    expect(await salon.runCommand('getPayroll', { month: '2027-03' })).toMatchObject({ previousUnpaidCount: 0 });
  });

  test('excludes a member who was paid', async () => {
    await sellService(salon, { commission: 30_000 });
    await payPayroll(salon, '2027-03');

    expect(await countUnpaidInMarch()).toBe(0);
  });
});

test('one member’s payslip takes one round trip', async () => {
  const input = { month: '2027-03', staffId: salon.staff.practitioner.id };

  expect(await recordFirestoreCalls(() => salon.runCommand('getPayroll', input))).toMatchObject({ readDepth: 1 });
});
