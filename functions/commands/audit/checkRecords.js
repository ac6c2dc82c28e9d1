import { createDanglingDefect, describeRecord, findShapeDefect, listFindings } from '../../domain/audit/findings.js';
import { listReferences } from '../../domain/audit/references.js';

async function findDanglingDefect(store, collection, record) {
  const references = listReferences(collection, record);
  const targets = await Promise.all(
    references.map(({ targetCollection, targetId }) => store.get(targetCollection, targetId)),
  );
  const danglingReference = references.find((_reference, index) => !targets[index]);
  return danglingReference ? createDanglingDefect(collection, record, danglingReference.field) : null;
}

/**
 * Resolves to the findings about `records`. `listMismatches(record)` is called only for a record without a defect.
 * It and `describeSubject(collection, record)` may be async.
 */
export async function checkRecords(store, { collection, records, listMismatches, describeSubject = describeRecord }) {
  async function checkRecord(record) {
    const defect = findShapeDefect(collection, record) ?? (await findDanglingDefect(store, collection, record));
    const mismatches = defect ? [] : await listMismatches(record);
    return listFindings(await describeSubject(collection, record), { mismatches, defect });
  }
  return (await Promise.all(records.map(checkRecord))).flat();
}
