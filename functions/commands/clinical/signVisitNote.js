import { saveVisitNoteSchema } from '../../domain/clinical/schemas.js';
import { planSigning } from '../../domain/clinical/visitNote.js';
import { listNoteRecordIds, loadVisitNote, writeVisitNote } from './visitNoteStore.js';

/** Takes the content too, so that the signed text is the text on screen even if the last autosave failed. */
export default {
  schema: saveVisitNoteSchema,
  permission: 'writeCharts',
  listPrefetchIds: ({ input, callerId }) => ({ ...listNoteRecordIds({ input }), practitionerProfiles: [callerId] }),

  async execute(context) {
    const { store, caller, input, now } = context;
    const [note, profile] = await Promise.all([loadVisitNote(context), store.get('practitionerProfiles', caller.id)]);

    await writeVisitNote(store, planSigning({ note, content: input.content, author: caller, profile, now }));
    return { id: note.id };
  },
};
