import { ACCOUNTS, toTypeAndAmount } from '../posting/accounts.js';
import { classifyEntry, SYSTEM_CATEGORIES } from './categories.js';

/** Id of the document in `totals` that holds each account's opening balance. */
export const OPENING_BALANCES_ID = 'openingBalances';

/**
 * Marks `entries` as one unit that a correction reverses together. The first entry's id is `groupId`;
 * the suffixes keep entries with the same instant in order.
 */
export function groupEntries(groupId, entries) {
  return entries.map((entry, index) => ({ ...entry, id: index === 0 ? groupId : `${groupId}-${index}`, groupId }));
}

export function buildManualEntries({ id, fields, categories, day }) {
  const { type, amount, account, counterparty = null, note } = fields;
  return groupEntries(id, [
    { type, amount, account, ...classifyEntry(fields, categories), counterparty, note: note ?? '', day },
  ]);
}

/** `amount` leaves the source account; the fee is an expense, and the rest arrives. */
export function buildTransferEntries({ id, fields, day }) {
  const { fromAccount, toAccount, amount, fee, note } = fields;
  const transfer = { fromAccount, toAccount, amount, fee: fee ?? 0 };
  const sharedFields = { transfer, counterparty: null, note: note ?? '', day };
  const leg = { amount: amount - transfer.fee, category: SYSTEM_CATEGORIES.transfer, countsAs: 'neither' };
  const feeFields = { amount: transfer.fee, category: SYSTEM_CATEGORIES.fee, countsAs: 'expense' };
  const entries = [
    { ...sharedFields, ...leg, type: 'expense', account: fromAccount },
    { ...sharedFields, ...feeFields, type: 'expense', account: fromAccount },
    { ...sharedFields, ...leg, type: 'revenue', account: toAccount },
  ];
  return groupEntries(
    id,
    entries.filter((entry) => entry.amount > 0),
  );
}

/** Posts only the difference from the `recorded` balances, because entries are never edited. */
export function planOpeningBalances({ input, recorded, day }) {
  const balances = {};
  const cashEntries = [];
  for (const account of ACCOUNTS) {
    const recordedAmount = recorded?.[account] ?? 0;
    balances[account] = input[account] ?? recordedAmount;
    if (balances[account] === recordedAmount) continue;
    cashEntries.push({
      ...toTypeAndAmount(balances[account] - recordedAmount),
      account,
      category: SYSTEM_CATEGORIES.opening,
      countsAs: 'neither',
      counterparty: null,
      day,
    });
  }
  return { balances, posting: { event: 'opening', cashEntries } };
}
