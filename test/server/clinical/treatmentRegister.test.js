import { HOUR_MS } from '../../../functions/domain/time/durations.js';
import { addCompletedAppointment } from '../../support/appointmentBuilders.js';
import { addClinicalVisit, addSignedNote } from '../../support/clinicalBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const VISIT_DAY_RANGE = { fromDay: '2027-03-01', toDay: '2027-03-01' };

let salon;
let visit;
beforeEach(async () => {
  salon = await createTestSalon();
  visit = await addClinicalVisit(salon);
});

async function listRows(range = VISIT_DAY_RANGE, as = 'doctor') {
  return (await salon.runCommand('getTreatmentRegister', range, { as })).rows;
}

const signVisitNote = (content) =>
  addSignedNote(salon, { customerId: visit.customerId, appointmentId: visit.id, content });

test('lists a visit once, with its signed note', async () => {
  await signVisitNote({ procedure: 'Laser', lot: 'A17' });

  expect(await listRows()).toMatchObject([{ services: [{ name: 'Laser' }], content: { lot: 'A17' } }]);
});

test('lists a clinical visit that has no signed note', async () => {
  expect(await listRows()).toMatchObject([{ customerId: visit.customerId, content: null }]);
});

test('omits a visit that is not clinical', async () => {
  await addCompletedAppointment(salon, { staffId: salon.staff.doctor.id });

  expect(await listRows()).toMatchObject([{ id: visit.id }]);
});

test('omits days outside the range', async () => {
  await signVisitNote();

  expect(await listRows({ fromDay: '2027-03-02', toDay: '2027-03-31' })).toEqual([]);
});

test("omits another doctor's treatments", async () => {
  await signVisitNote();
  await updateStaff(salon, 'owner', { isDoctor: true });

  expect(await listRows(VISIT_DAY_RANGE, 'owner')).toEqual([]);
});

test('logs the charts whose notes it returns', async () => {
  await signVisitNote();

  await listRows();

  expect(await salon.listRecords('chartAccessLog')).toMatchObject([
    { purpose: 'register', customerIds: [visit.customerId] },
  ]);
});

test('its pages hold the same rows as the whole register', async () => {
  await signVisitNote();
  for (const hourCount of [2, 4, 6]) {
    const { id: appointmentId, customerId } = await addClinicalVisit(salon, {
      start: visit.start + hourCount * HOUR_MS,
    });
    if (hourCount !== 4) await addSignedNote(salon, { customerId, appointmentId });
  }
  await addSignedNote(salon, { customerId: visit.customerId });

  const pages = [];
  do {
    const input = { ...VISIT_DAY_RANGE, pageSize: 1, cursor: pages[0]?.nextCursor };
    pages.unshift(await salon.runCommand('getTreatmentRegister', input, { as: 'doctor' }));
  } while (pages[0].nextCursor);

  expect(pages.length).toBeGreaterThan(3);
  expect(pages.flatMap((page) => page.rows)).toEqual(await listRows());
});

test('refuses a range longer than a year', async () => {
  await expect(listRows({ fromDay: '2026-01-01', toDay: '2027-03-01' })).rejects.toMatchObject({
    reason: 'invalid_input',
  });
});
