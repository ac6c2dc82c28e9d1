import { omit } from 'remeda';
import { ACCOUNTS, getSignedAmount } from '../posting/accounts.js';
import { reverseRecords } from '../posting/ledgers.js';
import { Refusal } from '../refusal.js';

/** Only entries made in the cash book have a `groupId`. The rest change through their source. */
export function isCorrectable(entry) {
  return Boolean(entry.groupId);
}

/** A reversal's id derives from its original's, so one read by id tells whether an entry was corrected. */
export function getReversalId(entryId) {
  return `${entryId}-reversal`;
}

export function assertCorrectable({ entry, reversal }) {
  if (!isCorrectable(entry)) throw new Refusal('entry_not_correctable');
  if (reversal) throw new Refusal('entry_already_corrected');
}

/** Returns one posting, dated the day it is made, that reverses `entries` and adds `replacementEntries`. */
export function planCorrection({ entries, replacementEntries, reason, now }) {
  const replacementId = replacementEntries[0]?.id ?? null;
  const reversals = reverseRecords({ cashEntries: entries }).cashEntries.map((reversal) => ({
    ...omit(reversal, ['groupId', 'replacesId']),
    id: getReversalId(reversal.reversesId),
    replacementId,
  }));
  // One millisecond later, so that a running balance never counts the wrong and the right entry together.
  const replacements = replacementEntries.map((entry) => ({ ...entry, at: now + 1, replacesId: entries[0].groupId }));
  return { event: 'correction', note: reason, cashEntries: [...reversals, ...replacements] };
}

/** What the fields of an entry or a transfer add to `account`. An amount that is still being typed counts as zero. */
function getBalanceChange(fields, account) {
  const amount = fields?.amount || 0;
  if (account === fields?.fromAccount) return -amount;
  if (account === fields?.toAccount) return amount - (fields.fee || 0);
  return account === fields?.account ? getSignedAmount({ type: fields.type, amount }) : 0;
}

/** Previews a correction as `{ account, amount }` for each balance that changes. `replacement` may be null. */
export function listBalanceChanges({ original, replacement }) {
  return ACCOUNTS.map((account) => ({
    account,
    amount: getBalanceChange(replacement, account) - getBalanceChange(original, account),
  })).filter((change) => change.amount !== 0);
}
