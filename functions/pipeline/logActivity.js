/**
 * Adds a line to the owner's activity log. `summary` is user-facing text; it names no customer, because
 * the log outlives a customer's deletion. `source` is `{ kind, id }` of the record that the line opens.
 */
export function logActivity({ store, caller, now, today }, { action, summary, reason, source }) {
  store.create('activity', {
    action,
    summary,
    reason: reason ?? '',
    refKind: source?.kind ?? null,
    refId: source?.id ?? null,
    byStaffId: caller.id,
    at: now,
    day: today,
  });
}
