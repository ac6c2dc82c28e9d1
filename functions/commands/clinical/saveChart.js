import { CHART_DEFAULTS } from '../../domain/clinical/chart.js';
import { saveChartSchema } from '../../domain/clinical/schemas.js';
import { mergeFields } from '../../domain/mergeFields.js';

export default {
  schema: saveChartSchema,
  permission: 'writeCharts',
  listPrefetchIds: ({ input }) => ({ customers: [input.customerId], charts: [input.customerId] }),

  async execute({ store, caller, input, now }) {
    const { customerId, alert, ...fields } = input;
    const [customer, existing] = await Promise.all([
      store.getRequired('customers', customerId),
      store.get('charts', customerId),
    ]);

    const chart = mergeFields({ defaults: CHART_DEFAULTS, existing, fields });
    store.set('charts', customer.id, { ...chart, updatedAt: now, updatedByStaffId: caller.id });
    // The alert is stored on the customer, which all staff can read.
    if (alert !== undefined) store.update('customers', customer.id, { alert: alert ?? '' });
    return { id: customer.id };
  },
};
