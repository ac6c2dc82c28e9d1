import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { daySchema } from '../../fieldSchemas.js';
import { addDays, fromLocalDate, toLocalDate } from '../../time/days.js';

const SPREADSHEET_EPOCH = '1899-12-30';
const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;
const NUMERIC_DATE = /^(\d{1,2}) (\d{1,2})( \d{2}| \d{4})?$/;
const TIME_SUFFIX = /[T ]\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const NO_EXPIRY = /^(never|none|no expiry|unlimited|không thời hạn|vô thời hạn)$/i;
const LEAP_DAY = '2000-02-29';

// Two-digit years come first, because `yyyy` would read "90" as the year 90.
const NAMED_MONTH_PATTERNS = ['d MMMM yy', 'MMMM d yy', 'd MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d'];
const YEAR_FIRST_PATTERNS = ['yyyy M d', 'yyyyMMdd'];
const DAY_AND_MONTH_PATTERNS = { dayFirst: 'd M', monthFirst: 'M d' };

/** Reduces a date to its day, month and year, separated by spaces. */
function normalizeDateText(cell) {
  const text = cell instanceof Date ? cell.toISOString() : String(cell).trim();
  return text
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/[\s./,'-]+/g, ' ')
    .trim();
}

function parseWithPatterns(text, patterns, referenceDay) {
  for (const pattern of patterns) {
    const date = parse(text, pattern, toLocalDate(referenceDay));
    if (isValid(date) && daySchema.safeParse(fromLocalDate(date)).success) return fromLocalDate(date);
  }
  return undefined;
}

/** A two-digit year is taken as the one closest to `referenceDay`. */
function parseDay(cell, dateOrder, referenceDay) {
  if (SERIAL_NUMBER.test(cell)) return addDays(SPREADSHEET_EPOCH, Math.floor(cell));
  const text = normalizeDateText(cell);
  if (!NUMERIC_DATE.test(text)) {
    return parseWithPatterns(text, [...YEAR_FIRST_PATTERNS, ...NAMED_MONTH_PATTERNS], referenceDay);
  }
  const dayAndMonth = DAY_AND_MONTH_PATTERNS[dateOrder];
  return parseWithPatterns(text, [`${dayAndMonth} yy`, `${dayAndMonth} yyyy`], referenceDay);
}

export function parseExpiryCell(cell, { dateOrder, today }) {
  return NO_EXPIRY.test(cell) ? null : parseDay(cell, dateOrder, today);
}

export function parseBirthdayCell(cell, { dateOrder, today }) {
  // Fifty years back, so that every two-digit year falls in the past.
  const day = parseDay(cell, dateOrder, `${today.slice(0, 4) - 50}-01-01`);
  if (day) return day <= today ? day : undefined;

  const text = normalizeDateText(cell);
  const patterns = String(cell).startsWith('--') ? ['M d'] : [DAY_AND_MONTH_PATTERNS[dateOrder], 'd MMMM', 'MMMM d'];
  const dayInLeapYear = parseWithPatterns(text, patterns, LEAP_DAY);
  return dayInLeapYear && `-${dayInLeapYear.slice(4)}`;
}

/**
 * Works out from all of a file's date cells whether the day or the month comes first. Returns `{ value }`,
 * or `{ example }` of a date that reads both ways when no other date settles it.
 */
export function inferDateOrder(cells) {
  const dates = cells.flatMap((cell) => {
    const match = !String(cell).startsWith('--') && NUMERIC_DATE.exec(normalizeDateText(cell));
    return match ? [{ cell, first: Number(match[1]), second: Number(match[2]) }] : [];
  });
  const hasDayFirst = dates.some(({ first, second }) => first > 12 && second <= 12);
  const hasMonthFirst = dates.some(({ first, second }) => second > 12 && first <= 12);
  const ambiguousDate = dates.find(({ first, second }) => first <= 12 && second <= 12 && first !== second);

  if (hasDayFirst === hasMonthFirst && ambiguousDate) return { example: ambiguousDate.cell };
  return { value: hasMonthFirst && !hasDayFirst ? 'monthFirst' : 'dayFirst' };
}
