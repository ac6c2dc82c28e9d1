import { pick, pickBy } from 'remeda';
import { mergeFields } from '../mergeFields.js';
import { Refusal } from '../refusal.js';

export const MAX_AMENDMENTS = 50;

/** The appointment statuses in which a visit has taken place and so can have a note. */
export const ATTENDED_STATUSES = ['checked_in', 'completed'];

const CONTENT_DEFAULTS = {
  findings: '',
  diagnosis: '',
  procedure: '',
  site: '',
  dose: '',
  product: '',
  lot: '',
  adverseEvents: '',
  aftercare: '',
  followUpDay: null,
};

// Findings, lot, adverse events and the follow-up describe one visit, so a copy of them would be a false record.
const REUSABLE_FIELDS = ['diagnosis', 'procedure', 'site', 'dose', 'product', 'aftercare'];

export function createDraft({ id, customerId, author, now, today }) {
  return {
    id,
    customerId,
    authorStaffId: author.id,
    appointmentId: null,
    services: [],
    at: now,
    day: today,
    content: CONTENT_DEFAULTS,
    status: 'draft',
    signature: null,
    amendments: [],
    updatedAt: null,
  };
}

export function attachToVisit(draft, appointment) {
  if (appointment.staffId !== draft.authorStaffId) throw new Refusal('not_visit_doctor');
  if (!ATTENDED_STATUSES.includes(appointment.status)) throw new Refusal('visit_not_started');
  return {
    ...draft,
    customerId: appointment.customerId,
    appointmentId: appointment.id,
    services: appointment.items.map((item) => pick(item, ['serviceId', 'name'])),
    at: appointment.start,
    day: appointment.day,
  };
}

/** Returns the fields of `previousNote` that can start a new note and that are still blank in `content`. */
export function getReusableContent(previousNote, content) {
  // An amendment is free text that may correct any field, such as the dose.
  if (previousNote.amendments.length > 0) return {};
  return pickBy(pick(previousNote.content, REUSABLE_FIELDS), (text, field) => text !== '' && !content[field]);
}

function assertAuthor(note, member) {
  if (note.authorStaffId !== member.id) throw new Refusal('not_note_author');
}

export function assertEditable(note, member) {
  assertAuthor(note, member);
  if (note.status === 'signed') throw new Refusal('note_already_signed');
}

export function planDraftUpdate({ note, content, author, now }) {
  assertEditable(note, author);
  const mergedContent = mergeFields({ defaults: CONTENT_DEFAULTS, existing: note.content, fields: content });
  return { ...note, content: mergedContent, updatedAt: now };
}

export function assertSignable({ day, content: { findings, diagnosis, procedure, followUpDay } }) {
  if (!findings && !diagnosis && !procedure) throw new Refusal('note_empty', { field: 'content.findings' });
  if (followUpDay && followUpDay <= day) {
    throw new Refusal('follow_up_not_after_visit', { field: 'content.followUpDay' });
  }
}

/** The signature copies the doctor's name and licence, so that a later profile edit changes no signed note. */
export function planSigning({ note, content, author, profile, now }) {
  const draft = planDraftUpdate({ note, content, author, now });
  assertSignable(draft);

  const signature = { name: author.name, licenceNumber: profile?.licence?.number ?? null, at: now };
  return { ...draft, status: 'signed', signature };
}

export function planAmendment({ note, text, author, now }) {
  assertAuthor(note, author);
  if (note.status !== 'signed') throw new Refusal('note_not_signed');
  if (note.amendments.length >= MAX_AMENDMENTS) throw new Refusal('amendment_limit_reached');
  return { ...note, amendments: [...note.amendments, { text, authorName: author.name, at: now }] };
}
