import { firstBy } from 'remeda';

const MAX_CANDIDATE_COUNT = 200;

/**
 * Resolves to the earliest record that meets every `[field, operator, value]` condition. The query's own order is by id,
 * which is random, so its first record would differ between runs. Sorting here needs no index.
 */
export async function findRecord(salon, collection, ...conditions) {
  const records = await salon.listRecords(collection, { where: conditions, limit: MAX_CANDIDATE_COUNT });
  return firstBy(records, (record) => record.at ?? record.start ?? record.signedAt ?? record.createdAt ?? 0);
}

export function findRegularCustomer(salon) {
  return findRecord(salon, 'customers', ['name', '==', 'Linh Tran']);
}
