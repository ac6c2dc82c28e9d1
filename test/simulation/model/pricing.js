import { mapToObj, sum, sumBy, unique } from 'remeda';
import { scaleAmount, splitAmount, takePercent, toThousandths } from './arithmetic.js';
import { findVoucher } from './catalog.js';

const TABLE_BY_KIND = { service: 'services', product: 'products', card: 'cardTemplates' };

function resolveLine(state, line) {
  const item = state[TABLE_BY_KIND[line.kind]][line.refId];
  const bookedPrice = state.appointments[line.appointmentId]?.pricesByServiceId[line.refId];
  const subtotal = scaleAmount(line.unitPrice ?? bookedPrice ?? item.price, toThousandths(line.qty), 1000);
  // Vouchers, tax and prepaid balance all exclude course sessions and the purchase of prepaid value.
  const isExempt = Boolean(line.courseCardId) || item.kind === 'prepaid';
  return { ...line, item, subtotal, isExempt, discount: line.discount ?? 0 };
}

function listVoucherDiscounts(voucher, lines) {
  const bases = lines.map((line) => (line.isExempt ? 0 : line.subtotal - line.discount));
  if (voucher?.type === 'amount') return splitAmount(Math.min(voucher.value, sum(bases)), bases);
  return bases.map((base) => takePercent(base, voucher?.value ?? 0));
}

function addTax(line, taxSettings) {
  const net = line.subtotal - line.discount;
  if (!taxSettings || line.isExempt) return { ...line, net, tax: 0, total: net };
  const rate = toThousandths(line.kind === 'product' ? taxSettings.productRate : taxSettings.serviceRate);
  const tax = scaleAmount(net, rate, 100_000 + (taxSettings.isIncluded ? rate : 0));
  return { ...line, net, tax, total: taxSettings.isIncluded ? net : net + tax };
}

/** `due` excludes the lines that courses pay. `prepaidLimit` is the most that prepaid balances may pay. */
export function priceCart(state, cart) {
  const voucher = findVoucher(state, cart.voucherCode);
  const resolvedLines = cart.lines.map((line) => resolveLine(state, line));
  const voucherDiscounts = listVoucherDiscounts(voucher, resolvedLines);
  const lines = resolvedLines.map((line, index) =>
    addTax({ ...line, discount: line.discount + voucherDiscounts[index] }, state.settings.tax),
  );
  return {
    lines,
    usedVoucher: sum(voucherDiscounts) > 0 ? voucher : null,
    subtotal: sumBy(lines, (line) => line.subtotal),
    total: sumBy(lines, (line) => line.total),
    due: sumBy(lines, (line) => (line.courseCardId ? 0 : line.total)),
    prepaidLimit: sumBy(lines, (line) => (line.isExempt ? 0 : line.total)),
  };
}

export function computeCommission(state, { kind, item, qty, performerId, commissionBase }) {
  if (!performerId) return 0;
  const ownRate = state.staff[performerId].commissionRates[kind];
  if (typeof ownRate === 'number') return takePercent(commissionBase, ownRate);
  if (kind !== 'service') return 0;
  return item.commissionType === 'fixed'
    ? item.commissionValue * qty
    : takePercent(commissionBase, item.commissionValue);
}

/** Returns `{ staffId: amount }`: the performers by line value or, if the invoice has none, the sellers. */
export function splitTip({ tip, lines, cashierId }) {
  const performedLines = lines.filter((line) => line.kind === 'service' && line.performerId);
  const tippedLines = performedLines.length > 0 ? performedLines : lines;
  const staffIds = unique(tippedLines.map((line) => line.performerId ?? cashierId));
  const values = staffIds.map((staffId) =>
    sumBy(tippedLines, (line) => ((line.performerId ?? cashierId) === staffId ? line.subtotal : 0)),
  );
  const shares = splitAmount(tip, sum(values) > 0 ? values : values.map(() => 1));
  return mapToObj(staffIds, (staffId, index) => [staffId, shares[index]]);
}
