import { parseInput, Refusal } from '../refusal.js';
import { getDay } from '../time/zonedTime.js';
import { saveTimeEntrySchema } from './schemas.js';
import { createShift } from './shifts.js';

function areShiftsOverlapping(first, second) {
  return first.clockIn < (second.clockOut ?? Infinity) && second.clockIn < (first.clockOut ?? Infinity);
}

/** A revision keeps the times that an edit replaced; `before` is null when the edit added the shift. */
function addRevision(shift, { existing, reason, editorId, now }) {
  const before = existing && { clockIn: existing.clockIn, clockOut: existing.clockOut };
  const revision = { before, reason, byStaffId: editorId, at: now };
  return { ...shift, flags: [], editedBy: editorId, revisions: [...shift.revisions, revision] };
}

/** Returns the shift that the owner adds or corrects. Saving a shift clears its flags. */
export function planShiftEdit({ newId, existing, input, nearbyShifts, editorId, timezone, now }) {
  const { staffId, clockIn, clockOut = existing?.clockOut ?? null, reason } = input;
  if (existing?.isRemoved) throw new Refusal('shift_removed');
  if (existing && existing.staffId !== staffId) throw new Refusal('shift_staff_mismatch', { field: 'staffId' });
  if (getDay(clockIn, timezone) > getDay(now, timezone)) throw new Refusal('shift_in_future', { field: 'clockIn' });

  // An edit may omit clockOut, so the merged times are validated again.
  parseInput(saveTimeEntrySchema, { ...input, clockOut });

  const shift = { ...(existing ?? createShift({ id: newId, staffId })), clockIn, clockOut };
  const conflict = nearbyShifts.find((other) => other.id !== shift.id && areShiftsOverlapping(shift, other));
  if (conflict) throw new Refusal('shift_overlap', { clockIn: conflict.clockIn, clockOut: conflict.clockOut });
  return addRevision(shift, { existing, reason, editorId, now });
}

/** A removed shift stays stored, closed, so that the owner still sees it. */
export function planShiftRemoval({ existing, reason, editorId, now }) {
  if (existing.isRemoved) throw new Refusal('shift_removed');
  const shift = { ...existing, clockOut: existing.clockOut ?? existing.clockIn, isRemoved: true };
  return addRevision(shift, { existing, reason, editorId, now });
}
