import { sum, sumBy } from 'remeda';
import { allocateAmount, applyPercent } from '../money/arithmetic.js';
import { Refusal } from '../refusal.js';
import { acceptsVoucherAndPrepaid } from './cartLines.js';

export function getVoucherStatus(voucher, today) {
  if (!voucher.active) return 'inactive';
  if (voucher.startsAt && today < voucher.startsAt) return 'not_started';
  if (voucher.endsAt && today > voucher.endsAt) return 'expired';
  return voucher.maxUses !== null && voucher.used >= voucher.maxUses ? 'limit_reached' : 'active';
}

/** `voucher` is null when no voucher has the code that was entered. */
export function assertVoucherApplies(voucher, lines, today) {
  const field = 'voucherCode';
  if (!voucher) throw new Refusal('voucher_unknown', { field });

  const { startsAt, endsAt, minSpend } = voucher;
  const status = getVoucherStatus(voucher, today);
  if (status !== 'active') throw new Refusal(`voucher_${status}`, { field, startsAt, endsAt });
  if (sumBy(lines, (line) => line.subtotal) < minSpend) {
    throw new Refusal('voucher_below_min_spend', { field, minSpend });
  }
}

/** Returns each line's share of the discount. A voucher applies to what remains after a manual discount. */
export function allocateVoucherDiscount(voucher, lines) {
  if (!voucher) return lines.map(() => 0);

  const bases = lines.map((line) => (acceptsVoucherAndPrepaid(line) ? line.subtotal - line.manualDiscount : 0));
  if (voucher.type === 'percent') return bases.map((base) => applyPercent(base, voucher.value));
  return allocateAmount(Math.min(voucher.value, sum(bases)), bases);
}
