import { difference, pick, prop, sortBy } from 'remeda';
import { isSaleDraft } from './saleDrafts.js';

export const MAX_REGISTER_ROWS = 3000;

const UNSIGNED_ROW_FIELDS = { content: null, amendments: [] };

/** Returns null for a draft, unless it stands for a sale that has no visit. */
function toNoteRow(note) {
  const row = pick(note, ['id', 'appointmentId', 'at', 'customerId', 'services', 'content', 'amendments']);
  if (note.status === 'signed') return row;
  return isSaleDraft(note) ? { ...row, ...UNSIGNED_ROW_FIELDS } : null;
}

function toVisitRow({ id, start, customerId, items }) {
  return { id, appointmentId: id, at: start, customerId, services: items, ...UNSIGNED_ROW_FIELDS };
}

/** Lists the ids of the `visits` that have no signed note among `notes`. */
export function listUndocumentedVisitIds(visits, notes) {
  const signedNotes = notes.filter((note) => note.status === 'signed');
  return difference(
    visits.map((visit) => visit.id),
    signedNotes.map((note) => note.appointmentId),
  );
}

/**
 * Returns `{ rows, nextCursor }`. The rows are oldest first: one per signed note, and one with null `content` per
 * clinical visit or sale that has none. `visits` and `notes` each hold up to `pageSize` + 1 records, newest first.
 */
export function buildRegisterPage({ visits, notes, undocumentedVisitIds, pageSize }) {
  const visitEntries = visits.map((visit) => ({
    ...pick(visit, ['day', 'id']),
    at: visit.start,
    row: undocumentedVisitIds.includes(visit.id) ? toVisitRow(visit) : null,
  }));
  const noteEntries = notes.map((note) => ({ ...pick(note, ['day', 'id', 'at']), row: toNoteRow(note) }));
  const entries = sortBy([...visitEntries, ...noteEntries], prop('day'), prop('at'), prop('id'));

  // The page ends where either list was cut off, because older rows of that list are still unread.
  const cutoffEntries = [visitEntries, noteEntries]
    .filter((list) => list.length > pageSize)
    .map((list) => list[pageSize - 1]);
  const oldestEntry = entries.findLast((entry) => cutoffEntries.includes(entry));
  const pageEntries = oldestEntry ? entries.slice(entries.indexOf(oldestEntry)) : entries;
  return {
    rows: pageEntries.flatMap((entry) => entry.row ?? []),
    nextCursor: oldestEntry ? [oldestEntry.day, oldestEntry.at, oldestEntry.id] : null,
  };
}
