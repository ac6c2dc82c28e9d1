import { isDeepEqual, times, truncate } from 'remeda';
import { normalizeSearchText } from '../text.js';
import { cleanCell } from './cells/index.js';
import { parseTextCell } from './cells/textCells.js';
import { countFilledCells, isEmptyCell } from './headers.js';
import { IMPORT_FIELDS } from './importFields.js';

const EXAMPLE_SEARCH_ROW_COUNT = 100;
const MAX_EXAMPLE_LENGTH = 40;
const TOTAL_LABEL = /^((grand |sub ?)?totals?|sum|summe|gesamt|tong cong|tong)[\s:]*(\(?\d.*)?$/;

/** When several columns hold one field, the first filled one is used, except that notes are joined. */
function pickFieldCells(cells, { kind, columns }) {
  const cellsByField = {};
  columns.forEach((fieldName, index) => {
    const cell = fieldName && cleanCell(cells[index], IMPORT_FIELDS[kind][fieldName].type);
    if (cell === null) return;
    if (fieldName === 'notes' && cellsByField.notes) cellsByField.notes += `\n${cell}`;
    else cellsByField[fieldName] ??= cell;
  });
  return cellsByField;
}

function isTotalLabel(cell) {
  return TOTAL_LABEL.test(normalizeSearchText(String(cell ?? '')));
}

/** Contact details tell a customer called Tong, and a code a product called Total, from a total row. */
function isTotalRow({ cells, cellsByField: { name, phone, email, sku } }) {
  const firstCell = cells.find((cell) => !isEmptyCell(cell));
  const isIdentified = [phone, email, sku].some((cell) => cell && !isTotalLabel(cell));
  return !isIdentified && [firstCell, name].some(isTotalLabel);
}

/** The index of the first of the trailing one-cell rows that a blank or total row separates from the data. */
function findFooterIndex(table, headerIndex) {
  if (countFilledCells(table[headerIndex]) < 2) return table.length;
  const lastWideIndex = table.findLastIndex((cells) => countFilledCells(cells) > 1);
  const blankIndex = table.findIndex((cells, index) => index > lastWideIndex && countFilledCells(cells) === 0);
  return lastWideIndex === headerIndex || blankIndex === -1 ? table.length : blankIndex;
}

/**
 * Lists the rows below the header as `{ rowNumber, cells, cellsByField, isFooter }`, without blank rows, totals and
 * repeats of the header. `rowNumber` is the one that a spreadsheet shows.
 */
export function listDataRows(table, { kind, headerIndex, columns }) {
  const footerIndex = findFooterIndex(table, headerIndex);
  return table
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells,
      cellsByField: pickFieldCells(cells, { kind, columns }),
      isFooter: index >= footerIndex,
    }))
    .slice(headerIndex + 1)
    .filter(
      (row) => countFilledCells(row.cells) > 0 && !isDeepEqual(row.cells, table[headerIndex]) && !isTotalRow(row),
    );
}

/** The first filled cell of each column, as short text. A column with none has an empty string. */
export function listColumnExamples(dataRows, columnCount) {
  const firstRows = dataRows.slice(0, EXAMPLE_SEARCH_ROW_COUNT);
  return times(columnCount, (index) => {
    const example = firstRows.map((row) => row.cells[index]).find((cell) => !isEmptyCell(cell));
    return truncate(parseTextCell(example ?? ''), MAX_EXAMPLE_LENGTH);
  });
}
