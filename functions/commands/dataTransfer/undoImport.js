import { partition } from 'remeda';
import { idInputSchema } from '../../domain/fieldSchemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { findUsedIds } from './findUsedIds.js';
import { REMOVE_BY_KIND } from './removeImported.js';

const PAGE_SIZE = 300;
// 5,000 ids take about a tenth of a document's size limit.
const MAX_KEPT_ID_COUNT = 5000;

function loadNextRows(store, { id, undoCursor }) {
  return store.query({
    collection: 'importedRows',
    where: [['importId', '==', id]],
    orderBy: [['__name__']],
    startAfter: undoCursor && [undoCursor],
    limit: PAGE_SIZE,
  });
}

/** Undoes the next page of an import. The app repeats it until the result has `isDone`. */
export default {
  schema: idInputSchema,
  permission: 'manageBusiness',
  listPrefetchIds: ({ input }) => ({ imports: [input.id] }),

  async execute(context) {
    const { store, input } = context;
    const importRecord = await store.getRequired('imports', input.id);
    const { id, kind, fileName, status } = importRecord;
    if (status === 'undone') return { id, isDone: true };
    if (status !== 'undoing') logActivity(context, { action: 'import', summary: `Undid the import of ${fileName}` });

    const rows = await loadNextRows(store, importRecord);
    const recordIds = rows.map((row) => row.recordId);
    const [usedIds, records] = await Promise.all([
      findUsedIds(store, kind, recordIds),
      Promise.all(recordIds.map((recordId) => store.get(kind, recordId))),
    ]);
    const [keptRecords, unusedRecords] = partition(
      records.filter((record) => record && !record.deletedAt),
      (record) => usedIds.has(record.id),
    );

    const reversals = await REMOVE_BY_KIND[kind](context, unusedRecords);
    await commitPosting(context, {
      event: 'import_undo',
      source: { kind: 'import', id, label: fileName },
      ...reversals,
    });
    // Without its fingerprint a row can be imported again. A merged customer keeps it, since their debt lives on.
    const unusedIds = new Set(unusedRecords.map((record) => record.id));
    const removedRows = rows.filter((row, index) => unusedIds.has(row.recordId) || !records[index]);
    removedRows.forEach((row) => store.delete('importedRows', row.id));

    const isDone = rows.length < PAGE_SIZE;
    store.update('imports', id, {
      status: isDone ? 'undone' : 'undoing',
      undoCursor: rows.at(-1)?.id ?? null,
      removedCount: importRecord.removedCount + unusedRecords.length,
      keptCount: importRecord.keptCount + keptRecords.length,
      keptIds: [...importRecord.keptIds, ...keptRecords.map((record) => record.id)].slice(0, MAX_KEPT_ID_COUNT),
    });
    return { id, isDone };
  },
};
