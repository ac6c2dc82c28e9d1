// Each function compares a stored balance with the sums of its ledger. A balance that nothing has moved is absent.
import { prorateAmount } from '../money/arithmetic.js';
import { getInitialUnits, getRemainingUnits } from '../posting/cardBalance.js';
import { fromThousandths, toThousandths } from '../quantity.js';
import { compareAmounts, compareCounts } from './mismatches.js';

export function listCustomerMismatches(account, rebuiltAccount) {
  return ['debt', 'totalSpent'].flatMap((fieldName) =>
    compareAmounts(fieldName, { stored: account?.[fieldName] ?? 0, expected: rebuiltAccount?.[fieldName] ?? 0 }),
  );
}

export function listEarningMismatches(totals, rebuiltTotals) {
  return [
    ...compareAmounts('commission', { stored: totals?.commission ?? 0, expected: rebuiltTotals?.commission ?? 0 }),
    ...compareAmounts('tips', { stored: totals?.tip ?? 0, expected: rebuiltTotals?.tip ?? 0 }),
  ];
}

export function listCardMismatches(card, deltaSum) {
  const units = { stored: getRemainingUnits(card), expected: deltaSum };
  return [
    ...(card.kind === 'course' ? compareCounts('sessionsLeft', units) : compareAmounts('balance', units)),
    ...compareAmounts('unusedValue', {
      stored: card.unusedValue,
      expected: prorateAmount(card.pricePaid, deltaSum, getInitialUnits(card)),
    }),
  ];
}

export function listStockMismatches(product, moveSums) {
  // The database sums quantities in floating point.
  const expectedStock = fromThousandths(toThousandths(moveSums.qty));
  return [
    ...compareCounts('stock', { stored: product.stock, expected: expectedStock }),
    ...compareAmounts('stockValue', { stored: product.stockValue, expected: moveSums.value }),
  ];
}

export function listVoucherMismatches(voucher, revenueSums) {
  return compareCounts('used', { stored: voucher.used, expected: revenueSums.invoiceCount });
}

export function listAccountMismatches(balance, { amountIn, amountOut }) {
  return compareAmounts('balance', { stored: balance ?? 0, expected: amountIn - amountOut });
}

export function listTotalDebtMismatches(debt, moveSums) {
  return compareAmounts('debt', { stored: debt ?? 0, expected: moveSums.amount });
}
