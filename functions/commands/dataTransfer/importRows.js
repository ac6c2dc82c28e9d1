import { chunk, uniqueBy } from 'remeda';
import { getGiftCode, planImportedRow } from '../../domain/dataImport/planImportedRow.js';
import { importRowsSchema } from '../../domain/dataImport/schemas.js';
import { MAX_DISJUNCTION_SIZE } from '../../domain/queryConditions.js';
import { Refusal } from '../../domain/refusal.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { writeCustomers } from '../customers/writeCustomer.js';

/** A gift code must find exactly one card, so a row whose code is in use counts as already imported. */
async function dropUsedGiftCodes(store, rows) {
  const codeChunks = chunk(
    rows.flatMap(({ fields }) => getGiftCode(fields) ?? []),
    MAX_DISJUNCTION_SIZE,
  );
  const cards = await Promise.all(
    codeChunks.map((codes) => store.query({ collection: 'cards', where: [['code', 'in', codes]] })),
  );
  const usedCodes = new Set(cards.flat().map((card) => card.code));
  return uniqueBy(
    rows.filter(({ fields }) => !usedCodes.has(getGiftCode(fields))),
    ({ fields, fingerprint }) => getGiftCode(fields) ?? fingerprint,
  );
}

async function listNewRows(store, rows) {
  const [importedRows] = await Promise.all([
    Promise.all(rows.map((row) => store.get('importedRows', row.fingerprint))),
    store.getMany(
      'customers',
      rows.map((row) => row.fields.customerId),
    ),
    store.getMany(
      'services',
      rows.map((row) => row.fields.serviceId),
    ),
  ]);
  const unseenRows = uniqueBy(
    rows.filter((_row, index) => !importedRows[index]),
    (row) => row.fingerprint,
  );
  return dropUsedGiftCodes(store, unseenRows);
}

export default {
  schema: importRowsSchema,
  permission: 'manageBusiness',
  listPrefetchIds: ({ input }) => ({
    imports: [input.importId],
    importedRows: input.rows.map((row) => row.fingerprint),
  }),

  async execute(context) {
    const { store, business, caller, input, now, today } = context;
    const { kind, importId } = input;
    const [importRecord, newRows] = await Promise.all([
      store.getRequired('imports', importId),
      listNewRows(store, input.rows),
    ]);
    if (importRecord.kind !== kind || importRecord.status !== 'importing') throw new Refusal('import_closed');

    const plans = newRows.map(({ fingerprint, fields }) => {
      const id = store.createId();
      const plan = planImportedRow(kind, fields, { id, country: business.country, staffId: caller.id, now, today });
      return { ...plan, fingerprint, record: { ...plan.record, id } };
    });
    const listPlanned = (partName) => plans.flatMap((plan) => plan[partName] ?? []);

    if (kind === 'customers') writeCustomers(store, listPlanned('record'));
    else listPlanned('record').forEach((record) => store.create(kind, record));
    listPlanned('invoice').forEach((invoice) => store.create('invoices', invoice));
    plans.forEach(({ fingerprint, record }) =>
      store.create('importedRows', { id: fingerprint, importId, recordId: record.id }),
    );
    await commitPosting(context, {
      event: 'import',
      source: { kind: 'import', id: importId, label: importRecord.fileName },
      debtMoves: listPlanned('debtMove'),
      stockMoves: listPlanned('stockMove'),
      cardMoves: listPlanned('cardMove'),
    });

    const processedCount = importRecord.processedCount + input.rows.length;
    const importedCount = importRecord.importedCount + plans.length;
    store.update('imports', importId, {
      processedCount,
      importedCount,
      status: processedCount >= importRecord.rowCount ? 'done' : 'importing',
    });
    return { id: importId, importedCount };
  },
};
