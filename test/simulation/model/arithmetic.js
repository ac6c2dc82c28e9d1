import { sum } from 'remeda';

/** Returns amount × numerator ÷ denominator, with halves rounded away from zero. */
export function scaleAmount(amount, numerator, denominator) {
  const dividend = BigInt(Math.abs(amount)) * BigInt(Math.abs(numerator));
  const divisor = BigInt(Math.abs(denominator));
  const magnitude = dividend / divisor + (2n * (dividend % divisor) >= divisor ? 1n : 0n);
  return Number(amount * numerator * denominator < 0 ? -magnitude : magnitude);
}

export function toThousandths(decimal) {
  return Math.round(decimal * 1000);
}

export function takePercent(amount, percent) {
  return scaleAmount(amount, toThousandths(percent), 100_000);
}

/** Splits `amount` by largest remainder, with ties to the lowest index. */
export function splitAmount(amount, weights) {
  if (amount === 0) return weights.map(() => 0);
  const totalWeight = BigInt(sum(weights));
  const products = weights.map((weight) => BigInt(amount) * BigInt(weight));
  const shares = products.map((product) => Number(product / totalWeight));
  const remainders = products.map((product) => Number(product % totalWeight));
  while (sum(shares) < amount) {
    const index = remainders.indexOf(Math.max(...remainders));
    shares[index] += 1;
    remainders[index] = -1;
  }
  return shares;
}
