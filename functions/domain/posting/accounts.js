import { negate } from '../money/arithmetic.js';

export const ACCOUNT_BY_METHOD = { cash: 'drawer', card: 'terminal', transfer: 'bank' };
export const ACCOUNTS = ['drawer', 'bank', 'terminal'];

/** The methods that move money. `prepaid` and `course` only spend what a card holds. */
export const MONEY_METHODS = Object.keys(ACCOUNT_BY_METHOD);

export function isMoneyMethod(method) {
  return MONEY_METHODS.includes(method);
}

/** A cash entry stores a positive `amount`, with the direction in `type`. */
export function getSignedAmount(cashEntry) {
  return cashEntry.type === 'revenue' ? cashEntry.amount : negate(cashEntry.amount);
}

export function toTypeAndAmount(signedAmount) {
  return { type: signedAmount < 0 ? 'expense' : 'revenue', amount: Math.abs(signedAmount) };
}
