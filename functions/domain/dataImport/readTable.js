import { mapValues, pickBy } from 'remeda';
import { Refusal } from '../refusal.js';
import { inferDateOrder } from './cells/dateCells.js';
import { inferDecimalMark } from './cells/numberCells.js';
import { listColumnExamples, listDataRows } from './dataRows.js';
import { findHeader, matchColumns } from './headers.js';
import { IMPORT_FIELDS } from './importFields.js';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT_BY_KIND } from './limits.js';
import { parseRow } from './parseRow.js';

/** Besides the required fields, a file needs a column for at least one field of each group. */
const ALTERNATIVE_FIELDS = {
  customers: [['name', 'firstName', 'lastName']],
  cards: [
    ['phone', 'customerName', 'code'],
    ['sessionsLeft', 'balance'],
  ],
};

function listMissingLabels(kind, columns) {
  const requiredNames = Object.keys(pickBy(IMPORT_FIELDS[kind], (field) => field.isRequired));
  return [...requiredNames.map((name) => [name]), ...(ALTERNATIVE_FIELDS[kind] ?? [])]
    .filter((names) => !names.some((name) => columns.includes(name)))
    .map(([name]) => IMPORT_FIELDS[kind][name].label);
}

/** Returns `{ dateOrder, decimalMark }`. Each has a `value` once known, and an `example` if the file is ambiguous. */
function inferFormats(dataRows, { kind, business, answers }) {
  function listCells(...types) {
    const fieldNames = Object.keys(pickBy(IMPORT_FIELDS[kind], (field) => types.includes(field.type)));
    return fieldNames.flatMap((fieldName) => dataRows.flatMap((row) => row.cellsByField[fieldName] ?? []));
  }
  const formats = {
    dateOrder: inferDateOrder(listCells('birthday', 'expiry')),
    decimalMark: inferDecimalMark({
      quantityCells: listCells('quantity'),
      amountCells: listCells('amount'),
      currency: business.currency,
    }),
  };
  return mapValues(formats, (format, name) => ({ ...format, value: answers?.[name] ?? format.value }));
}

/**
 * Reads a `table` of cells as records of `kind`. `columns` overrides the field of each column, and `answers` settles
 * earlier `questions`. While a question has no `answer` or there are `missingLabels`, `rows` is empty.
 */
export function readTable(table, { kind, business, today, columns: chosenColumns, answers }) {
  const { index: headerIndex, score } = findHeader(kind, table);
  if (score === 0) throw new Refusal('import_file_empty');
  const headers = table[headerIndex].map((cell) => String(cell ?? '').trim());
  if (headers.length > MAX_COLUMN_COUNT) throw new Refusal('import_too_many_columns', { limit: MAX_COLUMN_COUNT });

  const toKnownField = (name) => (Object.hasOwn(IMPORT_FIELDS[kind], name) ? name : null);
  const columns = chosenColumns?.map(toKnownField) ?? matchColumns(kind, headers);
  const dataRows = listDataRows(table, { kind, headerIndex, columns });
  if (dataRows.length > MAX_ROW_COUNT_BY_KIND[kind]) {
    throw new Refusal('import_too_many_rows', { limit: MAX_ROW_COUNT_BY_KIND[kind] });
  }

  const formats = inferFormats(dataRows, { kind, business, answers });
  const questions = Object.entries(formats)
    .filter(([, format]) => format.example)
    .map(([name, { example, value = null }]) => ({ name, example, answer: value }));
  const result = {
    headers,
    columns,
    examples: listColumnExamples(dataRows, headers.length),
    missingLabels: listMissingLabels(kind, columns),
    questions,
    rows: [],
    problems: [],
  };
  if (questions.some((question) => !question.answer) || result.missingLabels.length > 0) return result;

  const options = {
    kind,
    business,
    today,
    columnCount: headers.length,
    ...mapValues(formats, (format) => format.value),
  };
  for (const dataRow of dataRows) {
    const { fields, problems } = parseRow(dataRow, options);
    if (fields) result.rows.push({ rowNumber: dataRow.rowNumber, fields });
    result.problems.push(...problems.map((problem) => ({ row: dataRow.rowNumber, ...problem })));
  }
  return result;
}
