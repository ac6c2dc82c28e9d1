import { parseDecimal } from '../../decimalText.js';
import { getCurrencySymbol, parseAmount } from '../../money/amountText.js';
import { negate } from '../../money/arithmetic.js';
import { getCurrencyDecimals } from '../../money/currency.js';
import { fromThousandths, QUANTITY_DECIMALS } from '../../quantity.js';

// A sign or bracket, the digits, and whatever stands before and after them.
const DECORATED_NUMBER = /^([^\d.,]*)([\d.,](?:[\d.,\s'’]*\d)?)([^\d]*)$/;
const NEGATIVE_MARKS = /[-−()]/g;
const SURPLUS_ZEROS = /([.,]\d{2})0{2,}$|[.,]0{1,2}$/;
const THOUSAND_OR_FRACTION = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const LOCAL_SYMBOLS = { VND: ['đ', 'vnđ', 'd'] };
const EXPONENT_NOTATION = /^[-+]?\d([.,]\d+)?e[-+]?\d+$/i;
// From this size on, a spreadsheet switches to exponent notation by itself, and drops digits.
const MIN_ROUNDED_MAGNITUDE = 1e11;

/** Returns the value of a workbook's own number or of text such as "1.25E+03", and undefined for any other cell. */
function getNumericValue(cell) {
  if (typeof cell === 'number') return cell;
  if (!EXPONENT_NOTATION.test(cell)) return undefined;
  const value = Number(cell.replace(',', '.'));
  return Math.abs(value) < MIN_ROUNDED_MAGNITUDE ? value : undefined;
}

/** Returns `{ digits, unit, isNegative }`, or null when `cell` holds no single number. */
function splitNumberCell(cell) {
  const match = DECORATED_NUMBER.exec(cell);
  if (!match) return null;
  const decoration = match[1] + match[3];
  const unit = decoration.replace(NEGATIVE_MARKS, '');
  return { digits: match[2], unit: unit.replace('+', '').trim().toLowerCase(), isNegative: unit !== decoration };
}

function applySign(value, isNegative) {
  if (Number.isNaN(value)) return undefined;
  return isNegative ? negate(value) : value;
}

/** Returns `value` × 10^`decimals` as an integer, ignoring floating-point noise. */
function scaleNumericValue(value, decimals) {
  return Math.round(Number((value * 10 ** decimals).toPrecision(15)));
}

function isOwnCurrency(unit, business) {
  const symbol = getCurrencySymbol(business).toLowerCase();
  const code = business.currency.toLowerCase();
  return [symbol, symbol.at(-1), code, code.slice(0, 2) + symbol, ...(LOCAL_SYMBOLS[business.currency] ?? [])].includes(
    unit,
  );
}

export function parseAmountCell(cell, { business }) {
  const value = getNumericValue(cell);
  if (value !== undefined) return scaleNumericValue(value, getCurrencyDecimals(business.currency));
  const number = splitNumberCell(cell);
  if (!number || (number.unit && !isOwnCurrency(number.unit, business))) return undefined;

  const amount = parseAmount(number.digits, business.currency);
  const parseWithoutSurplusZeros = () => parseAmount(number.digits.replace(SURPLUS_ZEROS, '$1'), business.currency);
  return applySign(Number.isNaN(amount) ? parseWithoutSurplusZeros() : amount, number.isNegative);
}

export function parseQuantityCell(cell, { decimalMark }) {
  const value = getNumericValue(cell);
  if (value !== undefined) return fromThousandths(scaleNumericValue(value, QUANTITY_DECIMALS));
  const number = splitNumberCell(cell);
  if (!number || number.unit) return undefined;
  const isGrouped = THOUSAND_OR_FRACTION.test(number.digits) && !number.digits.includes(decimalMark);
  return applySign(parseDecimal(number.digits, isGrouped ? 0 : QUANTITY_DECIMALS), number.isNegative);
}

export function parsePercentCell(cell) {
  const value = getNumericValue(cell);
  const percent = parseDecimal(String(value ?? cell).replace('%', ''), QUANTITY_DECIMALS);
  // A workbook stores 10% as 0.1, which cannot be told from a rate of 0.1%.
  const isAmbiguous = value > 0 && value < 1;
  return Number.isNaN(percent) || isAmbiguous ? undefined : percent;
}

/**
 * Works out whether a quantity such as "1,250" is a thousand or a fraction, from the file's other numbers.
 * Returns `{ value }`, the decimal mark, or `{ example }` when nothing settles it.
 */
export function inferDecimalMark({ quantityCells, amountCells, currency }) {
  const example = quantityCells.find((cell) => typeof cell === 'string' && THOUSAND_OR_FRACTION.test(cell));
  if (!example) return { value: '.' };

  const listMarks = (cells, pattern) =>
    cells.flatMap((cell) => (typeof cell === 'string' && pattern.exec(cell)?.[1]) || []);
  const groupMarks = getCurrencyDecimals(currency) < 3 ? listMarks(amountCells, /\d([.,])\d{3}(?!\d)/) : [];
  const decimalMarks = new Set([
    ...listMarks([...quantityCells, ...amountCells], /([.,])\d{1,2}\D*$/),
    ...groupMarks.map((mark) => (mark === '.' ? ',' : '.')),
  ]);
  return decimalMarks.size === 1 ? { value: [...decimalMarks][0] } : { example };
}
