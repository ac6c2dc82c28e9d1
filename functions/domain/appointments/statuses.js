import { Refusal } from '../refusal.js';

/** The statuses that may follow each status. Drives both the buttons and the server. */
export const STATUS_TRANSITIONS = {
  requested: ['confirmed', 'cancelled'],
  confirmed: ['checked_in', 'cancelled', 'no_show'],
  checked_in: ['completed'],
  completed: [],
  cancelled: [],
  no_show: [],
};

export const APPOINTMENT_STATUSES = Object.keys(STATUS_TRANSITIONS);

/** The statuses of a visit that is still expected. */
export const UPCOMING_STATUSES = ['requested', 'confirmed'];

/** An appointment can be edited and moved until it reaches a final status. */
export function isEditable(appointment) {
  return STATUS_TRANSITIONS[appointment.status].length > 0;
}

export function canRecordConsumables(appointment) {
  return isEditable(appointment) || appointment.status === 'completed';
}

export function canUndoStatus(appointment) {
  return appointment.statusHistory.length > 0 && !appointment.invoiceId;
}

/** Returns the fields of `appointment` that a transition to `status` changes. */
export function planStatusChange({ appointment, status, staffId, now }) {
  if (!STATUS_TRANSITIONS[appointment.status].includes(status)) {
    throw new Refusal('invalid_status_transition', { status: appointment.status });
  }
  const transition = { from: appointment.status, to: status, at: now, byStaffId: staffId };
  return { status, statusHistory: [...appointment.statusHistory, transition] };
}

/** `expectedStatus` stops two desks that undo the same mis-tap from undoing two transitions. */
export function planStatusUndo({ appointment, expectedStatus }) {
  const { status, statusHistory, invoiceId } = appointment;
  if (expectedStatus && expectedStatus !== status) throw new Refusal('invalid_status_transition', { status });
  if (invoiceId) throw new Refusal('status_undo_invoiced');
  if (statusHistory.length === 0) throw new Refusal('no_status_to_undo');
  return { status: statusHistory.at(-1).from, statusHistory: statusHistory.slice(0, -1) };
}
