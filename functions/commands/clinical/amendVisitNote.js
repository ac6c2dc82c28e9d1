import { amendVisitNoteSchema } from '../../domain/clinical/schemas.js';
import { planAmendment } from '../../domain/clinical/visitNote.js';

export default {
  schema: amendVisitNoteSchema,
  permission: 'writeCharts',
  listPrefetchIds: ({ input }) => ({ visitNotes: [input.id] }),

  async execute({ store, caller, input, now }) {
    const note = await store.getRequired('visitNotes', input.id);

    store.set('visitNotes', note.id, planAmendment({ note, text: input.text, author: caller, now }));
    return { id: note.id };
  },
};
