import { emailSchema } from '../../fieldSchemas.js';
import { parsePhone } from '../../phone.js';
import { normalizeSearchText } from '../../text.js';

// Address books join several values with this. The first is the main one.
const VALUE_SEPARATOR = ':::';
// A spreadsheet's rounded form of a long number, from which the digits cannot be recovered.
const SCIENTIFIC_NOTATION = /\de\+?\d+$/i;

/** Returns a parser that maps each of the comma-separated words to its value. */
function createWordParser(valuesAndWords) {
  const valuesByWord = new Map(
    valuesAndWords.flatMap(([value, words]) => words.split(', ').map((word) => [word, value])),
  );
  return (cell) => valuesByWord.get(normalizeSearchText(String(cell)));
}

export const parseFlagCell = createWordParser([
  [true, 'yes, y, true, t, 1, x, on, subscribed, opted in, ja, wahr, oui, si, co'],
  [
    false,
    'no, n, false, f, 0, off, unsubscribed, not subscribed, opted out, unknown, bounced, nein, falsch, non, khong',
  ],
]);

export const parseGenderCell = createWordParser([
  ['female', 'female, f, woman, w, weiblich, nu'],
  ['male', 'male, m, man, mannlich, nam'],
  ['other', 'other, non-binary, nonbinary, divers, khac'],
  [null, 'unknown, not specified, prefer not to say'],
]);

export const parseProductKindCell = createWordParser([
  ['retail', 'retail, product'],
  ['consumable', 'consumable, professional, backbar'],
]);

export function parseTextCell(cell) {
  return parseNoteCell(cell).replace(/\s+/g, ' ');
}

export function parseNoteCell(cell) {
  const text = cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
  return text.normalize().replace(/\r\n?/g, '\n');
}

export function parsePhoneCell(cell, { business }) {
  const [text] = String(cell).split(VALUE_SEPARATOR);
  if (SCIENTIFIC_NOTATION.test(text)) return undefined;
  return parsePhone(text.replace(/\.0$/, ''), business.country) ?? undefined;
}

export function parseEmailCell(cell) {
  return emailSchema.safeParse(String(cell).split(VALUE_SEPARATOR)[0]).data;
}
