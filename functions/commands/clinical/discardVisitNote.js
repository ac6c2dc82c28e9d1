import { assertEditable } from '../../domain/clinical/visitNote.js';
import { idInputSchema } from '../../domain/fieldSchemas.js';

export default {
  schema: idInputSchema,
  permission: 'writeCharts',

  async execute({ store, caller, input }) {
    const note = await store.getRequired('visitNotes', input.id);
    assertEditable(note, caller);
    const appointment = await store.getIfGiven('appointments', note.appointmentId);

    store.delete('visitNotes', note.id);
    // After a reassignment the visit may have another doctor's signed note.
    if (appointment?.visitNoteStatus === 'draft') {
      store.update('appointments', appointment.id, { visitNoteStatus: 'none' });
    }
    return { id: note.id };
  },
};
