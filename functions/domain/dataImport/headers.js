import { mapValues } from 'remeda';
import { normalizeSearchText } from '../text.js';
import { IMPORT_FIELDS } from './importFields.js';

/** The header may follow this many title and blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Drops case, diacritics, punctuation, spaces and a unit in brackets: "Price (USD)" equals "price". */
function normalizeHeader(header) {
  return normalizeSearchText(String(header ?? '')).replace(/\(.*?\)|\[.*?\]|[^a-z0-9]/g, '');
}

function createMatcher(alias) {
  const normalizedAlias = normalizeHeader(alias);
  return (header) => (alias.endsWith('*') ? header.startsWith(normalizedAlias) : header === normalizedAlias);
}

const MATCHERS = mapValues(IMPORT_FIELDS, (fields) =>
  mapValues(fields, ({ label, aliases }) => [label, ...aliases].map(createMatcher)),
);

/** A cell that only draws a line, such as "-----", counts as empty. */
export function isEmptyCell(cell) {
  return /^[\s\-=_*~`]*$/.test(cell ?? '');
}

export function countFilledCells(cells) {
  return cells.filter((cell) => !isEmptyCell(cell)).length;
}

/** Returns the field name for each header, or null. Several columns may share a field. */
export function matchColumns(kind, headerCells) {
  const matchersByField = Object.entries(MATCHERS[kind]);
  return headerCells.map(normalizeHeader).map((header) => {
    const [fieldName = null] =
      matchersByField.find(([, matchers]) => matchers.some((isMatch) => isMatch(header))) ?? [];
    return fieldName;
  });
}

/** Finds the row with the most known headers; among equals, the first of the widest. Returns `{ index, score }`. */
export function findHeader(kind, table) {
  const scores = table.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => {
    const matchCount = matchColumns(kind, cells).filter(Boolean).length;
    return matchCount * 1000 + countFilledCells(cells);
  });
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}
