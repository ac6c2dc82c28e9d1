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

/** Returns the cell without padding or spreadsheet markers, or null when it holds no value. */
export function cleanCell(cell) {
  if (typeof cell !== 'string') return cell ?? null;
  const text = cell.trim().replace(TEXT_MARKER, '').replace(QUOTED_TEXT_FORMULA, '$1');
  return text === '' || PLACEHOLDER.test(text) ? null : text;
}
