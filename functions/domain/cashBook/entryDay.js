import { Refusal } from '../refusal.js';
import { addDays } from '../time/days.js';

/** Id of the document in `totals` that describes the latest count of the drawer. */
export const LAST_CLOSING_ID = 'lastClosing';

/**
 * The earliest day that accepts an entry, or undefined before the first closing. A count covers every day
 * up to its own. Today stays open, because an entry made after closing joins the next count.
 */
export function getFirstOpenDay(lastClosing, today) {
  if (!lastClosing) return undefined;
  return lastClosing.day < today ? addDays(lastClosing.day, 1) : today;
}

/** Returns the day to post to: `day` if given, else `today`. */
export function resolveEntryDay({ day, lastClosing, today }) {
  if (!day) return today;
  if (day > today) throw new Refusal('day_in_future', { field: 'day' });
  if (lastClosing && day < getFirstOpenDay(lastClosing, today)) {
    throw new Refusal('day_closed', { field: 'day', closedDay: lastClosing.day });
  }
  return day;
}
