import { chunk, partition } from 'remeda';
import { toFilterKey } from '../../domain/invoices/filterKeys.js';
import { MAX_DISJUNCTION_SIZE } from '../../domain/queryConditions.js';

const PAGE_SIZE = 100;

const isLaterThanImport = (ledgerRecord) => ledgerRecord.event !== 'import';

/** The fields through which other records refer to an imported one. `isUse` narrows which of them count. */
const REFERENCES_BY_KIND = {
  customers: [
    ...['appointments', 'revenueEntries', 'visitNotes', 'consents', 'waitlist', 'parkedCarts'].map((collection) => ({
      collection,
      field: 'customerId',
    })),
    { collection: 'campaignRecipients', field: 'customerId' },
    { collection: 'cards', field: 'customerId', isUse: (card) => card.status !== 'cancelled' },
    { collection: 'debtMoves', field: 'customerId', isUse: isLaterThanImport },
    { collection: 'customers', field: 'mergedIntoId' },
  ],
  services: [
    { collection: 'appointments', field: 'serviceIds', isArray: true },
    { collection: 'waitlist', field: 'serviceIds', isArray: true },
    { collection: 'invoices', field: 'filterKeys', isArray: true, toValue: (id) => toFilterKey('item', id) },
    { collection: 'cardTemplates', field: 'serviceId' },
    { collection: 'cards', field: 'serviceId', isUse: (card) => card.status !== 'cancelled' },
  ],
  products: [{ collection: 'stockMoves', field: 'productId', isUse: isLaterThanImport }],
  cards: [{ collection: 'cardMoves', field: 'cardId', isUse: isLaterThanImport }],
};

/** Each page queries only the `ids` not found so far, so the reads do not grow with a record's history. */
async function findReferencedIds(store, reference, { ids, cursor }) {
  const { collection, field, isArray, isUse = () => true, toValue = (id) => id } = reference;
  const records = await store.query({
    collection,
    where: [[field, isArray ? 'array-contains-any' : 'in', ids.map(toValue)]],
    select: [field, 'event', 'status'],
    orderBy: [['__name__']],
    startAfter: cursor && [cursor],
    limit: PAGE_SIZE,
  });
  const values = new Set(records.filter(isUse).flatMap((record) => record[field]));
  const [usedIds, remainingIds] = partition(ids, (id) => values.has(toValue(id)));
  if (records.length < PAGE_SIZE || remainingIds.length === 0) return usedIds;

  const laterUsedIds = await findReferencedIds(store, reference, { ids: remainingIds, cursor: records.at(-1).id });
  return [...usedIds, ...laterUsedIds];
}

/** Uses that no query by id can find: a chart, whose id is its customer's, and a product in a service's recipe. */
async function findEmbeddedIds(store, kind, ids) {
  if (kind === 'customers') {
    return (await Promise.all(ids.map((id) => store.get('charts', id)))).flatMap((chart) => chart?.id ?? []);
  }
  if (kind !== 'products') return [];
  const services = await store.query({ collection: 'services', select: ['consumables'] });
  return services.flatMap((service) => service.consumables.map((consumable) => consumable.productId));
}

/** Resolves to the Set of those imported `ids` that the business has used since. */
export async function findUsedIds(store, kind, ids) {
  const lookups = chunk(ids, MAX_DISJUNCTION_SIZE).flatMap((idChunk) =>
    REFERENCES_BY_KIND[kind].map((reference) => findReferencedIds(store, reference, { ids: idChunk })),
  );
  return new Set((await Promise.all([...lookups, findEmbeddedIds(store, kind, ids)])).flat());
}
