import { groupBy, partition, sum } from 'remeda';
import { allocateAmount, sumAmounts } from '../money/arithmetic.js';
import { Refusal } from '../refusal.js';
import { assertCardCovers } from './cardUse.js';
import { acceptsVoucherAndPrepaid } from './cartLines.js';

/** Returns one payment per method and card, and none of zero. */
function mergePayments(payments) {
  const groups = groupBy(payments, ({ method, customerCardId }) => `${method}/${customerCardId ?? ''}`);
  return Object.values(groups)
    .map((group) => {
      const [{ method, customerCardId }] = group;
      return { method, amount: sumAmounts(group), customerCardId: customerCardId ?? null };
    })
    .filter((payment) => payment.amount > 0);
}

function listPrepaidLimits(lines) {
  return lines.map((line) => (acceptsVoucherAndPrepaid(line) ? line.total : 0));
}

/** The most that prepaid balances may pay of the priced `lines`. */
export function getPrepaidLimit(lines) {
  return sum(listPrepaidLimits(lines));
}

function allocatePrepaidPayments(prepaidPayments, lines, facts) {
  for (const { customerCardId, amount } of prepaidPayments) {
    const card = facts.cards[customerCardId];
    if (card.kind !== 'prepaid') throw new Refusal('card_not_prepaid', { name: card.name });
    assertCardCovers(card, amount, facts);
  }
  const limit = getPrepaidLimit(lines);
  if (sumAmounts(prepaidPayments) > limit) throw new Refusal('prepaid_not_applicable', { limit });
  return allocateAmount(sumAmounts(prepaidPayments), listPrepaidLimits(lines));
}

/** Applies `tenderedPayments` to a priced sale. Its `payments` are the money kept, after change. */
export function applyPayments(pricedSale, tenderedPayments, facts) {
  const { lines, due, total } = pricedSale;
  const [cashPayments, exactPayments] = partition(mergePayments(tenderedPayments), ({ method }) => method === 'cash');
  const cashDue = due - sumAmounts(exactPayments);
  if (cashDue < 0) throw new Refusal('sale_overpaid', { due });

  const prepaidPayments = exactPayments.filter(({ method }) => method === 'prepaid');
  const prepaidShares = allocatePrepaidPayments(prepaidPayments, lines, facts);

  const cashKept = Math.min(sumAmounts(cashPayments), cashDue);
  const debt = cashDue - cashKept;
  if (debt > 0 && !facts.customerId) throw new Refusal('debt_needs_customer', { debt });

  const coursePayments = lines
    .filter((line) => line.courseCardId)
    .map((line) => ({ method: 'course', amount: line.coursePaid, customerCardId: line.courseCardId }));
  return {
    ...pricedSale,
    lines: lines.map((line, index) => ({ ...line, prepaidPaid: prepaidShares[index] })),
    payments: mergePayments([...coursePayments, ...exactPayments, { method: 'cash', amount: cashKept }]),
    change: sumAmounts(cashPayments) - cashKept,
    paid: total - debt,
    debt,
  };
}
