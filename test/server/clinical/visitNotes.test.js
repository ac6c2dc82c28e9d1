import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { addAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { addClinicalVisit } from '../../support/clinicalBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon, DEFAULT_NOW } from '../../support/testSalon.js';

let salon;
let visit;
beforeEach(async () => {
  salon = await createTestSalon();
  visit = await addClinicalVisit(salon);
});

const runAsDoctor = (name, input) => salon.runCommand(name, input, { as: 'doctor' });
const addressNote = (fields) => ({ customerId: visit.customerId, appointmentId: visit.id, ...fields });
const saveDraft = (content = { findings: 'Redness' }) => runAsDoctor('saveVisitNote', addressNote({ content }));
const signNote = (content = { procedure: 'Laser' }) => runAsDoctor('signVisitNote', addressNote({ content }));
const discardNote = () => runAsDoctor('discardVisitNote', addressNote());
const getNoteStatusOfVisit = async () => (await salon.getRecord('appointments', visit.id)).visitNoteStatus;

describe('a draft', () => {
  test('is one record however often it is saved', async () => {
    await saveDraft({ findings: 'Red' });
    await saveDraft({ findings: 'Redness' });

    expect(await salon.listRecords('visitNotes')).toMatchObject([
      { status: 'draft', content: { findings: 'Redness' } },
    ]);
  });

  test('marks its visit', async () => {
    await saveDraft();

    expect(await getNoteStatusOfVisit()).toBe('draft');
  });

  test('resets its visit when discarded', async () => {
    await saveDraft();

    await discardNote();

    expect(await getNoteStatusOfVisit()).toBe('none');
  });

  test('is refused before check-in', async () => {
    const { customerId, staffId, serviceIds } = visit;
    visit = await addAppointment(salon, { customerId, staffId, serviceIds, start: toSalonInstant('15:00') });

    await expect(saveDraft()).rejects.toMatchObject({ reason: 'visit_not_started' });
  });

  test('is refused for a customer who did not attend the visit', async () => {
    const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Eva Novak' });

    await expect(runAsDoctor('saveVisitNote', addressNote({ customerId, content: {} }))).rejects.toMatchObject({
      reason: 'not_found',
    });
  });

  test('no longer marks a visit that was moved to another customer', async () => {
    const { customerId, staffId, serviceIds } = visit;
    const booking = { staffId, serviceIds, start: toSalonInstant('15:00') };
    visit = await addAppointment(salon, { ...booking, customerId, isWalkIn: true });
    await saveDraft();
    const otherCustomer = await salon.runCommand('saveCustomer', { name: 'Eva Novak' });
    await salon.runCommand('saveAppointment', { ...booking, id: visit.id, customerId: otherCustomer.id });

    await signNote();

    expect(await getNoteStatusOfVisit()).toBe('none');
  });

  test('cannot be amended', async () => {
    const { id } = await saveDraft();

    await expect(runAsDoctor('amendVisitNote', { id, text: 'More' })).rejects.toMatchObject({
      reason: 'note_not_signed',
    });
  });

  test.each([
    ['without findings, diagnosis or procedure', { site: 'Chin' }, 'note_empty'],
    [
      'with a follow-up on the visit day',
      { procedure: 'Laser', followUpDay: '2027-03-01' },
      'follow_up_not_after_visit',
    ],
  ])('cannot be signed %s', async (_description, content, reason) => {
    await expect(signNote(content)).rejects.toMatchObject({ reason });
  });
});

describe('a signed note', () => {
  let id;
  beforeEach(async () => {
    ({ id } = await signNote());
  });

  test("stores the doctor's name, licence and time", async () => {
    const { signature } = await salon.getRecord('visitNotes', id);

    expect(signature).toEqual({ name: 'Dana Diaz', licenceNumber: 'MD-20417', at: DEFAULT_NOW });
  });

  test('marks its visit', async () => {
    expect(await getNoteStatusOfVisit()).toBe('signed');
  });

  test('cannot be edited', async () => {
    await expect(saveDraft()).rejects.toMatchObject({ reason: 'note_already_signed' });
  });

  test('cannot be discarded', async () => {
    await expect(discardNote()).rejects.toMatchObject({ reason: 'note_already_signed' });
  });

  test('keeps its content under a dated amendment', async () => {
    salon.clock.now += DAY_MS;

    await runAsDoctor('amendVisitNote', { id, text: 'Two passes, not one' });

    expect(await salon.getRecord('visitNotes', id)).toMatchObject({
      content: { procedure: 'Laser' },
      amendments: [{ text: 'Two passes, not one', authorName: 'Dana Diaz', at: DEFAULT_NOW + DAY_MS }],
    });
  });

  test('is offered to the next note as its previous note', async () => {
    salon.clock.now += DAY_MS;

    const { previousNote } = await runAsDoctor('getVisitNote', { customerId: visit.customerId, id: 'next-note' });

    expect(previousNote.id).toBe(id);
  });
});

describe('another doctor', () => {
  beforeEach(() => updateStaff(salon, 'owner', { isDoctor: true }));

  test("cannot start a note on the first doctor's visit", async () => {
    await expect(salon.runCommand('saveVisitNote', addressNote({ content: {} }))).rejects.toMatchObject({
      reason: 'not_visit_doctor',
    });
  });

  test.each(['saveVisitNote', 'signVisitNote'])("cannot run %s on the first doctor's draft", async (name) => {
    const { id } = await saveDraft();

    await expect(salon.runCommand(name, { id, customerId: visit.customerId, content: {} })).rejects.toMatchObject({
      reason: 'not_note_author',
    });
  });

  test("cannot amend the first doctor's note", async () => {
    const { id } = await signNote();

    await expect(salon.runCommand('amendVisitNote', { id, text: 'More' })).rejects.toMatchObject({
      reason: 'not_note_author',
    });
  });
});
