import Papa from 'papaparse';

// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// A cell that a spreadsheet would evaluate. A negative number is not one.
const FORMULA_CELL = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** `rows` is an array of arrays of cells, with the header first. */
export function formatCsv(rows) {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_CELL });
}
