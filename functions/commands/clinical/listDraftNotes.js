import { pick } from 'remeda';
import { emptyInputSchema } from '../../domain/fieldSchemas.js';

const MAX_DRAFT_COUNT = 20;

/**
 * Returns the caller's newest drafts that have no appointment; the others show in `appointments.visitNoteStatus`.
 * The result holds no clinical text, so it is not logged as chart access.
 */
export default {
  schema: emptyInputSchema,
  permission: 'writeCharts',
  isQuery: true,

  async execute({ store, caller }) {
    const drafts = await store.query({
      collection: 'visitNotes',
      where: [
        ['authorStaffId', '==', caller.id],
        ['status', '==', 'draft'],
        ['appointmentId', '==', null],
      ],
      orderBy: [['at', 'desc']],
      limit: MAX_DRAFT_COUNT,
    });
    return { id: caller.id, drafts: drafts.map((draft) => pick(draft, ['id', 'customerId', 'services', 'at'])) };
  },
};
