import { buildTimelinePage, CHART_DEFAULTS, TIMELINE_PAGE_SIZE } from '../../domain/clinical/chart.js';
import { getChartSchema } from '../../domain/clinical/schemas.js';
import { Refusal } from '../../domain/refusal.js';
import { logChartAccess } from './logChartAccess.js';

function queryTimeline(store, collection, { customerId, cursor }) {
  return store.query({
    collection,
    where: [['customerId', '==', customerId]],
    orderBy: [
      ['at', 'desc'],
      ['__name__', 'desc'],
    ],
    startAfter: cursor,
    limit: TIMELINE_PAGE_SIZE + 1,
  });
}

export default {
  schema: getChartSchema,
  permission: 'readCharts',
  listPrefetchIds: ({ input }) => ({ customers: [input.customerId], charts: [input.customerId] }),
  isQuery: true,

  async execute(context) {
    const { store, input } = context;
    const [customer, chart, notes, consents] = await Promise.all([
      // Not getRequired: the signed notes of a deleted customer stay readable.
      store.get('customers', input.customerId),
      store.get('charts', input.customerId),
      queryTimeline(store, 'visitNotes', input),
      queryTimeline(store, 'consents', input),
    ]);
    if (!customer) throw new Refusal('not_found', { collection: 'customers', id: input.customerId });

    logChartAccess(context, { customerIds: [customer.id], purpose: input.purpose ?? 'view' });
    return {
      id: customer.id,
      chart: { ...CHART_DEFAULTS, ...chart, alert: customer.alert },
      ...buildTimelinePage({ notes, consents }),
    };
  },
};
