import { unique } from 'remeda';
import { z } from 'zod';
import { BUSINESS_COLLECTIONS, CUSTOMER_KEYED_COLLECTIONS } from '../../domain/dataExport/collections.js';
import { allowBlank, idSchema } from '../../domain/fieldSchemas.js';
import { Refusal } from '../../domain/refusal.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { logChartAccess } from '../clinical/logChartAccess.js';

const CLINICAL_COLLECTIONS = ['charts', 'consents', 'visitNotes'];
const PAGE_SIZE = 1000;
// Signatures and notes are far larger than other records.
const CLINICAL_PAGE_SIZE = 100;

const schema = z.strictObject({
  collection: z.enum(BUSINESS_COLLECTIONS),
  customerId: allowBlank(idSchema),
  cursor: allowBlank(idSchema),
});

async function loadPage(store, { collection, customerId, cursor }, limit) {
  if (customerId && CUSTOMER_KEYED_COLLECTIONS.includes(collection)) {
    return [await store.get(collection, customerId)].filter(Boolean);
  }
  const where = customerId ? [['customerId', '==', customerId]] : [];
  return store.query({ collection, where, orderBy: [['__name__']], startAfter: cursor && [cursor], limit });
}

/** Returns one page of a collection, or of one customer's records in it. */
export default {
  schema,
  permission: 'manageBusiness',
  isQuery: true,

  async execute(context) {
    const { collection, customerId, cursor } = context.input;
    // Not getRequired, because the invoices and signed notes of a deleted customer can still be exported.
    if (customerId && !(await context.store.get('customers', customerId))) {
      throw new Refusal('not_found', { collection: 'customers', id: customerId });
    }

    const isClinical = CLINICAL_COLLECTIONS.includes(collection);
    const limit = isClinical ? CLINICAL_PAGE_SIZE : PAGE_SIZE;
    const records = await loadPage(context.store, context.input, limit);

    if (isClinical && records.length > 0) {
      logChartAccess(context, {
        customerIds: unique(records.map((record) => record.customerId ?? record.id)),
        purpose: 'export',
      });
    }
    // Every export starts with this page.
    if (collection === 'customers' && !cursor) {
      const summary = customerId ? 'Exported a customer’s data' : 'Exported all of the business’s data';
      logActivity(context, { action: 'export', summary, source: customerId && { kind: 'customer', id: customerId } });
    }
    return { records, nextCursor: records.length === limit ? records.at(-1).id : null };
  },
};
