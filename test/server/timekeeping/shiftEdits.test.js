import { createTestSalon } from '../../support/testSalon.js';
import { addShift, correctShift, recordClockEvent } from '../../support/timekeepingBuilders.js';

const DAY_SHIFT = { clockIn: '2027-03-09T09:00+07:00', clockOut: '2027-03-09T17:00+07:00' };

let salon;
beforeEach(async () => {
  salon = await createTestSalon({ now: Date.parse('2027-03-10T18:00+07:00') });
});

describe('saveTimeEntry', () => {
  test('keeps the original times, the reason and the editor of a correction', async () => {
    const id = await addShift(salon, DAY_SHIFT);

    await correctShift(salon, id, { ...DAY_SHIFT, clockOut: '2027-03-09T18:00+07:00' });

    expect((await salon.getRecord('timeEntries', id)).revisions.at(-1)).toMatchObject({
      before: { clockIn: Date.parse(DAY_SHIFT.clockIn), clockOut: Date.parse(DAY_SHIFT.clockOut) },
      reason: 'Wrong time',
      byStaffId: salon.staff.owner.id,
    });
  });

  test('clears the flags of a corrected shift', async () => {
    const { id } = await recordClockEvent(salon, 'in', DAY_SHIFT.clockIn);
    await recordClockEvent(salon, 'out', '2027-03-10T17:00+07:00');

    await correctShift(salon, id, DAY_SHIFT);

    expect(await salon.getRecord('timeEntries', id)).toMatchObject({ flags: [], editedBy: salon.staff.owner.id });
  });

  test('logs the change', async () => {
    await addShift(salon, DAY_SHIFT);

    expect(await salon.listRecords('activity')).toMatchObject([
      { action: 'shift', summary: 'Added the shift of Priya Patel on 9 March 2027', reason: 'Forgot to clock' },
    ]);
  });

  test.each([
    ['starts inside', '2027-03-09T16:59+07:00', '2027-03-09T20:00+07:00'],
    ['ends inside', '2027-03-09T07:00+07:00', '2027-03-09T09:01+07:00'],
    ['contains', '2027-03-09T08:00+07:00', '2027-03-09T18:00+07:00'],
    ['is open before', '2027-03-08T08:00+07:00', null],
  ])('refuses a shift that %s another', async (_, clockIn, clockOut) => {
    await addShift(salon, DAY_SHIFT);

    await expect(addShift(salon, { clockIn, clockOut })).rejects.toMatchObject({ reason: 'shift_overlap' });
  });

  test('accepts a shift that starts when another ends', async () => {
    await addShift(salon, DAY_SHIFT);

    await addShift(salon, { clockIn: DAY_SHIFT.clockOut, clockOut: '2027-03-09T20:00+07:00' });

    expect(await salon.listRecords('timeEntries')).toHaveLength(2);
  });

  test('refuses an end before the start', async () => {
    await expect(addShift(salon, { ...DAY_SHIFT, clockOut: '2027-03-09T08:00+07:00' })).rejects.toMatchObject({
      reason: 'invalid_input',
      details: { issues: [{ field: 'clockOut' }] },
    });
  });

  test('refuses a start after the stored end when the edit omits clockOut', async () => {
    const id = await addShift(salon, DAY_SHIFT);
    const clockIn = Date.parse('2027-03-09T18:00+07:00');

    const edit = salon.runCommand('saveTimeEntry', {
      id,
      staffId: salon.staff.practitioner.id,
      clockIn,
      reason: 'Late',
    });

    await expect(edit).rejects.toMatchObject({ reason: 'invalid_input', details: { issues: [{ field: 'clockOut' }] } });
  });

  test('refuses a shift on a future day', async () => {
    await expect(addShift(salon, { clockIn: '2027-03-11T09:00+07:00' })).rejects.toMatchObject({
      reason: 'shift_in_future',
    });
  });

  test.each(['manager', 'practitioner'])('refuses a %s, even for their own shift', async (alias) => {
    const input = { staffId: salon.staff[alias].id, clockIn: Date.parse(DAY_SHIFT.clockIn), reason: 'Forgot' };

    await expect(salon.runCommand('saveTimeEntry', input, { as: alias })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});

describe('removeTimeEntry', () => {
  test('keeps the removed shift stored', async () => {
    const id = await addShift(salon, DAY_SHIFT);

    await salon.runCommand('removeTimeEntry', { id, reason: 'Wrong person' });

    expect(await salon.getRecord('timeEntries', id)).toMatchObject({ isRemoved: true });
  });

  test('frees its time for another shift', async () => {
    const id = await addShift(salon, DAY_SHIFT);

    await salon.runCommand('removeTimeEntry', { id, reason: 'Wrong person' });

    await expect(addShift(salon, DAY_SHIFT)).resolves.toEqual(expect.any(String));
  });
});
