import { saveVisitNoteSchema } from '../../domain/clinical/schemas.js';
import { planDraftUpdate } from '../../domain/clinical/visitNote.js';
import { listNoteRecordIds, loadVisitNote, writeVisitNote } from './visitNoteStore.js';

export default {
  schema: saveVisitNoteSchema,
  permission: 'writeCharts',
  listPrefetchIds: listNoteRecordIds,

  async execute(context) {
    const { store, caller, input, now } = context;
    const note = await loadVisitNote(context);

    await writeVisitNote(store, planDraftUpdate({ note, content: input.content, author: caller, now }));
    return { id: note.id };
  },
};
