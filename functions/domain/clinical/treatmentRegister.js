import { sortBy } from 'remeda';
import { Refusal } from '../refusal.js';
import { isSaleDraft } from './saleDrafts.js';

export const MAX_REGISTER_ROWS = 3000;

const UNSIGNED_ROW_FIELDS = { content: null, amendments: [] };

function toNoteRow({ id, appointmentId, at, customerId, services, content, amendments }) {
  return { id, appointmentId, at, customerId, services, content, amendments };
}

function toVisitRow({ id, start, customerId, items }) {
  return { id, appointmentId: id, at: start, customerId, services: items, ...UNSIGNED_ROW_FIELDS };
}

/** One row per signed note, and one with null `content` per clinical visit or sale that has none, oldest first. */
export function buildRegisterRows({ visits, notes }) {
  const signedNotes = notes.filter((note) => note.status === 'signed');
  const documentedVisitIds = new Set(signedNotes.map((note) => note.appointmentId));
  const rows = [
    ...signedNotes.map(toNoteRow),
    ...visits.filter((visit) => !documentedVisitIds.has(visit.id)).map(toVisitRow),
    ...notes.filter(isSaleDraft).map((draft) => ({ ...toNoteRow(draft), ...UNSIGNED_ROW_FIELDS })),
  ];
  // `notes` includes drafts that make no row, so it can reach the query's limit before `rows` does.
  if (Math.max(rows.length, notes.length) > MAX_REGISTER_ROWS) throw new Refusal('register_too_large');
  return sortBy(rows, (row) => row.at);
}
