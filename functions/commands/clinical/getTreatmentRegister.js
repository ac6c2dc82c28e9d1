import { chunk, unique } from 'remeda';
import { getTreatmentRegisterSchema } from '../../domain/clinical/schemas.js';
import {
  buildRegisterPage,
  listUndocumentedVisitIds,
  MAX_REGISTER_ROWS,
} from '../../domain/clinical/treatmentRegister.js';
import { MAX_DISJUNCTION_SIZE } from '../../domain/queryConditions.js';
import { Refusal } from '../../domain/refusal.js';
import { logChartAccess } from './logChartAccess.js';

/** A visit's note can be on another page than the visit, so any that `notes` lacks is looked up. */
async function findUndocumentedVisitIds({ store, caller }, { visits, notes }) {
  const queryNotes = (visitIds) =>
    store.query({
      collection: 'visitNotes',
      where: [
        ['authorStaffId', '==', caller.id],
        ['appointmentId', 'in', visitIds],
      ],
    });
  const otherNotes = await Promise.all(
    chunk(listUndocumentedVisitIds(visits, notes), MAX_DISJUNCTION_SIZE).map(queryNotes),
  );
  return listUndocumentedVisitIds(visits, [...notes, ...otherNotes.flat()]);
}

/** Returns the caller's own register: the whole range, or its newest `pageSize` visits and notes before `cursor`. */
export default {
  schema: getTreatmentRegisterSchema,
  permission: 'writeCharts',
  isQuery: true,
  async execute(context) {
    const { store, caller, input } = context;
    const pageSize = input.pageSize ?? MAX_REGISTER_ROWS;

    function queryPage({ collection, instantField, where }) {
      return store.query({
        collection,
        where: [...where, ['day', '>=', input.fromDay], ['day', '<=', input.toDay]],
        orderBy: ['day', instantField, '__name__'].map((field) => [field, 'desc']),
        startAfter: input.cursor,
        limit: pageSize + 1,
      });
    }

    const [visits, notes] = await Promise.all([
      queryPage({
        collection: 'appointments',
        instantField: 'start',
        where: [
          ['staffId', '==', caller.id],
          ['isClinical', '==', true],
          ['status', '==', 'completed'],
        ],
      }),
      queryPage({ collection: 'visitNotes', instantField: 'at', where: [['authorStaffId', '==', caller.id]] }),
    ]);

    const undocumentedVisitIds = await findUndocumentedVisitIds(context, { visits, notes });
    const { rows, nextCursor } = buildRegisterPage({ visits, notes, undocumentedVisitIds, pageSize });
    if (nextCursor && !input.pageSize) throw new Refusal('register_too_large');

    const customerIds = unique(rows.filter((row) => row.content).map((row) => row.customerId));
    if (customerIds.length > 0) logChartAccess(context, { customerIds, purpose: 'register' });
    return { id: caller.id, rows, nextCursor };
  },
};
