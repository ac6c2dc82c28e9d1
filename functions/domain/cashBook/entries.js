import { classifyEntry } from './categories.js';

/**
 * Marks `entries` as one unit that a correction reverses together. The first entry's id is `groupId`;
 * the suffixes keep entries with the same instant in order.
 */
export function groupEntries(groupId, entries) {
  return entries.map((entry, index) => ({ ...entry, id: index === 0 ? groupId : `${groupId}-${index}`, groupId }));
}

export function buildManualEntries({ id, fields, categories, day }) {
  const { type, amount, account, counterparty = null, note } = fields;
  return groupEntries(id, [
    { type, amount, account, ...classifyEntry(fields, categories), counterparty, note: note ?? '', day },
  ]);
}
