import { sortBy } from 'remeda';
import { Refusal } from '../refusal.js';

export const MAX_REGISTER_ROWS = 3000;

function toNoteRow({ id, at, customerId, services, content, amendments }) {
  return { id, at, customerId, services, content, amendments };
}

function toVisitRow({ id, start, customerId, items }) {
  return { id, at: start, customerId, services: items, content: null, amendments: [] };
}

/** One row per signed note, and one with null `content` per clinical visit that has none, oldest first. */
export function buildRegisterRows({ visits, signedNotes }) {
  const documentedVisitIds = new Set(signedNotes.map((note) => note.appointmentId));
  const undocumentedVisits = visits.filter((visit) => !documentedVisitIds.has(visit.id));
  const rows = [...signedNotes.map(toNoteRow), ...undocumentedVisits.map(toVisitRow)];
  if (rows.length > MAX_REGISTER_ROWS) throw new Refusal('register_too_large');
  return sortBy(rows, (row) => row.at);
}
