import { visitNoteAddressSchema } from '../../domain/clinical/schemas.js';
import { assertEditable } from '../../domain/clinical/visitNote.js';
import { listNoteRecordIds, loadVisitNote, updateVisitNoteStatus } from './visitNoteStore.js';

export default {
  schema: visitNoteAddressSchema,
  permission: 'writeCharts',
  listPrefetchIds: listNoteRecordIds,

  async execute(context) {
    const { store, caller } = context;
    const note = await loadVisitNote(context);
    assertEditable(note, caller);

    store.delete('visitNotes', note.id);
    await updateVisitNoteStatus(store, note, 'none');
    return { id: note.id };
  },
};
