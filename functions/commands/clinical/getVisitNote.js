import { CHART_DEFAULTS } from '../../domain/clinical/chart.js';
import { visitNoteAddressSchema } from '../../domain/clinical/schemas.js';
import { logChartAccess } from './logChartAccess.js';
import { listNoteRecordIds, loadVisitNote } from './visitNoteStore.js';

async function findPreviousNote(store, note) {
  const [previousNote = null] = await store.query({
    collection: 'visitNotes',
    where: [
      ['customerId', '==', note.customerId],
      ['status', '==', 'signed'],
      ['at', '<', note.at],
    ],
    orderBy: [['at', 'desc']],
    limit: 1,
  });
  return previousNote;
}

/** Returns what the note editor shows: the note, the chart's summary and the last signed note before it. */
export default {
  schema: visitNoteAddressSchema,
  permission: 'writeCharts',
  listPrefetchIds: ({ input }) => ({ ...listNoteRecordIds({ input }), charts: [input.customerId] }),
  isQuery: true,

  async execute(context) {
    const { store, input } = context;
    const [note, chart, customer] = await Promise.all([
      loadVisitNote(context),
      store.get('charts', input.customerId),
      store.getRequired('customers', input.customerId),
    ]);
    const previousNote = await findPreviousNote(store, note);

    logChartAccess(context, { customerIds: [note.customerId], purpose: 'note' });
    return { id: note.id, note, previousNote, chart: { ...CHART_DEFAULTS, ...chart, alert: customer.alert } };
  },
};
