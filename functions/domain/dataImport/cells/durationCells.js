import { normalizeSearchText } from '../../text.js';
import { MINUTE_MS } from '../../time/durations.js';

const CLOCK_DURATION = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const WORDED_DURATION =
  /^(?:pt)?(?:(\d+(?:[.,]\d+)?)\s*(?:h|hrs?|hours?|std|gio)[\s.,]*)?(?:(\d+)(?:[.,]0+)?\s*(?:m|mins?|minutes?|minuten|phut|p|')?\.?)?$/;

/** Returns minutes for "90", "45 min", "1h 30m", "1.5 hours" or "1:30". */
export function parseDurationCell(cell) {
  if (cell instanceof Date) {
    const time = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
    return time.getUTCHours() * 60 + time.getUTCMinutes();
  }
  const text = normalizeSearchText(String(cell));
  const match = CLOCK_DURATION.exec(text) ?? WORDED_DURATION.exec(text);
  if (!match) return undefined;
  const [, hours = '0', minutes = '0'] = match;
  return Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
}
