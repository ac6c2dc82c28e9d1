import { listBookFindings } from '../../support/bookCheck.js';
import { addPayAdjustment, payPayroll } from '../../support/payrollBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';
import { addShift, correctShift } from '../../support/timekeepingBuilders.js';

let salon;
let shiftId;
beforeEach(async () => {
  salon = await createTestSalon();
  shiftId = await addShift(salon, { clockIn: '2027-02-26T09:00+07:00', clockOut: '2027-02-26T17:00+07:00' });
  await addPayAdjustment(salon, { month: '2027-02' });
  await payPayroll(salon, '2027-02');
});

function createExpectedFindings(wrongEntryCount) {
  return [{ check: 'timesheets', label: 'Priya Patel · February 2027', mismatches: [{ stored: wrongEntryCount }] }];
}

test('a shift that a command moved to another month is no finding', async () => {
  await correctShift(salon, shiftId, { clockIn: '2027-01-26T09:00+07:00', clockOut: '2027-01-26T17:00+07:00' });

  expect(await listBookFindings(salon)).toEqual([]);
});

test('a shift that differs from its copies is a finding', async () => {
  await salon.ref
    .collection('timeEntries')
    .doc(shiftId)
    .update({ clockOut: Date.parse('2027-02-26T18:00+07:00') });

  expect(await listBookFindings(salon)).toMatchObject(createExpectedFindings(1));
});

test('a copy without its shift is a finding', async () => {
  await salon.ref.collection('timeEntries').doc(shiftId).delete();

  expect(await listBookFindings(salon)).toMatchObject(createExpectedFindings(1));
});

test.each([
  ['team', '=='],
  ['member', '!='],
])('a missing %s timesheet is a finding', async (_scope, operator) => {
  const [{ id }] = await salon.listRecords('timesheets', { where: [['staffId', operator, null]] });
  await salon.ref.collection('timesheets').doc(id).delete();

  expect(await listBookFindings(salon)).toMatchObject(createExpectedFindings(3));
});
