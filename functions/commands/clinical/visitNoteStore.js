import { attachToVisit, createDraft } from '../../domain/clinical/visitNote.js';
import { Refusal } from '../../domain/refusal.js';

async function findStoredNote({ store, caller, input }) {
  if (input.id) return store.get('visitNotes', input.id);
  const [note] = await store.query({
    collection: 'visitNotes',
    where: [
      ['appointmentId', '==', input.appointmentId],
      ['customerId', '==', input.customerId],
      ['authorStaffId', '==', caller.id],
    ],
    limit: 1,
  });
  return note;
}

function createUnsavedNote({ store, caller, input, now, today }, appointment) {
  const draft = createDraft({
    id: input.id ?? store.createId(),
    customerId: input.customerId,
    author: caller,
    now,
    today,
  });
  return appointment ? attachToVisit(draft, appointment) : draft;
}

/** Returns `{ collection: ids }` for the records that `loadVisitNote` reads by id. */
export function listNoteRecordIds({ input }) {
  return { visitNotes: [input.id], appointments: [input.appointmentId], customers: [input.customerId] };
}

/** Resolves to the note that `context.input` addresses, or to an empty draft when none is stored yet. */
export async function loadVisitNote(context) {
  const { store, input } = context;
  const [storedNote, appointment, customer] = await Promise.all([
    findStoredNote(context),
    store.getIfGiven('appointments', input.appointmentId),
    store.getRequired('customers', input.customerId),
  ]);

  const note = storedNote ?? createUnsavedNote(context, appointment);
  if (note.customerId !== customer.id) throw new Refusal('not_found', { collection: 'visitNotes', id: note.id });
  return note;
}

/** Stores the status on the note's appointment, where clients can read it without opening the chart. */
export async function updateVisitNoteStatus(store, note, visitNoteStatus) {
  const appointment = await store.getIfGiven('appointments', note.appointmentId);
  // After the visit moves to another customer or doctor, this note no longer documents it.
  if (appointment?.customerId !== note.customerId || appointment.staffId !== note.authorStaffId) return;
  store.update('appointments', appointment.id, { visitNoteStatus });
}

export async function writeVisitNote(store, note) {
  store.set('visitNotes', note.id, note);
  await updateVisitNoteStatus(store, note, note.status);
}
