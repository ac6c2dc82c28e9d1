import { sumBy } from 'remeda';

const PERCENT_SCALE = 1000;

export function assertInteger(value, name = 'amount') {
  if (!Number.isSafeInteger(value)) throw new TypeError(`${name} must be a safe integer, got ${value}`);
  return value;
}

/** Unlike unary minus, never returns -0, which Firestore would store as a double. */
export function negate(value) {
  return 0 - value;
}

/**
 * Returns amount × part ÷ whole, with halves rounded away from zero so that a reversal mirrors its original.
 * Uses BigInt because the product of two VND amounts exceeds 2^53.
 */
export function prorateAmount(amount, part, whole) {
  if (assertInteger(whole, 'whole') <= 0) throw new RangeError(`whole must be positive, got ${whole}`);
  const product = BigInt(assertInteger(amount)) * BigInt(assertInteger(part, 'part'));
  const divisor = BigInt(whole);
  const roundingOffset = product < 0n ? -divisor : divisor;
  return Number((2n * product + roundingOffset) / (2n * divisor));
}

/** `percent` may have three decimals, as some tax rates do. */
export function applyPercent(amount, percent) {
  return prorateAmount(amount, Math.round(percent * PERCENT_SCALE), 100 * PERCENT_SCALE);
}

/** Returns the part of `grossAmount` that a surcharge of `percent` accounts for. */
export function extractPercent(grossAmount, percent) {
  const scaledPercent = Math.round(percent * PERCENT_SCALE);
  return prorateAmount(grossAmount, scaledPercent, 100 * PERCENT_SCALE + scaledPercent);
}

/** Splits `amount` in proportion to `weights` by largest remainder. Ties go to the lowest index. */
export function allocateAmount(amount, weights) {
  if (assertInteger(amount) === 0) return weights.map(() => 0);
  if (amount < 0) return allocateAmount(-amount, weights).map(negate);

  const totalWeight = weights.reduce((total, weight) => total + BigInt(weight), 0n);
  if (totalWeight <= 0n) throw new RangeError(`weights must have a positive sum, got [${weights}]`);

  const shares = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return { index, floor: Number(product / totalWeight), remainder: product % totalWeight };
  });
  const unallocated = shares.reduce((rest, share) => rest - share.floor, amount);
  const roundedUpShares = [...shares]
    .sort((first, second) => Number(second.remainder - first.remainder) || first.index - second.index)
    .slice(0, unallocated);
  return shares.map((share) => share.floor + (roundedUpShares.includes(share) ? 1 : 0));
}

export function sumAmounts(records) {
  return sumBy(records, (record) => record.amount);
}
