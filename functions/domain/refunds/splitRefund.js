import { sum, sumBy } from 'remeda';
import { groupByFields } from '../invoices/ledgerRecords.js';
import { listPrepaidWeights } from '../invoices/prepaidShares.js';
import { allocateAmount, prorateAmount, sumAmounts } from '../money/arithmetic.js';
import { isMoneyMethod } from '../posting/accounts.js';
import { acceptsVoucherAndPrepaid } from '../sale/cartLines.js';

/** Spreads `amount` over the distinct methods and cards of `payments`, in proportion to their net amounts. */
function allocateToPayments(amount, payments) {
  const groups = groupByFields(payments, ['method', 'customerCardId']);
  const shares = allocateAmount(
    amount,
    groups.map((group) => Math.max(0, sumAmounts(group))),
  );
  return groups.map(([{ method, customerCardId }], index) => ({
    method,
    customerCardId,
    amount: shares[index],
  }));
}

/**
 * Splits the refund of lines that no course paid into the debt that it clears and the payments that it returns.
 * `payments` are the invoice's sale, collection and refund payments; `debt` includes a reversed write-off.
 */
export function splitRefund({ invoice, refundLines, payments, debt, method }) {
  const moneyPayments = payments.filter((payment) => isMoneyMethod(payment.method));
  const prepaidPayments = payments.filter((payment) => payment.method === 'prepaid');
  const netPrepaid = sumAmounts(prepaidPayments);
  const total = sumBy(refundLines, (refundLine) => refundLine.total);
  const eligibleRefund = sumBy(refundLines, (refundLine) =>
    acceptsVoucherAndPrepaid(refundLine.line) ? refundLine.total : 0,
  );
  const eligibleValue = sum(listPrepaidWeights(invoice.lines));

  // Balance that the remaining lines cannot absorb must return to its card, or it would end up paying for a card.
  const minPrepaid = Math.max(0, netPrepaid - (eligibleValue - eligibleRefund));
  const debtCleared = Math.min(debt, total - minPrepaid);
  const returned = total - debtCleared;
  const eligiblePaid = Math.min(eligibleValue, netPrepaid + sumAmounts(moneyPayments));
  const prepaidShare = netPrepaid > 0 ? prorateAmount(Math.min(eligibleRefund, returned), netPrepaid, eligiblePaid) : 0;
  const prepaidAmount = Math.max(minPrepaid, prepaidShare);
  const moneyAmount = returned - prepaidAmount;

  const moneyReturns = method
    ? [{ method, customerCardId: null, amount: moneyAmount }]
    : allocateToPayments(moneyAmount, moneyPayments);
  const returns = [...allocateToPayments(prepaidAmount, prepaidPayments), ...moneyReturns];
  return { debtCleared, netPrepaid, prepaidAmount, returns: returns.filter((payment) => payment.amount > 0) };
}
