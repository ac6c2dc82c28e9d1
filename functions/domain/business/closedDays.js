import { unique } from 'remeda';
import { addDays } from '../time/days.js';

/** Returns one `{ fromDay, toDay }` for each run of consecutive `days`, earliest first. */
export function groupConsecutiveDays(days) {
  const ranges = [];
  for (const day of unique(days).sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.toDay, 1) === day) lastRange.toDay = day;
    else ranges.push({ fromDay: day, toDay: day });
  }
  return ranges;
}
