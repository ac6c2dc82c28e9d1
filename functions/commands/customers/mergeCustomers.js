import { fromKeys, unique } from 'remeda';
import { anonymizeCustomer } from '../../domain/customers/customerRecord.js';
import { mergeAccounts, mergeCharts, mergeCustomerRecords } from '../../domain/customers/merge.js';
import { mergeCustomersSchema } from '../../domain/customers/schemas.js';
import { CUSTOMER_KEYED_COLLECTIONS, CUSTOMER_LINKED_COLLECTIONS } from '../../domain/dataExport/collections.js';
import { Refusal } from '../../domain/refusal.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { writeCustomers } from './writeCustomer.js';

const MAX_RECORDS_PER_COLLECTION = 1000;

const CUSTOMER_REFERENCES = [
  ...CUSTOMER_LINKED_COLLECTIONS.map((collection) => ({ collection, field: 'customerId' })),
  { collection: 'cardMoves', field: 'fromCustomerId' },
  { collection: 'cardMoves', field: 'toCustomerId' },
  { collection: 'customers', field: 'mergedIntoId' },
  { collection: 'chartAccessLog', field: 'customerIds', isArray: true },
];

async function moveReferences(store, { collection, field, isArray }, { keptId, duplicateId }) {
  const where = [[field, isArray ? 'array-contains' : '==', duplicateId]];
  const records = await store.query({ collection, where, select: [field], limit: MAX_RECORDS_PER_COLLECTION + 1 });
  if (records.length > MAX_RECORDS_PER_COLLECTION) throw new Refusal('merge_too_large');

  for (const record of records) {
    const value = isArray ? unique(record[field].map((id) => (id === duplicateId ? keptId : id))) : keptId;
    store.update(collection, record.id, { [field]: value });
  }
}

export default {
  schema: mergeCustomersSchema,
  permission: 'manageBusiness',
  listPrefetchIds: ({ input }) => fromKeys(CUSTOMER_KEYED_COLLECTIONS, () => [input.keptId, input.duplicateId]),

  async execute(context) {
    const { store, input, now } = context;
    const { keptId, duplicateId } = input;
    const loadBoth = (collection) => Promise.all([store.get(collection, keptId), store.get(collection, duplicateId)]);
    const [kept, duplicate, accounts, charts] = await Promise.all([
      store.getRequired('customers', keptId),
      store.getRequired('customers', duplicateId),
      loadBoth('customerAccounts'),
      loadBoth('charts'),
    ]);
    await Promise.all(CUSTOMER_REFERENCES.map((reference) => moveReferences(store, reference, input)));

    function mergeDocuments(collection, records, merge) {
      const [, duplicateRecord] = records;
      if (!duplicateRecord) return;
      store.set(collection, keptId, merge(records));
      store.delete(collection, duplicateId);
    }
    mergeDocuments('customerAccounts', accounts, mergeAccounts);
    mergeDocuments('charts', charts, mergeCharts);
    writeCustomers(store, [
      mergeCustomerRecords(kept, duplicate),
      { ...anonymizeCustomer(duplicate, now), mergedIntoId: keptId },
    ]);

    logActivity(context, {
      action: 'merge',
      summary: 'Merged two customers',
      source: { kind: 'customer', id: keptId },
    });
    return { id: keptId };
  },
};
