import assert from 'node:assert';
import { partition, sumBy } from 'remeda';
import { scaleAmount } from './arithmetic.js';
import { sumPayments } from './invoices.js';

// One minor unit for the split between balance and money, and one for the split within either.
const ROUNDING_TOLERANCE = 2;

const getSource = (payment) => payment.customerCardId ?? payment.method;

function sumBySource(invoice, source) {
  return sumPayments(invoice, (payment) => getSource(payment) === source);
}

function assertProportional(invoice, returns, returnedTotal) {
  const netPaid = sumPayments(invoice, (payment) => payment.method !== 'course');
  for (const payment of returns) {
    const expected = scaleAmount(returnedTotal, sumBySource(invoice, getSource(payment)), netPaid);
    const isProportional = Math.abs(payment.amount - expected) <= ROUNDING_TOLERANCE;
    assert(isProportional, `Refund by method=${payment.method}: expected about ${expected}, got ${payment.amount}`);
  }
}

/**
 * The business rules leave the rounding of a refund's split open, so the model checks the credit note's split
 * against them instead of predicting it. `amount` and `returns` exclude the lines that a course paid.
 */
export function assertRefundSplit(invoice, { amount, debtCleared, returns, chosenMethod }) {
  const sumAmounts = (payments) => sumBy(payments, (payment) => payment.amount);
  const [balanceReturns, moneyReturns] = partition(returns, (payment) => payment.method === 'prepaid');
  const moneyPaid = sumPayments(invoice, (payment) => !payment.customerCardId);

  assert.equal(debtCleared + sumAmounts(returns), amount, `Refund split does not sum to amount=${amount}`);
  assert(debtCleared <= invoice.debt, `debtCleared=${debtCleared} exceeds debt=${invoice.debt}`);
  assert(sumAmounts(moneyReturns) <= moneyPaid, `Refund returns more money than moneyPaid=${moneyPaid}`);
  for (const { amount: returned, customerCardId } of balanceReturns) {
    assert(returned <= sumBySource(invoice, customerCardId), `Refund exceeds what card id=${customerCardId} paid`);
  }
  if (chosenMethod) moneyReturns.forEach((payment) => assert.equal(payment.method, chosenMethod));

  // A balance may not pay for prepaid value, which takes precedence over the order and proportions below.
  const sellsPrepaidValue = invoice.lines.some((line) => line.item.kind === 'prepaid');
  if (sellsPrepaidValue && invoice.payments.some((payment) => payment.method === 'prepaid')) return;

  assert.equal(debtCleared, Math.min(invoice.debt, amount), `Refund must clear debt=${invoice.debt} first`);
  const hasSwappedMethod =
    chosenMethod || invoice.payments.some((payment) => sumBySource(invoice, getSource(payment)) < 0);
  assertProportional(invoice, hasSwappedMethod ? balanceReturns : returns, sumAmounts(returns));
}
