import { unique } from 'remeda';

// A product's `lowStockAt` is a quantity.
const INSTANT_FIELD = /^(at|start|end|cleanupEnd|clockIn|clockOut|(?!lowStockAt).+At)$/;

function formatCell(fieldName, value) {
  if (typeof value === 'number' && INSTANT_FIELD.test(fieldName)) return new Date(value).toISOString();
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** A header row and one row per record, with every stored field. Nested values are JSON; instants are ISO 8601. */
export function buildRecordTable(records) {
  const fieldNames = unique(['id', ...unique(records.flatMap(Object.keys)).sort()]);
  return [
    fieldNames,
    ...records.map((record) => fieldNames.map((fieldName) => formatCell(fieldName, record[fieldName]))),
  ];
}
