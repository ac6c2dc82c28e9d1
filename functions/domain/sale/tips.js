import { sumBy, unique } from 'remeda';
import { allocateAmount } from '../money/arithmetic.js';

/** Splits `amount` among the services' performers by line value; with none, among the sellers or to the cashier. */
export function splitTip(amount, lines, cashierId) {
  const performedServices = lines.filter((line) => line.kind === 'service' && line.performerId);
  const tippedLines = performedServices.length > 0 ? performedServices : lines;
  const getStaffId = (line) => line.performerId ?? cashierId;

  const staffIds = unique(tippedLines.map(getStaffId));
  const values = staffIds.map((id) => sumBy(tippedLines, (line) => (getStaffId(line) === id ? line.subtotal : 0)));
  const weights = values.some((value) => value > 0) ? values : values.map(() => 1);
  return allocateAmount(amount, weights).map((share, index) => ({ staffId: staffIds[index], amount: share }));
}

/** Returns the invoice's tip fields. A tip is outside the total, revenue and commission. */
export function planTip(tip, lines, cashierId) {
  if (!tip?.amount) return { tip: 0, tipPayments: [], tipShares: [] };

  const { amount, method, shares } = tip;
  return {
    tip: amount,
    tipPayments: [{ method, amount }],
    tipShares: (shares ?? splitTip(amount, lines, cashierId)).filter((share) => share.amount > 0),
  };
}
