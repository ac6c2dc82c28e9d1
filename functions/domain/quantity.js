import { prorateAmount } from './money/arithmetic.js';

// Quantities are stored as decimals but computed as integer thousandths, so that sums are exact.
export const QUANTITY_DECIMALS = 3;
const QUANTITY_SCALE = 10 ** QUANTITY_DECIMALS;

export function toThousandths(quantity) {
  return Math.round(quantity * QUANTITY_SCALE);
}

export function fromThousandths(thousandths) {
  return thousandths / QUANTITY_SCALE;
}

export function sumQuantities(quantities) {
  return fromThousandths(quantities.reduce((total, quantity) => total + toThousandths(quantity), 0));
}

export function multiplyQuantities(first, second) {
  return fromThousandths(multiplyByQuantity(toThousandths(first), second));
}

/** Returns `amount` × `quantity` in whole minor units, rounded half-up. */
export function multiplyByQuantity(amount, quantity) {
  return prorateAmount(amount, toThousandths(quantity), QUANTITY_SCALE);
}

/** Returns the share of `amount` that `partQuantity` is of `wholeQuantity`. */
export function prorateByQuantity(amount, partQuantity, wholeQuantity) {
  return prorateAmount(amount, toThousandths(partQuantity), toThousandths(wholeQuantity));
}

/** Groups thousands with a no-break space, because "1,250" would also read as a quantity with three decimals. */
export function formatQuantity(quantity, unit) {
  const text = String(quantity)
    .replace('-', '−')
    .replace(/\B(?=(\d{3})+\b)/g, '\u00a0');
  return unit ? `${text} ${unit}` : text;
}
