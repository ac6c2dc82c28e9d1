import { groupBy, sortBy, sumBy } from 'remeda';
import { getSignedAmount, toTypeAndAmount } from '../posting/accounts.js';
import { Refusal } from '../refusal.js';
import { SYSTEM_CATEGORIES } from './categories.js';
import { buildTransferEntries, groupEntries } from './entries.js';
import { getAccountBalance } from './statement.js';

const EARLIER_DAYS_LABEL = 'Earlier days since the last count';

export function buildDrawerEntriesQuery(day) {
  return {
    collection: 'cashEntries',
    where: [
      ['account', '==', 'drawer'],
      ['day', '==', day],
    ],
  };
}

function sumByCategory(entries) {
  const groups = Object.entries(groupBy(entries, (entry) => entry.category));
  const movements = groups.map(([label, group]) => ({ label, amount: sumBy(group, getSignedAmount) }));
  return sortBy(movements, [(movement) => movement.amount, 'desc']);
}

/**
 * Explains the drawer's balance as `opening` + `movements` = `expected`, starting from the last count.
 * Only today's drawer entries are itemised, so the cost does not grow with the days left uncounted.
 */
export function summarizeDrawer({ balances, lastClosing, todayEntries }) {
  const expected = getAccountBalance(balances, 'drawer');
  const uncountedEntries = todayEntries.filter((entry) => !lastClosing || entry.at > lastClosing.at);
  const balanceBefore = expected - sumBy(uncountedEntries, getSignedAmount);
  const opening = lastClosing?.leftInDrawer ?? balanceBefore;
  const movements = [
    { label: EARLIER_DAYS_LABEL, amount: balanceBefore - opening },
    ...sumByCategory(uncountedEntries),
  ];
  return { opening, movements: movements.filter((movement) => movement.amount !== 0), expected };
}

function buildDifferenceEntries(id, difference) {
  if (difference === 0) return [];
  const classification =
    difference < 0
      ? { category: SYSTEM_CATEGORIES.shortage, countsAs: 'expense' }
      : { category: SYSTEM_CATEGORIES.surplus, countsAs: 'income' };
  return groupEntries(id, [
    { ...toTypeAndAmount(difference), ...classification, account: 'drawer', counterparty: null },
  ]);
}

export function computeCount(input, expected) {
  const { counted } = input;
  const banked = input.banked ?? 0;
  return { counted, difference: counted - expected, banked, leftInDrawer: counted - banked };
}

/** `drawer` is the result of `summarizeDrawer`. Refuses when it differs from what the cashier was shown. */
export function planClosing({ id, input, drawer, todayTotals, staffId, now, today }) {
  if ((input.expected ?? drawer.expected) !== drawer.expected) throw new Refusal('expected_cash_changed');

  const count = computeCount(input, drawer.expected);
  const note = input.note ?? '';
  const takings = todayTotals?.received ?? {};
  const deposit = { fromAccount: 'drawer', toAccount: 'bank', amount: count.banked };
  return {
    closing: { id, ...drawer, ...count, takings, note, day: today, at: now, byStaffId: staffId },
    posting: {
      event: 'closing',
      source: { kind: 'dayClosing', id },
      note,
      cashEntries: [
        ...buildDifferenceEntries(`${id}-count`, count.difference),
        ...buildTransferEntries({ id: `${id}-deposit`, fields: deposit, day: today }),
      ],
    },
  };
}
