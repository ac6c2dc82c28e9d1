import { chunk } from 'remeda';
import { MAX_DISJUNCTION_SIZE } from '../../domain/queryConditions.js';

const BATCH_SIZE = 1000;

/** Resolves to `{ records, nextCursor, totalCount }`. Only the first page, without `startAfter`, has a `totalCount`. */
export async function loadPage(store, descriptor) {
  const { collection, where, startAfter, limit } = descriptor;
  const records = await store.query(descriptor);
  const nextCursor = records.length === limit ? records.at(-1).id : null;
  if (startAfter) return { records, nextCursor, totalCount: null };

  const totalCount = nextCursor ? (await store.aggregate({ collection, where })).count : records.length;
  return { records, nextCursor, totalCount };
}

export function loadPageById(store, { collection, cursor, limit }) {
  return loadPage(store, { collection, orderBy: [['__name__']], startAfter: cursor && [cursor], limit });
}

/** Passes every match of a query to `onBatch(records)`, holding one batch in memory at a time. */
export async function scanRecords(store, { orderBy = [], ...descriptor }, onBatch) {
  let startAfter = null;
  for (;;) {
    const records = await store.query({
      ...descriptor,
      orderBy: [...orderBy, ['__name__']],
      startAfter,
      limit: BATCH_SIZE,
    });
    onBatch(records);
    if (records.length < BATCH_SIZE) return;

    const lastRecord = records.at(-1);
    startAfter = [...orderBy.map(([fieldName]) => lastRecord[fieldName]), lastRecord.id];
  }
}

/** Scans the records of `collection` whose `field` is the id of one of `parents`. */
export async function scanLinkedRecords(store, { collection, field, parents }, onBatch) {
  const parentIds = parents.map((parent) => parent.id);
  await Promise.all(
    chunk(parentIds, MAX_DISJUNCTION_SIZE).map((ids) =>
      scanRecords(store, { collection, where: [[field, 'in', ids]] }, onBatch),
    ),
  );
}
