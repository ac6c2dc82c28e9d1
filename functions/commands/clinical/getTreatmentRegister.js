import { unique } from 'remeda';
import { getTreatmentRegisterSchema } from '../../domain/clinical/schemas.js';
import { buildRegisterRows, MAX_REGISTER_ROWS } from '../../domain/clinical/treatmentRegister.js';
import { logChartAccess } from './logChartAccess.js';

/** Returns the caller's own register. */
export default {
  schema: getTreatmentRegisterSchema,
  permission: 'writeCharts',
  isQuery: true,

  async execute(context) {
    const { store, caller, input } = context;
    const dayConditions = [
      ['day', '>=', input.fromDay],
      ['day', '<=', input.toDay],
    ];
    const [visits, notes] = await Promise.all([
      store.query({
        collection: 'appointments',
        where: [
          ['staffId', '==', caller.id],
          ['isClinical', '==', true],
          ['status', '==', 'completed'],
          ...dayConditions,
        ],
        limit: MAX_REGISTER_ROWS + 1,
      }),
      store.query({
        collection: 'visitNotes',
        where: [['authorStaffId', '==', caller.id], ...dayConditions],
        limit: MAX_REGISTER_ROWS + 1,
      }),
    ]);

    const rows = buildRegisterRows({ visits, notes });
    const customerIds = unique(rows.filter((row) => row.content).map((row) => row.customerId));
    if (customerIds.length > 0) logChartAccess(context, { customerIds, purpose: 'register' });
    return { id: caller.id, rows };
  },
};
