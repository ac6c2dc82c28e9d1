import { MAX_FINDINGS_PER_CHECK } from '../../domain/audit/bookCheck.js';
import { createDanglingDefect, describeRecord, findShapeDefect, listFindings } from '../../domain/audit/findings.js';

const BATCH_SIZE = 1000;

/** Yields every match of a query in batches, so that only one batch is in memory at a time. */
async function* iterateBatches(store, { orderBy = [], startAfter: firstCursor, ...descriptor }) {
  const batchDescriptor = { ...descriptor, orderBy: [...orderBy, ['__name__']], limit: BATCH_SIZE };
  let startAfter = firstCursor;
  for (;;) {
    const records = await store.query({ ...batchDescriptor, startAfter });
    yield records;
    if (records.length < BATCH_SIZE) return;

    const lastRecord = records.at(-1);
    startAfter = [...orderBy.map(([fieldName]) => lastRecord[fieldName]), lastRecord.id];
  }
}

/** Passes each sound match of a query to `addRecord`, and resolves to findings about the first damaged ones. */
export async function scanLedger(store, descriptor, { addRecord, findDefect = findShapeDefect }) {
  const { collection } = descriptor;
  const findings = [];
  for await (const records of iterateBatches(store, descriptor)) {
    for (const record of records) {
      const defect = findDefect(collection, record);
      if (!defect) addRecord(record);
      else if (findings.length < MAX_FINDINGS_PER_CHECK) {
        findings.push(...listFindings(describeRecord(collection, record), { defect }));
      }
    }
  }
  return findings;
}

/**
 * Selects the records whose `field` lies in the id range of `page`. The ranges of consecutive pages touch and the outer
 * ends are open, so a record is read even when the one that it refers to is missing.
 */
export function buildRangeQuery(collection, field, { cursor, nextCursor }) {
  const upperBound = nextCursor ? [[field, '<=', nextCursor]] : [];
  return { collection, where: [[field, '>', cursor ?? ''], ...upperBound], orderBy: [[field]] };
}

/**
 * Calls `addRecord(collection, record)` for the records of `collections` whose `field` is the id of a record in `page`.
 * Resolves to findings about those that are damaged or refer to a missing record.
 */
export async function scanLinkedLedgers(store, { collections, field, page }, addRecord) {
  const parentIds = new Set(page.records.map((parent) => parent.id));
  function findDefect(collection, record) {
    if (!parentIds.has(record[field])) return createDanglingDefect(collection, record, field);
    return findShapeDefect(collection, record);
  }
  function scanCollection(collection) {
    const descriptor = buildRangeQuery(collection, field, page);
    return scanLedger(store, descriptor, { findDefect, addRecord: (record) => addRecord(collection, record) });
  }
  return (await Promise.all(collections.map(scanCollection))).flat();
}
