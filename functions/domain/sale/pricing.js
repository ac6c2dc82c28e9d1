import { fromKeys, sumBy } from 'remeda';
import { MAX_AMOUNT } from '../fieldSchemas.js';
import { applyPercent, extractPercent } from '../money/arithmetic.js';
import { Refusal } from '../refusal.js';
import { allocateVoucherDiscount } from './voucher.js';

const SUMMED_FIELDS = ['subtotal', 'manualDiscount', 'discount', 'tax', 'total', 'coursePaid'];

/** A course is taxed when sold, so its sessions are not. A prepaid card is not, because what it buys is. */
function getTaxRate(line, taxSettings) {
  if (!taxSettings || line.courseCardId || line.cardKind === 'prepaid') return 0;
  return line.kind === 'product' ? taxSettings.productRate : taxSettings.serviceRate;
}

function priceLine(line, voucherDiscount, taxSettings) {
  const discount = line.manualDiscount + voucherDiscount;
  const netAmount = line.subtotal - discount;
  const taxRate = getTaxRate(line, taxSettings);
  const tax = taxSettings?.isIncluded ? extractPercent(netAmount, taxRate) : applyPercent(netAmount, taxRate);
  const total = taxSettings?.isIncluded ? netAmount : netAmount + tax;
  return { ...line, discount, taxRate, tax, total, coursePaid: line.courseCardId ? total : 0 };
}

export function assertAmountsInRange(lines) {
  if (sumBy(lines, (line) => line.subtotal) > MAX_AMOUNT) throw new Refusal('sale_too_large');
  const overDiscountedLine = lines.find((line) => line.manualDiscount > line.subtotal);
  if (overDiscountedLine) {
    throw new Refusal('discount_exceeds_price', { field: 'discount', name: overDiscountedLine.name });
  }
}

/**
 * Applies the voucher and tax to resolved `lines`, and sums them. `total` includes the lines that a course
 * covers; `due` is what remains to pay.
 */
export function priceLines(lines, { voucher, business }) {
  assertAmountsInRange(lines);
  const voucherDiscounts = allocateVoucherDiscount(voucher, lines);
  const pricedLines = lines.map((line, index) => priceLine(line, voucherDiscounts[index], business.tax));
  const totals = fromKeys(SUMMED_FIELDS, (fieldName) => sumBy(pricedLines, (line) => line[fieldName]));
  return {
    ...totals,
    lines: pricedLines,
    voucherDiscount: totals.discount - totals.manualDiscount,
    due: totals.total - totals.coursePaid,
  };
}
