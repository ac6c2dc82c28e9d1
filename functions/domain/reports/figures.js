import { sum } from 'remeda';
import { negate, prorateAmount } from '../money/arithmetic.js';

function sumValues(amountsByKey = {}) {
  return sum(Object.values(amountsByKey));
}

/** Derives a report's figures from one day's totals, or from the sum of a range's. */
export function computeFigures(totals) {
  const { revenue = 0, cardPaid = 0, tax = 0, discount = 0, tips = 0, debt = {}, visits = {} } = totals;
  const { invoiceCount = 0, newCustomerCount = 0, returningCustomerCount = 0 } = totals;
  const otherIncome = sumValues(totals.income);
  const expenses = sumValues(totals.expenses);
  const writtenOff = negate(debt.write_off ?? 0);
  return {
    revenue,
    cardPaid,
    tax,
    discount,
    tips,
    otherIncome,
    expenses,
    writtenOff,
    profit: revenue - tax + otherIncome - expenses - writtenOff,
    received: sumValues(totals.received),
    soldOnAccount: debt.sale ?? 0,
    debtCollected: negate(debt.collection ?? 0),
    invoiceCount,
    averageSale: invoiceCount > 0 ? prorateAmount(revenue, 1, invoiceCount) : 0,
    visitCount: visits.completed ?? 0,
    noShowCount: visits.no_show ?? 0,
    newCustomerCount,
    returningCustomerCount,
  };
}

/** The change in whole percent, or null when `previous` is zero and no percentage exists. */
export function getPercentChange(current, previous) {
  return previous === 0 ? null : prorateAmount(current - previous, 100, Math.abs(previous));
}
