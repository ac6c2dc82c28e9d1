import { mergeFields } from '../mergeFields.js';
import { Refusal } from '../refusal.js';
import { addDays, addMonths, getMonth, getMonthRange } from '../time/days.js';

const RECURRING_DEFAULTS = { counterparty: null, note: '' };

export function isDue(recurringEntry, today) {
  return recurringEntry.dueDay <= today;
}

export function planRecurringEntry({ existing, fields }) {
  // An entry for the 31st is due on 28 February; an edit that leaves that date alone keeps the 31st.
  const dayOfMonth = existing?.dueDay === fields.dueDay ? existing.dayOfMonth : Number(fields.dueDay.slice(-2));
  return { ...mergeFields({ defaults: RECURRING_DEFAULTS, existing, fields }), dayOfMonth };
}

/** Returns the due day that follows `dueDay`, which must be the entry's current occurrence. */
export function getNextDueDay(recurringEntry, dueDay) {
  if (recurringEntry.dueDay !== dueDay) throw new Refusal('occurrence_already_handled');
  const { fromDay, toDay: lastDay } = getMonthRange(addMonths(getMonth(dueDay), 1));
  const nextDay = addDays(fromDay, recurringEntry.dayOfMonth - 1);
  return nextDay < lastDay ? nextDay : lastDay;
}
