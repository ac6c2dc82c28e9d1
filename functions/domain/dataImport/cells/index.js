import { parseBirthdayCell, parseExpiryCell } from './dateCells.js';
import { parseDurationCell } from './durationCells.js';
import { parseAmountCell, parsePercentCell, parseQuantityCell } from './numberCells.js';
import {
  parseEmailCell,
  parseFlagCell,
  parseGenderCell,
  parseNoteCell,
  parsePhoneCell,
  parseProductKindCell,
  parseTextCell,
} from './textCells.js';

// Spreadsheets put an apostrophe before text that would otherwise be read as a number or formula.
const TEXT_MARKER = /^'(?=[\d=+\-@(])/;
const QUOTED_TEXT_FORMULA = /^="(.*)"$/;
const PLACEHOLDER = /^([-–—]+|#?n\/a|null)$/i;
// Only this block is normalized, because NFKC would also turn "10²" into "102".
const FULL_WIDTH_FORMS = /[\uff00-\uffef]+/g;
const FREE_TEXT_TYPES = ['text', 'note'];

/** `parse(cell, options)` returns undefined for a bad cell; `description` completes "… is not" for the user. */
export const CELL_TYPES = {
  text: { parse: parseTextCell },
  note: { parse: parseNoteCell },
  phone: { parse: parsePhoneCell, description: 'a valid phone number' },
  email: { parse: parseEmailCell, description: 'a valid e-mail address' },
  flag: { parse: parseFlagCell, description: 'yes or no' },
  gender: { parse: parseGenderCell, description: 'female, male or other' },
  productKind: { parse: parseProductKindCell, description: 'retail or consumable' },
  birthday: { parse: parseBirthdayCell, description: 'a date of birth' },
  expiry: { parse: parseExpiryCell, description: 'a date' },
  amount: { parse: parseAmountCell, description: 'an amount in your currency' },
  quantity: { parse: parseQuantityCell, description: 'a quantity' },
  count: { parse: parseQuantityCell, description: 'a number' },
  percent: { parse: parsePercentCell, description: 'a percentage, such as 10' },
  duration: { parse: parseDurationCell, description: 'a duration, such as 45 min' },
};

/**
 * Returns the cell without padding or spreadsheet markers, or null when it holds no value. Unless its `type` is free
 * text, full-width digits and punctuation become ASCII.
 */
export function cleanCell(cell, type) {
  if (typeof cell !== 'string') return cell ?? null;
  const narrowText = FREE_TEXT_TYPES.includes(type)
    ? cell
    : cell.replace(FULL_WIDTH_FORMS, (run) => run.normalize('NFKC'));
  const text = narrowText.replaceAll('\0', '').trim().replace(TEXT_MARKER, '').replace(QUOTED_TEXT_FORMULA, '$1');
  return text === '' || PLACEHOLDER.test(text) ? null : text;
}
